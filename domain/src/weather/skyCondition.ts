import max from 'lodash/max.js';
import mean from 'lodash/mean.js';
import { toIndiaHour } from '../dates';
import type { HourlyWeather, SkyCondition } from '../schemas/weather';
import { listKnownValues, parseHourTime, sumRain } from './hourlyValues';

export const HEAVY_RAIN_MM_PER_DAY = 64.5;
export const DAYTIME_HOURS = { start: 6, end: 18 };

const HOURLY_RAIN_THRESHOLDS_MM = { light: 0.1, moderate: 2.5, heavy: 7.6 };
const DAILY_RAIN_THRESHOLDS_MM = { light: 1, moderate: 15.6, heavy: HEAVY_RAIN_MM_PER_DAY };
const WINDY_KMH = 20;
const PARTLY_CLOUDY_PCT = 25;
const CLOUDY_PCT = 70;

/** Returns whether `hour` is from 06:00 to before 18:00 in Asia/Kolkata. */
export function isDaytime(hour: HourlyWeather): boolean {
  const clockHour = toIndiaHour(new Date(parseHourTime(hour.time)));
  return clockHour >= DAYTIME_HOURS.start && clockHour < DAYTIME_HOURS.end;
}

export function getHourlyCondition(hour: HourlyWeather): SkyCondition | null {
  const condition =
    classifyRain(hour.precipMm, HOURLY_RAIN_THRESHOLDS_MM) ??
    classifyDrySky(hour.windKmh, hour.cloudCoverPct);
  if (isDaytime(hour)) return condition;
  // The sunny and partly cloudy icons both show the sun.
  if (condition === 'sunny') return 'clear_night';
  return condition === 'partly_cloudy' ? 'cloudy' : condition;
}

export function getDailyCondition(hours: HourlyWeather[]): SkyCondition | null {
  const cloudCovers = listKnownValues(hours.filter(isDaytime), 'cloudCoverPct');
  const maxWindKmh = max(listKnownValues(hours, 'windKmh')) ?? null;
  return (
    classifyRain(sumRain(hours), DAILY_RAIN_THRESHOLDS_MM) ??
    classifyDrySky(maxWindKmh, cloudCovers.length === 0 ? null : mean(cloudCovers))
  );
}

function classifyRain(
  rainMm: number | null,
  thresholdsMm: typeof DAILY_RAIN_THRESHOLDS_MM,
): SkyCondition | null {
  if (rainMm === null || rainMm < thresholdsMm.light) return null;
  if (rainMm < thresholdsMm.moderate) return 'light_rain';
  return rainMm < thresholdsMm.heavy ? 'rain' : 'heavy_rain';
}

function classifyDrySky(windKmh: number | null, cloudCoverPct: number | null): SkyCondition | null {
  if (windKmh !== null && windKmh >= WINDY_KMH) return 'windy';
  if (cloudCoverPct === null) return null;
  if (cloudCoverPct < PARTLY_CLOUDY_PCT) return 'sunny';
  return cloudCoverPct < CLOUDY_PCT ? 'partly_cloudy' : 'cloudy';
}
