export * from './cellWeather';
export type { DailySummary } from './dailySummaries';
export * from './evapotranspiration';
export * from './farmWeather';
export * from './forecastDigest';
export * from './forecastGrid';
export * from './parseForecast';
export { DAYTIME_HOURS, getHourlyCondition } from './skyCondition';
export { getSprayOutlook, listSprayAdvisoryReasons, type SprayOutlook } from './sprayAdvisory';
