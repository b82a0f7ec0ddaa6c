import { findFreePort } from '@ritumitra/dev-server';
import { onTestFinished } from 'vitest';
import { createMysqlDatabase } from '../..';

/** Returns a database at a loopback port on which nothing listens. */
export async function createUnreachableDatabase() {
  const database = createMysqlDatabase(`mysql://root@127.0.0.1:${await findFreePort()}/ritumitra`);
  onTestFinished(() => database.destroy());
  return database;
}
