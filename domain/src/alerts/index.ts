export * from './alertActivity';
export * from './alertIds';
export * from './alertState';
export * from './applyRules';
export * from './notificationPolicy';
export * from './reconcileAlerts';
export { coversReadings } from './rules/pestRule';
export * from './sampleAlert';
export type { AlertCandidate, AlertCause, PlotConditions, TrackedAlert } from './types';
