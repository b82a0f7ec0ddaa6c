import type { Feature } from '../../common/feature';
import { registerContentRoutes } from './contentRoutes';

export const adminFeature: Feature = {
  registerRoutes(server, context) {
    registerContentRoutes(server, context);
  },
};
