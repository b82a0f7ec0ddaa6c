import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export const accountDeletionFeature: Feature = { registerRoutes };
