export * from './activityDefaults';
export * from './activityFilter';
export * from './doseTask';
export * from './formatCsv';
export * from './harvest';
export * from './spendingSummary';
