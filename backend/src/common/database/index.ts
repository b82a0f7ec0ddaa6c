export * from './createDatabase';
export * from './databaseErrors';
export type * from './tables';
export * from './transactions';
export * from './upserts';
