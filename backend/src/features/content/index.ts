import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { listContentGroups } from './groupRepository';
export { findTranslations } from './repository';
export { detachCropContent, removeContent, saveContent } from './service';

export const contentFeature: Feature = { registerRoutes };
