import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { isDatabaseReachable } from './databaseCheck';

export const healthFeature: Feature = { registerRoutes };
