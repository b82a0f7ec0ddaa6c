export * from './stationStatus';
