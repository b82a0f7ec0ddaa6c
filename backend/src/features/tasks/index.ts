import type { Feature } from '../../common/feature';
import { registerRoutes } from './routes';

export { rebuildCalendar, updateUpcomingTasks } from './calendars';
export { findTasks } from './repository';

export const tasksFeature: Feature = { registerRoutes };
