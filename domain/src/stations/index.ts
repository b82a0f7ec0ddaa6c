export * from './cleanReadings';
export * from './latestValues';
export * from './readingSeries';
export * from './stationStatus';
