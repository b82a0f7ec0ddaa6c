import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { listContentGroups } from './groupRepository';
export { deleteContent, findTranslations } from './repository';
export { detachCropContent, saveContent } from './service';

export const contentFeature: Feature = { registerRoutes };
