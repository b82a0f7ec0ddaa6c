import { randomUUID } from 'node:crypto';
import {
  buildDatabaseUrl,
  createMemoryDatabase,
  createMissingDatabase,
  dropDatabase,
} from '@ritumitra/dev-server';
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { inject, onTestFinished } from 'vitest';
import { createMysqlDatabase } from '../../adapters/mysqlDatabase';
import { prepareDatabase } from '../../prepareDatabase';

const SEED_TIME = new Date('2026-01-01T00:00:00Z');

/** A table precedes those that refer to it. */
const CATALOG_TABLES = [
  'config_values',
  'crops',
  'templates',
  'rules',
  'content_items',
  'content_terms',
];

const openDatabase = memoize(async (databaseUrl) => {
  const database = databaseUrl ? createMysqlDatabase(databaseUrl) : createMemoryDatabase();
  await prepareDatabase(database, SEED_TIME);
  const tableNames = (await database.introspection.getTables()).map((table) => table.name);
  const seedRowsByTable = {};
  for (const name of CATALOG_TABLES) seedRowsByTable[name] = await listRows(database, name);
  return {
    database,
    seedRowsByTable,
    userDataTables: tableNames.filter((name) => !CATALOG_TABLES.includes(name)),
  };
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

/** Rewrites each table of the catalogue that differs from the seeds. */
export async function restoreSeedCatalog() {
  const database = await openCleanDatabase();
  const { seedRowsByTable } = await openDatabase(getTestDatabaseUrl());
  for (const [tableName, seedRows] of Object.entries(seedRowsByTable)) {
    if (isEqual(await listRows(database, tableName), seedRows)) continue;
    await clearTables(database, [tableName]);
    for (const rows of chunk(seedRows.map(serializeJsonColumns), 5000)) {
      await database.insertInto(tableName).values(rows).execute();
    }
  }
}

/** Returns the address of a MySQL database without tables, which is dropped after the current test. */
export async function createEmptyDatabase() {
  const databaseUrl = buildDatabaseUrl(`ritumitra_test_${randomUUID().slice(0, 8)}`);
  await createMissingDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Returns a pool that is closed after the current test. */
export function connectDatabase(databaseUrl) {
  const database = createMysqlDatabase(databaseUrl);
  onTestFinished(() => database.destroy());
  return database;
}

function listRows(database, tableName) {
  return database.selectFrom(tableName).selectAll().execute();
}

function serializeJsonColumns(row) {
  return mapValues(row, (value) =>
    Array.isArray(value) || isPlainObject(value) ? JSON.stringify(value) : value,
  );
}

function clearTables(database, tableNames) {
  return database.transaction().execute(async (transaction) => {
    for (const tableName of tableNames) await transaction.deleteFrom(tableName).execute();
  });
}
