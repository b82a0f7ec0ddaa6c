import { type CleanedReading, type ProbeValue, READING_MAX_AGE_MS } from '@ritumitra/domain';
import maxBy from 'lodash/maxBy.js';
import type { EvaluatedFarm } from '../evaluation';
import type { LockedStation } from './ingestRepository';

export interface StationUpdate {
  /** With the latest values that follow from `newReadings`. */
  station: LockedStation;
  previousLastSeenMs: number;
  /** True when a new reading is older than a stored one. */
  isBackfill: boolean;
  /** Ascending. */
  newReadings: CleanedReading[];
}

export function buildUpdate(
  storedStation: LockedStation,
  newReadings: CleanedReading[],
): StationUpdate {
  const station = { ...storedStation };
  for (const { timeMs, soilMoistureVwc } of newReadings) {
    station.lastSeenMs = Math.max(station.lastSeenMs ?? 0, timeMs);
    const minVwcTimeMs = Math.max(station.latestVwcMs ?? 0, station.visibleFromMs);
    if (soilMoistureVwc !== null && timeMs >= minVwcTimeMs) {
      station.latestVwcPct = soilMoistureVwc;
      station.latestVwcMs = timeMs;
    }
  }
  const previousLastSeenMs = storedStation.lastSeenMs ?? 0;
  const isBackfill = newReadings.some(({ timeMs }) => timeMs < previousLastSeenMs);
  return { station, previousLastSeenMs, isBackfill, newReadings };
}

/** Returns null for a station that is not linked. */
export function toEvaluatedFarm(
  { station, previousLastSeenMs, isBackfill, newReadings }: StationUpdate,
  now: Date,
): EvaluatedFarm | null {
  if (station.userId === null) return null;

  // After a gap in the readings every rule runs, since the sensors now replace the forecast.
  const hadNoFreshReading = now.getTime() - previousLastSeenMs >= READING_MAX_AGE_MS;
  return {
    id: station.farmId,
    userId: station.userId,
    lat: station.lat,
    lon: station.lon,
    cellVersion: station.cellVersion,
    rainExclusionDates: station.rainExclusionDates,
    stationId: station.id,
    visibleFromMs: station.visibleFromMs,
    lastSeenMs: station.lastSeenMs,
    latestVwcPct: station.latestVwcPct,
    latestVwcMs: station.latestVwcMs,
    cacheRevision: isBackfill ? undefined : station.latestRevision,
    previousLastSeenMs,
    newReadings: hadNoFreshReading ? undefined : newReadings,
    peakProbeValue:
      newReadings.length > 1
        ? findPeakProbeValue(newReadings, station.visibleFromMs, now)
        : undefined,
  };
}

function findPeakProbeValue(
  readings: CleanedReading[],
  visibleFromMs: number,
  now: Date,
): ProbeValue | undefined {
  const freshValues = readings
    .flatMap(({ timeMs, soilMoistureVwc: vwcPct }) => (vwcPct === null ? [] : { vwcPct, timeMs }))
    .filter(({ timeMs }) => timeMs >= visibleFromMs && now.getTime() - timeMs < READING_MAX_AGE_MS);
  return maxBy(freshValues, 'vwcPct');
}
