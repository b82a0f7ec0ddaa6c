export * from './concurrentRequests';
export * from './records';
export * from './sockets';
export * from './stubHttpServer';
export * from './testDatabase';
export * from './testServer';
export * from './unreachableDatabase';
