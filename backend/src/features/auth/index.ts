import { HOUR_MS } from '@ritumitra/domain';
import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';
import { pruneSessions } from './sessions';
import { pruneSignInCodes } from './signInCodes';

export { enforceAccessControl } from './accessControl';
export { createSession, type Session } from './sessions';

export const authFeature: Feature = {
  registerRoutes,
  jobs: [
    { name: 'prune-sessions', intervalMs: HOUR_MS, run: pruneSessions },
    { name: 'prune-sign-in-codes', intervalMs: HOUR_MS, run: pruneSignInCodes },
  ],
};
