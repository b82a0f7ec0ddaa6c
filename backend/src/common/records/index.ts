export * from './ownership';
export * from './recordRoutes';
export * from './recordService';
export * from './tombstones';
