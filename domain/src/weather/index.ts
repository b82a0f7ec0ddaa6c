export { summarizeDays, type DailySummary } from './dailySummaries';
export * from './evapotranspiration';
export * from './farmWeather';
export * from './forecastDigest';
export { mergeHourlyWeather } from './hourlyValues';
export * from './parseForecast';
export { getHourlyCondition } from './skyCondition';
