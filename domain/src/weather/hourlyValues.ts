import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import { HOUR_MS, getIndiaDayStart, toIndiaDate } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { HourlyWeather } from '../schemas/weather';

export type HourlyField = Exclude<keyof HourlyWeather, 'time'>;

/** How far ahead the irrigation and weather rules look. */
export const LOOKAHEAD_MS = 48 * HOUR_MS;

/** The fields that every forecast must provide. */
export const REQUIRED_FIELDS = ['tempC', 'rhPct', 'precipMm', 'windKmh'] as const;

// Every cell holds the same few hundred hours, so both conversions are memoised.
export const formatHourTime = memoize((epochHour: number) =>
  new Date(epochHour * HOUR_MS).toISOString(),
);
export const parseHourTime = memoize((time: string) => Date.parse(time));

export function hasWeatherValue(hour: HourlyWeather): boolean {
  return REQUIRED_FIELDS.some((field) => hour[field] !== null);
}

/** Returns the hours with `afterMs < time <= untilMs`. */
export function selectHours(hourly: HourlyWeather[], afterMs: number, untilMs: number) {
  return hourly.filter((hour) => {
    const timeMs = parseHourTime(hour.time);
    return timeMs > afterMs && timeMs <= untilMs;
  });
}

export function groupHoursByDate(hourly: HourlyWeather[]): [IsoDate, HourlyWeather[]][] {
  return Object.entries(groupBy(hourly, (hour) => toIndiaDate(new Date(parseHourTime(hour.time)))));
}

export function listKnownValues(hours: HourlyWeather[], field: HourlyField): number[] {
  return hours.map((hour) => hour[field]).filter((value) => value !== null);
}

/** Returns the rain of `hours` to 0.01 mm, or null when no hour has a value. */
export function sumRain(hours: HourlyWeather[]): number | null {
  const amounts = listKnownValues(hours, 'precipMm');
  return amounts.length === 0 ? null : round(sum(amounts), 2);
}

export function sumRainSoFarToday(hourly: HourlyWeather[], now: Date): number | null {
  const dayStartMs = getIndiaDayStart(toIndiaDate(now)).getTime();
  const elapsedHours = selectHours(hourly, dayStartMs - 1, now.getTime());
  const isBeforeFirstHour = elapsedHours.length === 0 && now.getTime() - dayStartMs < HOUR_MS;
  return isBeforeFirstHour ? 0 : sumRain(elapsedHours);
}

/** Returns the hours of both series, ascending. An incoming value wins unless it is null. */
export function mergeHourlyWeather(
  stored: HourlyWeather[],
  incoming: HourlyWeather[],
): HourlyWeather[] {
  const hoursByTime = new Map(stored.map((hour) => [hour.time, hour]));
  for (const hour of incoming) {
    const previous = hoursByTime.get(hour.time) ?? hour;
    hoursByTime.set(hour.time, {
      time: hour.time,
      tempC: hour.tempC ?? previous.tempC,
      rhPct: hour.rhPct ?? previous.rhPct,
      precipMm: hour.precipMm ?? previous.precipMm,
      precipProbPct: hour.precipProbPct ?? previous.precipProbPct,
      windKmh: hour.windKmh ?? previous.windKmh,
      cloudCoverPct: hour.cloudCoverPct ?? previous.cloudCoverPct,
    });
  }
  return sortBy([...hoursByTime.values()], 'time');
}
