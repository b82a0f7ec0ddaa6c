import { HOUR_MS, INDIA_UTC_OFFSET_MINUTES, MINUTE_MS } from '../dates';
import type { DailyWeather, HourlyWeather, SprayWindow } from '../schemas/weather';
import { parseHourTime, selectHours, sumRain } from './hourlyValues';
import { isDaytime } from './skyCondition';

const RAIN_PROBABILITY_LIMIT_PCT = 60;
const MAX_WIND_KMH = 15;
const WASH_OFF_RAIN_MM = 0.5;
const DRYING_HOUR_COUNT = 4;
const MIN_WINDOW_MS = 2 * HOUR_MS;

export function listSprayAdvisoryReasons(
  precipProbPct: number | null,
  windKmh: number | null,
): DailyWeather['sprayAdvisoryReasons'] {
  const reasons: DailyWeather['sprayAdvisoryReasons'] = [];
  if (precipProbPct !== null && precipProbPct >= RAIN_PROBABILITY_LIMIT_PCT) reasons.push('rain');
  if (windKmh !== null && windKmh > MAX_WIND_KMH) reasons.push('wind');
  return reasons;
}

/**
 * Returns the runs of suitable hours among one day's `hours`. A value stands for the clock hour
 * that contains it, so that of 06:30 covers 06:00 to 07:00.
 */
export function findSprayWindows(hours: HourlyWeather[]): SprayWindow[] {
  const runs: { startMs: number; endMs: number }[] = [];
  for (const hour of hours.filter(isSuitableForSpraying)) {
    const timeMs = parseHourTime(hour.time);
    const startMs = timeMs - ((timeMs + INDIA_UTC_OFFSET_MINUTES * MINUTE_MS) % HOUR_MS);
    const lastRun = runs.at(-1);
    if (lastRun?.endMs === startMs) lastRun.endMs += HOUR_MS;
    else runs.push({ startMs, endMs: startMs + HOUR_MS });
  }
  return runs
    .filter((run) => run.endMs - run.startMs >= MIN_WINDOW_MS)
    .map((run) => ({
      start: new Date(run.startMs).toISOString(),
      end: new Date(run.endMs).toISOString(),
    }));
}

export interface SprayOutlook {
  verdict: 'do_not_spray' | 'suitable' | 'windows_ended' | 'rain_chance_unknown' | 'no_window';
  /** The day's windows that have not ended. On a `do_not_spray` day they are its exceptions. */
  windows: SprayWindow[];
}

export function getSprayOutlook(day: DailyWeather, now: Date): SprayOutlook {
  const windows = day.sprayWindows.filter(({ end }) => Date.parse(end) > now.getTime());
  if (day.hasSprayAdvisory) return { verdict: 'do_not_spray', windows };
  if (windows.length > 0) return { verdict: 'suitable', windows };
  if (day.sprayWindows.length > 0) return { verdict: 'windows_ended', windows };
  return { verdict: day.precipProbPct === null ? 'rain_chance_unknown' : 'no_window', windows };
}

function isSuitableForSpraying(hour: HourlyWeather, index: number, hours: HourlyWeather[]) {
  if (!isDaytime(hour) || hour.precipProbPct === null || hour.windKmh === null) return false;
  if (listSprayAdvisoryReasons(hour.precipProbPct, hour.windKmh).length > 0) return false;

  const timeMs = parseHourTime(hour.time);
  const nextHours = hours.slice(index + 1, index + 1 + DRYING_HOUR_COUNT);
  const rainMm = sumRain(selectHours(nextHours, timeMs, timeMs + DRYING_HOUR_COUNT * HOUR_MS));
  return rainMm !== null && rainMm < WASH_OFF_RAIN_MM;
}
