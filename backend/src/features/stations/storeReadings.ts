import {
  type CleanedReadings,
  HOUR_MS,
  type ProbeValue,
  READING_MAX_AGE_MS,
  type SensorReading,
} from '@ritumitra/domain';
import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { ServerContext } from '../../common/context';
import {
  type Database,
  incrementRevisions,
  lockUsers,
  runTransaction,
} from '../../common/database';
import type { Catalog } from '../catalog';
import { evaluateBatch, type EvaluatedFarm, publishEvaluation } from '../evaluation';
import {
  findStoredTimes,
  insertDiscardedValues,
  insertReadings,
  type LockedStation,
  lockStations,
  type ReadingRow,
  saveLatestValues,
} from './ingestRepository';

/** The cleaned readings of one request whose station key was valid. */
export interface Upload extends CleanedReadings {
  stationId: number;
  /** The station's owner when the key was checked. */
  userId: string | null;
}

interface StationUpdate {
  /** With the latest values that follow from `newReadings`. */
  station: LockedStation;
  previousLastSeenMs: number;
  /** True when a new reading is older than a stored one. */
  isBackfill: boolean;
  newReadings: SensorReading[];
  newRows: ReadingRow[];
}

/** Commits `uploads` and the alerts that they raise in one transaction, then announces both. */
export async function storeUploads(
  context: ServerContext,
  catalog: Catalog,
  uploads: Upload[],
): Promise<void> {
  const userIds = compact(uploads.map(({ userId }) => userId));
  const receivedAt = context.clock.now();
  const { updates, outcome } = await runTransaction(context.database, async (transaction) => {
    const revisions =
      userIds.length > 0 ? await lockUsers(transaction, userIds) : new Map<string, number>();
    const updates = await planUpdates(transaction, uploads);
    await insertReadings(
      transaction,
      updates.flatMap(({ newRows }) => newRows),
    );
    await saveLatestValues(
      transaction,
      updates.map(({ station }) => station),
    );
    await insertDiscardedValues(
      transaction,
      uploads.flatMap((upload) => toDiscardedRows(upload, receivedAt)),
    );

    // Backfill changes history that servers have cached under the owner's revision.
    const backfilledUserIds = compact(
      updates.map(({ isBackfill, station }) => isBackfill && station.userId),
    );
    if (backfilledUserIds.length > 0) await incrementRevisions(transaction, backfilledUserIds);

    const farms = compact(updates.map((update) => toEvaluatedFarm(update, revisions, receivedAt)));
    return {
      updates,
      outcome: await evaluateBatch(context, { transaction, revisions }, catalog, farms),
    };
  });

  for (const update of updates) emitLatestReading(context, update);
  await publishEvaluation(context, outcome);
}

/** Locks the stations, and returns an update for each one that has a reading not stored yet. */
async function planUpdates(transaction: Database, uploads: Upload[]): Promise<StationUpdate[]> {
  const updates: StationUpdate[] = [];
  for (const station of await lockStations(
    transaction,
    uploads.map(({ stationId }) => stationId),
  )) {
    const stationUploads = uploads.filter(({ stationId }) => stationId === station.id);
    const readings = uniqBy(
      stationUploads.flatMap((upload) => upload.readings),
      'ts',
    );
    const newReadings = await excludeRepeats(transaction, station, readings);
    if (newReadings.length > 0) updates.push(buildUpdate(station, newReadings));
  }
  return updates;
}

/** Only a reading that is not newer than `lastSeenMs` can be a repeat, so most need no query. */
async function excludeRepeats(
  transaction: Database,
  station: LockedStation,
  readings: SensorReading[],
): Promise<SensorReading[]> {
  const pastTimesMs = readings
    .map(({ ts }) => Date.parse(ts))
    .filter((timeMs) => timeMs <= (station.lastSeenMs ?? 0));
  if (pastTimesMs.length === 0) return readings;
  const storedTimesMs = new Set(await findStoredTimes(transaction, station.id, pastTimesMs));
  return readings.filter(({ ts }) => !storedTimesMs.has(Date.parse(ts)));
}

function buildUpdate(station: LockedStation, newReadings: SensorReading[]): StationUpdate {
  const newRows = newReadings.map(({ ts, ...values }) => ({
    stationId: station.id,
    timeMs: Date.parse(ts),
    ...values,
  }));
  const previousLastSeenMs = station.lastSeenMs ?? 0;
  const minVwcTimeMs = Math.max(station.latestVwcMs ?? 0, station.visibleFromMs);
  const vwcRow = maxBy(
    newRows.filter(
      ({ soilMoistureVwc, timeMs }) => soilMoistureVwc !== null && timeMs >= minVwcTimeMs,
    ),
    'timeMs',
  );
  return {
    station: {
      ...station,
      lastSeenMs: Math.max(previousLastSeenMs, maxBy(newRows, 'timeMs')?.timeMs ?? 0),
      latestVwcPct: vwcRow?.soilMoistureVwc ?? station.latestVwcPct,
      latestVwcMs: vwcRow?.timeMs ?? station.latestVwcMs,
    },
    previousLastSeenMs,
    isBackfill: newRows.some(({ timeMs }) => timeMs < previousLastSeenMs),
    newReadings,
    newRows,
  };
}

function toDiscardedRows({ stationId, discardedValues }: Upload, receivedAt: Date) {
  return discardedValues.map(({ ts, field, value }) => ({
    stationId,
    ts,
    field,
    value: typeof value === 'number' ? value : null,
    valueText: typeof value === 'string' ? value : null,
    receivedAt,
  }));
}

function toEvaluatedFarm(
  { station, previousLastSeenMs, isBackfill, newReadings }: StationUpdate,
  revisions: Map<string, number>,
  now: Date,
): EvaluatedFarm | null {
  const { id: stationId, farmId, userId, lat, lon, rainExclusionDates } = station;
  if (
    farmId === null ||
    userId === null ||
    lat === null ||
    lon === null ||
    rainExclusionDates === null
  ) {
    return null;
  }

  // After a gap in the readings every rule runs, since the sensors now replace the forecast.
  const hadNoFreshReading = now.getTime() - previousLastSeenMs >= READING_MAX_AGE_MS;
  const { visibleFromMs, lastSeenMs, latestVwcPct, latestVwcMs } = station;
  return {
    id: farmId,
    userId,
    lat,
    lon,
    rainExclusionDates,
    stationId,
    visibleFromMs,
    lastSeenMs,
    latestVwcPct,
    latestVwcMs,
    cacheRevision: isBackfill ? undefined : revisions.get(userId),
    settledBeforeMs: previousLastSeenMs - (previousLastSeenMs % HOUR_MS),
    newReadings: hadNoFreshReading ? undefined : newReadings,
    peakProbeValue:
      newReadings.length > 1 ? findPeakProbeValue(newReadings, visibleFromMs, now) : undefined,
  };
}

function findPeakProbeValue(
  readings: SensorReading[],
  visibleFromMs: number,
  now: Date,
): ProbeValue | undefined {
  const freshValues = readings
    .flatMap(({ ts, soilMoistureVwc: vwcPct }) =>
      vwcPct === null ? [] : { vwcPct, timeMs: Date.parse(ts) },
    )
    .filter(({ timeMs }) => timeMs >= visibleFromMs && now.getTime() - timeMs < READING_MAX_AGE_MS);
  return maxBy(freshValues, 'vwcPct');
}

/** Backfill emits nothing, so a screen never replaces its latest reading with an older one. */
function emitLatestReading(
  { sockets }: ServerContext,
  { station, previousLastSeenMs, newReadings }: StationUpdate,
): void {
  const { userId, farmId, serial, visibleFromMs } = station;
  const reading = maxBy(newReadings, 'ts');
  if (userId === null || farmId === null || reading === undefined) return;
  if (Date.parse(reading.ts) >= Math.max(previousLastSeenMs, visibleFromMs)) {
    sockets.emitToUser(userId, 'station:reading', { farmId, serial, reading });
  }
}
