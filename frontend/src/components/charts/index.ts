export * from './CategoryBarChart';
export * from './TimeBarChart';
export * from './TimeLineChart';
