export * from './buildDevServer';
export * from './fakes/fixedForecastFeed';
export * from './fakes/manualClock';
export * from './fakes/recordingPushSender';
export * from './fakes/recordingSmsSender';
export * from './memoryDatabase';
export * from './mysqlServer';
