import type { CleanedReading, CleanedReadings } from '@ritumitra/domain';
import compact from 'lodash/compact.js';
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { ServerContext } from '../../common/context';
import { type Database, incrementRevisions, runTransaction } from '../../common/database';
import { loadCatalogVersion } from '../catalog';
import { evaluateBatch, type EvaluationOutcome, publishEvaluation } from '../evaluation';
import {
  findStoredTimes,
  insertDiscardedValues,
  insertReadings,
  type LockedStation,
  lockStations,
  saveLatestValues,
  type StationKey,
} from './ingestRepository';
import { buildUpdate, type StationUpdate, toEvaluatedFarm } from './stationUpdate';

/** The cleaned readings of one request, with the key that it gave. */
export type Upload = CleanedReadings & StationKey;

/** A station and the uploads that gave its key. */
interface StationUploads {
  station: LockedStation;
  uploads: Upload[];
}

/**
 * Commits `uploads` and the alerts that they raise in one transaction, then announces both.
 * Returns for each upload whether its key was valid; nothing of the others is stored.
 */
export async function storeUploads(
  context: ServerContext,
  uploads: readonly Upload[],
): Promise<boolean[]> {
  const now = context.clock.now();
  const { groups, updates, outcome } = await runTransaction(
    context.database,
    async (transaction) => {
      const groups = groupByStation(uploads, await lockStations(transaction, uploads, now));
      const updates = await planUpdates(transaction, groups);
      await insertReadings(transaction, updates);
      await saveLatestValues(
        transaction,
        updates.map(({ station }) => station),
      );
      await insertDiscardedValues(
        transaction,
        groups.flatMap((group) => toDiscardedRows(group, now)),
      );
      return {
        groups,
        updates,
        outcome: await evaluateUpdates(context, transaction, updates, now),
      };
    },
  );

  for (const update of updates) emitLatestReading(context, update);
  if (outcome) await publishEvaluation(context, outcome);
  const storedUploads = new Set(groups.flatMap((group) => group.uploads));
  return uploads.map((upload) => storedUploads.has(upload));
}

function groupByStation(uploads: readonly Upload[], stations: LockedStation[]): StationUploads[] {
  const groups = stations.map((station): StationUploads => ({ station, uploads: [] }));
  const groupsBySerial = new Map(groups.map((group) => [group.station.serial, group]));
  for (const upload of uploads) {
    const group = groupsBySerial.get(upload.serial);
    if (group?.station.keyHash === upload.keyHash) group.uploads.push(upload);
  }
  return groups;
}

/** Returns an update for each station that has a reading not stored yet. */
async function planUpdates(
  transaction: Database,
  groups: StationUploads[],
): Promise<StationUpdate[]> {
  const updates: StationUpdate[] = [];
  for (const { station, uploads } of groups) {
    const readings = uniqBy(
      uploads.flatMap((upload) => upload.readings),
      ({ timeMs }) => timeMs,
    ).sort((first, second) => first.timeMs - second.timeMs);
    const newReadings = await excludeRepeats(transaction, station, readings);
    if (newReadings.length > 0) updates.push(buildUpdate(station, newReadings));
  }
  return updates;
}

/** Only a reading that is not newer than `lastSeenMs` can be a repeat, so most need no query. */
async function excludeRepeats(
  transaction: Database,
  station: LockedStation,
  readings: CleanedReading[],
): Promise<CleanedReading[]> {
  const pastTimesMs = readings
    .map(({ timeMs }) => timeMs)
    .filter((timeMs) => timeMs <= (station.lastSeenMs ?? 0));
  if (pastTimesMs.length === 0) return readings;
  const storedTimesMs = new Set(await findStoredTimes(transaction, station.id, pastTimesMs));
  return readings.filter(({ timeMs }) => !storedTimesMs.has(timeMs));
}

function toDiscardedRows({ station, uploads }: StationUploads, receivedAt: Date) {
  return uploads
    .flatMap((upload) => upload.discardedValues)
    .map(({ ts, field, value }) => ({
      stationId: station.id,
      ts,
      field,
      value: typeof value === 'number' ? value : null,
      valueText: typeof value === 'string' ? value : null,
      receivedAt,
    }));
}

/** Runs the rules of the farms that `updates` belong to. Returns null for no update. */
async function evaluateUpdates(
  context: ServerContext,
  transaction: Database,
  updates: StationUpdate[],
  now: Date,
): Promise<EvaluationOutcome | null> {
  if (updates[0] === undefined) return null;
  const catalog = await loadCatalogVersion(transaction, updates[0].station.catalogVersion);

  const revisions = new Map<string, number>();
  for (const { station } of updates) {
    if (station.userId !== null) revisions.set(station.userId, station.latestRevision + 1);
  }

  // Backfill changes history that servers have cached under the owner's revision.
  const backfilledUserIds = compact(
    updates.map(({ isBackfill, station }) => isBackfill && station.userId),
  );
  if (backfilledUserIds.length > 0) await incrementRevisions(transaction, backfilledUserIds);

  const farms = compact(updates.map((update) => toEvaluatedFarm(update, now)));
  return evaluateBatch(context, { transaction, revisions }, catalog, farms);
}

/** Backfill emits nothing, so a screen never replaces its latest reading with an older one. */
function emitLatestReading(
  { sockets }: ServerContext,
  { station, previousLastSeenMs, newReadings }: StationUpdate,
): void {
  const latestReading = maxBy(newReadings, ({ timeMs }) => timeMs);
  if (!latestReading || station.userId === null || !sockets.mayHaveListener(station.userId)) return;
  const { userId, farmId, serial, visibleFromMs } = station;
  const { timeMs, ...values } = latestReading;
  if (timeMs < Math.max(previousLastSeenMs, visibleFromMs)) return;
  const reading = { ts: new Date(timeMs).toISOString(), ...values };
  sockets.emitToUser(userId, 'station:reading', { farmId, serial, reading });
}
