export * from './calendarDays';
export * from './seasons';
