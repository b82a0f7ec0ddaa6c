import type { Insertable } from 'kysely';
import chunk from 'lodash/chunk.js';
import { assignInsertedValues, type Database, type Row, type Tables } from '../../common/database';

const MAX_ROWS_PER_INSERT = 2500;

export type ReadingRow = Row<'readings'>;

/** Each row carries the catalogue's version, which saves every commit a query. */
export function findStationKeys(database: Database, serials: string[]) {
  return database
    .selectFrom('stations')
    .leftJoin('farms', 'farms.id', 'stations.farmId')
    .select(['stations.id', 'serial', 'keyHash', 'farms.userId'])
    .select((eb) =>
      eb
        .selectFrom('configValues')
        .select('value')
        .where('configValues.name', '=', 'catalogVersion')
        .as('catalogVersion'),
    )
    .where('serial', 'in', serials)
    .execute();
}

/** Locks the stations in id order and returns them with their farms. */
export function lockStations(transaction: Database, stationIds: number[]) {
  return transaction
    .selectFrom('stations')
    .leftJoin('farms', 'farms.id', 'stations.farmId')
    .select(['stations.id', 'serial', 'keyHash', 'farmId', 'visibleFromMs'])
    .select(['lastSeenMs', 'latestVwcPct', 'latestVwcMs'])
    .select(['userId', 'lat', 'lon', 'rainExclusionDates'])
    .where('stations.id', 'in', stationIds)
    .orderBy('stations.id')
    .forUpdate()
    .execute();
}
export type LockedStation = Awaited<ReturnType<typeof lockStations>>[number];

export async function findStoredTimes(
  transaction: Database,
  stationId: number,
  timesMs: number[],
): Promise<number[]> {
  const rows = await transaction
    .selectFrom('readings')
    .select('timeMs')
    .where('stationId', '=', stationId)
    .where('timeMs', 'in', timesMs)
    .execute();
  return rows.map((row) => row.timeMs);
}

export async function insertReadings(transaction: Database, rows: ReadingRow[]): Promise<void> {
  for (const rowChunk of chunk(rows, MAX_ROWS_PER_INSERT)) {
    await transaction.insertInto('readings').values(rowChunk).execute();
  }
}

/** Ignores a row whose station, `ts` and field are already stored. */
export async function insertDiscardedValues(
  transaction: Database,
  rows: Insertable<Tables['discardedValues']>[],
): Promise<void> {
  for (const rowChunk of chunk(rows, MAX_ROWS_PER_INSERT)) {
    await transaction
      .insertInto('discardedValues')
      .values(rowChunk)
      .onDuplicateKeyUpdate(assignInsertedValues(['ts']))
      .execute();
  }
}

/** Saves the newest time and VWC of locked stations. An upsert sets many rows in one statement. */
export async function saveLatestValues(
  transaction: Database,
  stations: LockedStation[],
): Promise<void> {
  if (stations.length === 0) return;
  const rows = stations.map(({ id, serial, keyHash, lastSeenMs, latestVwcPct, latestVwcMs }) => ({
    id,
    serial,
    keyHash,
    lastSeenMs,
    latestVwcPct,
    latestVwcMs,
  }));
  await transaction
    .insertInto('stations')
    .values(rows)
    .onDuplicateKeyUpdate(assignInsertedValues(['lastSeenMs', 'latestVwcPct', 'latestVwcMs']))
    .execute();
}
