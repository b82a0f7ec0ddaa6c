export * from './cropProgress';
export * from './doseAlert';
export * from './taskDetails';
export * from './taskSchedule';
export * from './taskStatus';
export * from './templateTasks';
