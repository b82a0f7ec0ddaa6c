import type { Feature } from '../../common/feature';
import { applyCalendarUpdates } from './calendarUpdates';
import { registerContentRoutes } from './contentRoutes';
import { registerCropRoutes } from './cropRoutes';
import { registerDefinitionRoutes } from './definitionRoutes';
import { registerUserRoutes } from './userRoutes';

export const adminFeature: Feature = {
  registerRoutes(server, context) {
    registerContentRoutes(server, context);
    registerCropRoutes(server, context);
    registerDefinitionRoutes(server, context);
    registerUserRoutes(server, context);
  },
  jobs: [{ name: 'update-calendars', intervalMs: 15_000, run: applyCalendarUpdates }],
};
