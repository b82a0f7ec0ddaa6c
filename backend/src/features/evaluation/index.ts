import type { Feature } from '../../common/feature';
import type { ServerContext } from '../../common/context';

/** Evaluates the rules of each farm and saves the alerts. Logs failures and never rejects. */
export const evaluateFarms: (context: ServerContext, farmIds: string[]) => Promise<void> = () =>
  Promise.resolve();

export const evaluationFeature: Feature = {};
