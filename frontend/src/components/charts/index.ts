export * from './CategoryBarChart';
export type { ChartPoint } from './chartLayout';
export * from './TimeBarChart';
export * from './TimeLineChart';
