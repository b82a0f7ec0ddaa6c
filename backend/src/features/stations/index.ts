import { HOUR_MS } from '@ritumitra/domain';
import type { Feature } from '../../common/feature';
import { pruneDiscardedValues } from './registry';
import { registerRoutes } from './routes';

export { findLinkedStation } from './farmStation';

export const stationsFeature: Feature = {
  registerRoutes,
  jobs: [{ name: 'prune-discarded-values', intervalMs: HOUR_MS, run: pruneDiscardedValues }],
};
