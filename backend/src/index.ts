// What another entry point needs to assemble the server on its own adapters.
export { createDirectoryPhotoStore } from './adapters/directoryPhotoStore';
export { createMysqlDatabase, getMysqlConnectionOptions } from './adapters/mysqlDatabase';
export { createSocketPushSender } from './adapters/socketPushSender';
export { systemClock } from './adapters/systemClock';
export { buildServer, type BuiltServer } from './buildServer';
export { createDatabase, type Database, type Tables } from './common/database';
export { exitWithError } from './common/exitWithError';
export { startScheduler } from './common/jobs/scheduler';
export { createLogger } from './common/logger';
export type * from './common/ports/clock';
export type * from './common/ports/forecastFeed';
export type * from './common/ports/photoStore';
export type * from './common/ports/pushSender';
export type * from './common/ports/smsSender';
export { SCHEDULED_JOBS } from './features';
export { createSession } from './features/auth';
export { appointUser } from './features/profile';
export { prepareDatabase } from './prepareDatabase';
