import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { findUserByPhone, insertUser, toUser } from './repository';
export { appointUser, assertNotLastAdmin, requirePhone } from './service';

export const profileFeature: Feature = { registerRoutes };
