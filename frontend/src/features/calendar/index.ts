export const TaskDetailScreen = () => null;
export const TaskFormScreen = () => null;
export const CalendarScreen = () => null;
