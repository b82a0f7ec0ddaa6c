import { type CanopyReading, DISEASE_WINDOW_MS, READING_MAX_AGE_MS } from '@ritumitra/domain';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import type { Database } from '../../common/database';
import { type EvaluatedFarm, findCanopyReadings } from './inputRepository';
import type { PlotScope } from './plotScopes';
import { createRevisionCache } from './revisionCache';

const loadCachedReadings = createRevisionCache<CanopyReading & { stationId: number }>((reading) =>
  String(reading.stationId),
);

/** Returns the last 24 hours of readings by farm id, for the farms whose pest rules run. */
export async function loadCanopyReadings(
  database: Database,
  scopes: PlotScope[],
  now: Date,
): Promise<Map<string, CanopyReading[] | undefined>> {
  const farms = uniq(
    scopes.filter(({ alertTypes }) => alertTypes.includes('pest')).map(({ farm }) => farm),
  );
  const windows = farms.flatMap((farm) => getReadingWindow(farm, now) ?? []);

  const settledReadings = await loadCachedReadings(
    windows
      .filter(({ fromMs, settledBeforeMs }) => fromMs < settledBeforeMs)
      .map(({ farm, stationId, fromMs, settledBeforeMs }) => ({
        key: String(stationId),
        revision: farm.cacheRevision,
        variant: `${farm.id}/${settledBeforeMs}`,
        stationId,
        fromMs,
        beforeMs: settledBeforeMs,
      })),
    (ranges) => findCanopyReadings(database, ranges),
  );
  const recentReadings = await findCanopyReadings(
    database,
    windows.map(({ stationId, settledBeforeMs }) => ({ stationId, fromMs: settledBeforeMs })),
  );

  const readingsByStationId = groupBy([...settledReadings, ...recentReadings], 'stationId');
  return new Map(
    windows.map(({ farm, stationId, fromMs }) => [
      farm.id,
      readingsByStationId[stationId]?.filter(({ timeMs }) => timeMs >= fromMs),
    ]),
  );
}

/** Returns null for a farm without a fresh reading. */
function getReadingWindow(farm: EvaluatedFarm, now: Date) {
  const { stationId, lastSeenMs, visibleFromMs, settledBeforeMs = 0 } = farm;
  if (stationId === null || now.getTime() - (lastSeenMs ?? 0) >= READING_MAX_AGE_MS) return null;
  const fromMs = Math.max(now.getTime() - DISEASE_WINDOW_MS, visibleFromMs ?? 0);
  return { farm, stationId, fromMs, settledBeforeMs: Math.max(fromMs, settledBeforeMs) };
}
