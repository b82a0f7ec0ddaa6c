import { type CanopyReading, DISEASE_WINDOW_MS, READING_MAX_AGE_MS } from '@ritumitra/domain';
import groupBy from 'lodash/groupBy.js';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../common/database';
import { type EvaluatedFarm, findCanopyReadings } from './inputRepository';

/** A reading takes about 100 bytes, and a station sends 96 a day. */
const MAX_CACHED_READINGS = 500_000;

/** A farm's readings up to `lastSeenMs`. Backfill and a new link raise the owner's revision. */
interface CanopyHistory extends Pick<EvaluatedFarm, 'cacheRevision' | 'lastSeenMs'> {
  readings: CanopyReading[];
}

const historiesByFarmId = new LRUCache<string, CanopyHistory>({
  maxSize: MAX_CACHED_READINGS,
  sizeCalculation: ({ readings }) => readings.length + 1,
});

/** Returns the last 24 hours of readings by farm id. A farm without a fresh reading is absent. */
export async function loadCanopyReadings(
  database: Database,
  farms: EvaluatedFarm[],
  now: Date,
): Promise<Map<string, CanopyReading[]>> {
  const windows = farms.flatMap((farm) => getReadingWindow(farm, now) ?? []);
  const uncachedWindows = windows.filter(({ knownReadings }) => knownReadings === null);
  const rowsByStationId = groupBy(await findCanopyReadings(database, uncachedWindows), 'stationId');

  const readingsByFarmId = new Map<string, CanopyReading[]>();
  for (const { farm, stationId, fromMs, knownReadings } of windows) {
    const readings =
      knownReadings?.filter(({ timeMs }) => timeMs >= fromMs) ??
      (rowsByStationId[stationId] ?? []).map(toCanopyReading);
    const { id, cacheRevision, lastSeenMs } = farm;
    readingsByFarmId.set(id, readings);
    if (cacheRevision !== undefined)
      historiesByFarmId.set(id, { cacheRevision, lastSeenMs, readings });
  }
  return readingsByFarmId;
}

/** Returns null for a farm without a fresh reading. */
function getReadingWindow(farm: EvaluatedFarm, now: Date) {
  const { stationId, lastSeenMs, visibleFromMs } = farm;
  if (stationId === null || now.getTime() - (lastSeenMs ?? 0) >= READING_MAX_AGE_MS) return null;
  const fromMs = Math.max(now.getTime() - DISEASE_WINDOW_MS, visibleFromMs ?? 0);
  return { farm, stationId, fromMs, knownReadings: extendCachedHistory(farm) };
}

/** Returns the cached readings and the new ones, or null unless the new ones directly follow them. */
function extendCachedHistory(farm: EvaluatedFarm): CanopyReading[] | null {
  const history = historiesByFarmId.get(farm.id);
  if (!history || !farm.newReadings) return null;
  const isContinued =
    history.cacheRevision === farm.cacheRevision && history.lastSeenMs === farm.previousLastSeenMs;
  return isContinued ? [...history.readings, ...farm.newReadings.map(toCanopyReading)] : null;
}

function toCanopyReading({ timeMs, leafWetness, airTempC }: CanopyReading): CanopyReading {
  return { timeMs, leafWetness, airTempC };
}
