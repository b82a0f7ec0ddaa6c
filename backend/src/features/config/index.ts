import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { findConfigValue, saveConfigValue } from './repository';

export const configFeature: Feature = { registerRoutes };
