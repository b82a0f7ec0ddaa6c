import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { findActivities, insertActivity } from './repository';

export const activitiesFeature: Feature = { registerRoutes };
