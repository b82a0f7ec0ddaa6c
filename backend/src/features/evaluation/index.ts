import { HOUR_MS } from '@ritumitra/domain';
import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';
import { evaluateAllFarms } from './service';

export type { EvaluatedFarm } from './inputRepository';
export {
  evaluateBatch,
  evaluateCells,
  evaluateFarms,
  type EvaluationOutcome,
  publishEvaluation,
} from './service';

export const evaluationFeature: Feature = {
  registerRoutes,
  jobs: [{ name: 'evaluate-farms', intervalMs: HOUR_MS, run: evaluateAllFarms }],
};
