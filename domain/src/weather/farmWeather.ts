import max from 'lodash/max.js';
import { DAY_MS, HOUR_MS, getIndiaDayStart, toIndiaDate } from '../dates';
import type { IsoDate, Timestamp } from '../schemas/common';
import type { CurrentWeather, DailyWeather, FarmWeather, HourlyWeather } from '../schemas/weather';
import { calculateDayStatistics } from './dailySummaries';
import {
  groupHoursByDate,
  listKnownValues,
  parseHourTime,
  selectHours,
  sumRain,
  sumRainSoFarToday,
} from './hourlyValues';
import { getDailyCondition, getHourlyCondition } from './skyCondition';
import { findSprayWindows, listSprayAdvisoryReasons } from './sprayAdvisory';

const FORECAST_DAY_COUNT = 7;
const OUTDATED_AFTER_MS = 12 * HOUR_MS;

/** Returns the weather as of `now`, from stored hours or from an earlier `FarmWeather`. */
export function buildFarmWeather(
  source: Pick<FarmWeather, 'fetchedAt' | 'attribution' | 'hourly'>,
  now: Date,
): FarmWeather {
  const yesterdayEndMs = getIndiaDayStart(toIndiaDate(now)).getTime() - 1;
  const hourly = selectHours(
    source.hourly,
    yesterdayEndMs,
    yesterdayEndMs + FORECAST_DAY_COUNT * DAY_MS,
  );
  return {
    fetchedAt: source.fetchedAt,
    attribution: source.attribution,
    current: buildCurrentWeather(source.hourly, now),
    hourly,
    daily: groupHoursByDate(hourly).map(([date, hours]) => buildDailyWeather(date, hours)),
  };
}

export function isForecastOutdated(fetchedAt: Timestamp, now: Date): boolean {
  return now.getTime() - Date.parse(fetchedAt) > OUTDATED_AFTER_MS;
}

/** Returns whether the last of the 7 days is absent, or has too few hours for its extremes. */
export function isForecastShort({ daily }: FarmWeather): boolean {
  return daily.length < FORECAST_DAY_COUNT || daily.at(-1)?.maxTempC === null;
}

function buildCurrentWeather(hourly: HourlyWeather[], now: Date): CurrentWeather | null {
  const nearestHourMs = Math.round(now.getTime() / HOUR_MS) * HOUR_MS;
  const nearestHour = hourly.find((hour) => parseHourTime(hour.time) === nearestHourMs);
  if (nearestHour === undefined) return null;
  const { precipMm, ...values } = nearestHour;
  return {
    ...values,
    rainTodayMm: sumRainSoFarToday(hourly, now),
    condition: getHourlyCondition(nearestHour),
  };
}

function buildDailyWeather(date: IsoDate, hours: HourlyWeather[]): DailyWeather {
  const temperature = calculateDayStatistics(hours, 'tempC');
  const precipProbPct = max(listKnownValues(hours, 'precipProbPct')) ?? null;
  const windKmh = max(listKnownValues(hours, 'windKmh')) ?? null;
  const sprayAdvisoryReasons = listSprayAdvisoryReasons(precipProbPct, windKmh);
  return {
    date,
    minTempC: temperature?.min ?? null,
    maxTempC: temperature?.max ?? null,
    precipMm: sumRain(hours),
    precipProbPct,
    windKmh,
    condition: getDailyCondition(hours),
    hasSprayAdvisory: sprayAdvisoryReasons.length > 0,
    sprayAdvisoryReasons,
    sprayWindows: findSprayWindows(hours),
  };
}
