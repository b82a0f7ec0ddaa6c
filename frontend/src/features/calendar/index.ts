export const TaskDetailScreen = () => null;
export const TaskFormScreen = () => null;
export const CalendarScreen = () => null;
export { GuidancePrefetcher } from './components/GuidancePrefetcher';
export { TodayTasks } from './components/TodayTasks';
export { type IconStyle, TASK_CATEGORY_STYLES } from './taskStyles';
