export * from './cropProgress';
export * from './taskDetails';
export * from './taskSchedule';
export * from './taskStatus';
export * from './templateTasks';
