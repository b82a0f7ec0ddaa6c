import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { findFarms } from './repository';

export const farmsFeature: Feature = { registerRoutes };
