import { createMemoryDatabase } from '@ritumitra/dev-server';
import memoize from 'lodash/memoize.js';
import { inject } from 'vitest';
import { createMysqlDatabase } from '../../adapters/mysqlDatabase';
import { seedCatalog } from '../../features/catalog';
import { prepareDatabase } from '../../prepareDatabase';

const SEED_TIME = new Date('2026-01-01T00:00:00Z');
const CATALOG_TABLES = ['config_values', 'content_items', 'rules', 'templates', 'crops'];

const openDatabase = memoize(async (databaseUrl) => {
  const database = databaseUrl ? createMysqlDatabase(databaseUrl) : createMemoryDatabase();
  await prepareDatabase(database, SEED_TIME);
  const tableNames = (await database.introspection.getTables()).map((table) => table.name);
  return { database, userDataTables: tableNames.filter((name) => !CATALOG_TABLES.includes(name)) };
});

/** Returns this worker's MySQL address, or undefined in the `memory` project. */
export function getTestDatabaseUrl() {
  return inject('workerDatabaseUrls')?.[Number(process.env.VITEST_POOL_ID) - 1];
}

/** Returns this worker's database, holding the seeded catalogue and nothing else. */
export async function openCleanDatabase() {
  const { database, userDataTables } = await openDatabase(getTestDatabaseUrl());
  await clearTables(database, userDataTables);
  return database;
}

export async function restoreSeedCatalog() {
  const database = await openCleanDatabase();
  await clearTables(database, CATALOG_TABLES);
  await seedCatalog(database, SEED_TIME);
}

function clearTables(database, tableNames) {
  return database.transaction().execute(async (transaction) => {
    for (const tableName of tableNames) await transaction.deleteFrom(tableName).execute();
  });
}
