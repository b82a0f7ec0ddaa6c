import type { StationQuery } from '@ritumitra/domain';
import type { Updateable } from 'kysely';
import {
  assignInsertedValues,
  type Database,
  type Row,
  type Tables,
  type UserWrite,
} from '../../common/database';
import { buildCandidateFilter, indexRecords } from '../../common/searchIndex';
import { toStationEntry } from '../../common/searchTerms';

export type StationRow = Row<'stations'>;

function selectStations(database: Database) {
  return database
    .selectFrom('stations')
    .leftJoin('farms', 'farms.id', 'stations.farmId')
    .selectAll('stations')
    .select(['farms.name as farmName', 'farms.userId']);
}

export function findStation(database: Database, serial: string) {
  return selectStations(database).where('serial', '=', serial).executeTakeFirst();
}

export function findFarmStation(
  database: Database,
  farmId: string,
): Promise<StationRow | undefined> {
  return database
    .selectFrom('stations')
    .selectAll()
    .where('farmId', '=', farmId)
    .executeTakeFirst();
}

/** Returns up to `limit + 1` stations in serial order. */
export async function searchStations(
  database: Database,
  { search, cursor = '', limit }: StationQuery,
) {
  let query = selectStations(database).where('serial', '>', cursor);
  if (search) {
    query = query
      .where(await buildCandidateFilter(database, 'stations', search))
      .where((eb) => eb(eb.fn('instr', ['serial', eb.val(search)]), '>', 0));
  }
  return query
    .orderBy('serial')
    .limit(limit + 1)
    .execute();
}

export function lockStation(
  transaction: Database,
  serial: string,
): Promise<StationRow | undefined> {
  return transaction
    .selectFrom('stations')
    .selectAll()
    .where('serial', '=', serial)
    .forUpdate()
    .executeTakeFirst();
}

export async function insertStation(
  transaction: Database,
  serial: string,
  keyHash: string,
): Promise<void> {
  const { insertId } = await transaction
    .insertInto('stations')
    .values({ serial, keyHash })
    .executeTakeFirstOrThrow();
  await indexRecords(transaction, 'stations', [toStationEntry({ id: Number(insertId), serial })]);
}

export async function updateStation(
  database: Database,
  id: number,
  columns: Updateable<Tables['stations']>,
): Promise<void> {
  await database.updateTable('stations').set(columns).where('id', '=', id).execute();
}

/** Also raises the farm's revision, since `stationId` is one of its fields. */
export async function clearFarmLink(
  { transaction, revision }: UserWrite,
  farmId: string,
): Promise<void> {
  await transaction
    .updateTable('stations')
    .set({ farmId: null })
    .where('farmId', '=', farmId)
    .execute();
  await transaction.updateTable('farms').set({ revision }).where('id', '=', farmId).execute();
}

export async function findLinkFailureTimes({ transaction, userId }: UserWrite): Promise<number[]> {
  const row = await transaction
    .selectFrom('stationLinkFailures')
    .select('failureTimesMs')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.failureTimesMs ?? [];
}

export async function saveLinkFailureTimes(
  { transaction, userId }: UserWrite,
  failureTimesMs: number[],
): Promise<void> {
  await transaction
    .insertInto('stationLinkFailures')
    .values({ userId, failureTimesMs: JSON.stringify(failureTimesMs) })
    .onDuplicateKeyUpdate(assignInsertedValues(['failureTimesMs']))
    .execute();
}
