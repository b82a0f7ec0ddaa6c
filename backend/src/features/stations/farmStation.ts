import {
  buildReadingSeries,
  type ChartRange,
  getChartWindow,
  getIndiaDayStart,
  getStationStatus,
  HOUR_MS,
  type LinkedStation,
  type ReadingSeries,
  toIndiaDate,
} from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { type Database, runUserWrite, type UserWrite } from '../../common/database';
import { assertOwnership } from '../../common/records';
import { evaluateFarms } from '../evaluation';
import { aggregateReadings, findLatestReading, sumRainSince } from './readingRepository';
import {
  clearFarmLink,
  findFarmStation,
  findLinkFailureTimes,
  lockStation,
  saveLinkFailureTimes,
  type StationRow,
  updateStation,
} from './stationRepository';

const MAX_LINK_FAILURES_PER_HOUR = 10;

/** Links the station to the farm, in place of any that the farm had. */
export async function linkStation(
  context: ServerContext,
  userId: string,
  farmId: string,
  serial: string,
): Promise<LinkedStation> {
  const nowMs = context.clock.now().getTime();
  // The refusal is returned, not thrown, so that the transaction commits the failed attempt.
  const refusal = await runUserWrite(context.database, userId, async (write) => {
    await assertOwnership(write.transaction, userId, 'farms', farmId);
    const failureTimesMs = (await findLinkFailureTimes(write)).filter(
      (timeMs) => nowMs - timeMs < HOUR_MS,
    );
    if (failureTimesMs.length >= MAX_LINK_FAILURES_PER_HOUR) {
      throw new ApiError(
        'too_many_link_attempts',
        `limit of ${MAX_LINK_FAILURES_PER_HOUR} failed link attempts per hour reached`,
      );
    }
    const error = await attemptLink(write, farmId, serial, nowMs);
    if (error) await saveLinkFailureTimes(write, [...failureTimesMs, nowMs]);
    return error;
  });
  if (refusal) throw refusal;

  await evaluateFarms(context, [farmId]);
  return getLinkedStation(context, userId, farmId);
}

export async function unlinkStation(
  context: ServerContext,
  userId: string,
  farmId: string,
): Promise<void> {
  await runUserWrite(context.database, userId, async (write) => {
    await assertOwnership(write.transaction, userId, 'farms', farmId);
    await clearFarmLink(write, farmId);
  });
  await evaluateFarms(context, [farmId]);
}

export async function getLinkedStation(
  { database, clock }: ServerContext,
  userId: string,
  farmId: string,
): Promise<LinkedStation> {
  return describeStation(database, await requireFarmStation(database, userId, farmId), clock.now());
}

/** Returns the farm's station without an ownership check, or null when it has none. */
export async function findLinkedStation(
  database: Database,
  farmId: string,
  now: Date,
): Promise<LinkedStation | null> {
  const station = await findFarmStation(database, farmId);
  return station ? describeStation(database, station, now) : null;
}

export async function getReadingSeries(
  { database, clock }: ServerContext,
  userId: string,
  farmId: string,
  range: ChartRange,
): Promise<ReadingSeries> {
  const station = await requireFarmStation(database, userId, farmId);
  const window = getChartWindow(range, clock.now());
  return buildReadingSeries(window, await aggregateReadings(database, station, window));
}

async function attemptLink(
  write: UserWrite,
  farmId: string,
  serial: string,
  nowMs: number,
): Promise<ApiError | null> {
  const station = await lockStation(write.transaction, serial);
  if (!station) return createUnknownStationError(serial);
  if (station.farmId !== null && station.farmId !== farmId) {
    return new ApiError('station_in_use', 'Station already in use');
  }

  await clearFarmLink(write, farmId);
  const hasMoved = station.lastLinkedFarmId !== null && station.lastLinkedFarmId !== farmId;
  const historyReset = {
    visibleFromMs: Math.max(nowMs, (station.lastSeenMs ?? 0) + 1),
    latestVwcPct: null,
    latestVwcMs: null,
  };
  await updateStation(write.transaction, station.id, {
    farmId,
    lastLinkedFarmId: farmId,
    ...(hasMoved && historyReset),
  });
  return null;
}

export function createUnknownStationError(serial: string): ApiError {
  return new ApiError('station_not_found', `serial: no station has the serial ${serial}`);
}

async function requireFarmStation(
  database: Database,
  userId: string,
  farmId: string,
): Promise<StationRow> {
  await assertOwnership(database, userId, 'farms', farmId);
  const station = await findFarmStation(database, farmId);
  if (!station) throw new ApiError('station_not_linked', `farms/${farmId} has no station`);
  return station;
}

async function describeStation(
  database: Database,
  station: StationRow,
  now: Date,
): Promise<LinkedStation> {
  const latestReading = await findLatestReading(database, station);
  return {
    serial: station.serial,
    status: getStationStatus(latestReading && new Date(latestReading.ts), now),
    lastSeen: latestReading?.ts ?? null,
    latestReading,
    rainTodayMm: await sumRainSince(database, station, getIndiaDayStart(toIndiaDate(now))),
  };
}
