import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { deleteCatalogCrop, upsertCatalogCrop } from './repository';
export { seedCatalog } from './seedCatalog';
export {
  type Catalog,
  getCrop,
  loadCatalog,
  loadCatalogVersion,
  requireCrop,
  runCatalogEdit,
} from './service';

export const catalogFeature: Feature = { registerRoutes };
