import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { findPlots } from './repository';
export { deleteFarmPlots } from './service';

export const plotsFeature: Feature = { registerRoutes };
