import {
  DAY_MS,
  type DiscardedValue,
  getStationStatus,
  type Page,
  type PageQuery,
  type RegisteredStation,
  type StationCredentials,
  type StationQuery,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { type Database, runTransaction } from '../../common/database';
import { buildPage } from '../../common/pagination';
import { generateSecret, hashSecret } from '../../common/secrets';
import { createUnknownStationError, unlinkStation } from './farmStation';
import { deleteDiscardedValuesBefore, listDiscardedValues } from './readingRepository';
import {
  findStation,
  insertStation,
  searchStations,
  type StationRow,
  updateStation,
} from './stationRepository';

const DISCARDED_VALUE_RETENTION_MS = 30 * DAY_MS;

export async function registerStation(
  { database }: ServerContext,
  serial: string,
): Promise<StationCredentials> {
  const stationKey = generateSecret();
  await runTransaction(database, (transaction) =>
    insertStation(transaction, serial, hashSecret(stationKey)),
  );
  return { serial, stationKey };
}

export async function rotateStationKey(
  { database }: ServerContext,
  serial: string,
): Promise<StationCredentials> {
  const { id } = await requireStation(database, serial);
  const stationKey = generateSecret();
  await updateStation(database, id, { keyHash: hashSecret(stationKey) });
  return { serial, stationKey };
}

export async function listStations(
  { database, clock }: ServerContext,
  query: StationQuery,
): Promise<Page<RegisteredStation>> {
  return buildPage(
    await searchStations(database, query),
    query.limit,
    (row) => toRegisteredStation(row, clock.now()),
    (row) => row.serial,
  );
}

export async function getStation(
  { database, clock }: ServerContext,
  serial: string,
): Promise<RegisteredStation> {
  return toRegisteredStation(await requireStation(database, serial), clock.now());
}

export async function unlinkStationBySerial(context: ServerContext, serial: string): Promise<void> {
  const { userId, farmId } = await requireStation(context.database, serial);
  if (userId !== null && farmId !== null) await unlinkStation(context, userId, farmId);
}

export async function getDiscardedValues(
  { database }: ServerContext,
  serial: string,
  page: PageQuery,
): Promise<Page<DiscardedValue>> {
  const { id } = await requireStation(database, serial);
  return listDiscardedValues(database, id, page);
}

export function pruneDiscardedValues({ database, clock }: ServerContext): Promise<void> {
  return deleteDiscardedValuesBefore(
    database,
    new Date(clock.now().getTime() - DISCARDED_VALUE_RETENTION_MS),
  );
}

async function requireStation(database: Database, serial: string) {
  const station = await findStation(database, serial);
  if (!station) throw createUnknownStationError(serial);
  return station;
}

function toRegisteredStation(
  { id, serial, lastSeenMs, farmId, farmName }: StationRow & { farmName: string | null },
  now: Date,
): RegisteredStation {
  const lastSeen = lastSeenMs === null ? null : new Date(lastSeenMs);
  return {
    id: String(id),
    serial,
    status: getStationStatus(lastSeen, now),
    lastSeen: lastSeen?.toISOString() ?? null,
    farmId,
    farmName,
  };
}
