import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { seedCatalog } from './seedCatalog';
export { type Catalog, getCrop, loadCatalog, requireCrop } from './service';

export const catalogFeature: Feature = { registerRoutes };
