export * from './assessIrrigation';
export type * from './conditions';
export * from './currentAdvice';
export * from './irrigationStatus';
export { OUTLOOK_PAST_DAYS } from './outlook';
export { MIN_PLAUSIBLE_VWC_PCT, classifySoilMoisture } from './probe';
export { findRecentIrrigation } from './probeCheck';
export {
  DRUM_LITRES,
  IRRIGATION_EFFICIENCIES,
  calculateDrumFlowLpm,
  calculateNetFlowLpm,
  calculatePumpMinutes,
} from './pump';
export { findLastWatering, getBalanceStartDate } from './waterBalance';
