import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { findAlerts, listAlerts } from './repository';

export const alertsFeature: Feature = { registerRoutes };
