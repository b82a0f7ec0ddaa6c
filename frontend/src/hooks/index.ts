export * from './useAction';
export * from './useAutoRefetch';
export * from './useFallbackPolling';
export * from './useNow';
export * from './usePlotLabels';
export * from './useRecord';
export * from './useRuntime';
export * from './useSyncTriggers';
