export * from './cleanReadings';
export * from './readingSeries';
export * from './stationStatus';
