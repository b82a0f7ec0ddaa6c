import memoize from 'lodash/memoize.js';
import type { IsoDate } from '../schemas/common';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Kolkata has one fixed offset, so no time zone database is needed. */
export const INDIA_UTC_OFFSET_MINUTES = 330;
const INDIA_UTC_OFFSET_MS = INDIA_UTC_OFFSET_MINUTES * MINUTE_MS;

// A water balance converts the same few hundred dates for every plot.
const parseUtcDate = memoize((date: IsoDate) => Date.parse(date));
const formatEpochDay = memoize((epochDay: number): IsoDate =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

/** Returns the calendar day in Asia/Kolkata that contains `instant`. */
export function toIndiaDate(instant: Date): IsoDate {
  return formatUtcDate(instant.getTime() + INDIA_UTC_OFFSET_MS);
}

/** Returns the hours since midnight in Asia/Kolkata: 6.5 at 06:30. */
export function toIndiaHour(instant: Date): number {
  return ((instant.getTime() + INDIA_UTC_OFFSET_MS) % DAY_MS) / HOUR_MS;
}

/** Returns the instant at which `date` starts in Asia/Kolkata. */
export function getIndiaDayStart(date: IsoDate): Date {
  return new Date(parseUtcDate(date) - INDIA_UTC_OFFSET_MS);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(parseUtcDate(date) + dayCount * DAY_MS);
}

/** Returns the days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (parseUtcDate(endDate) - parseUtcDate(startDate)) / DAY_MS;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** Returns 1 for 1 January. */
export function getDayOfYear(date: IsoDate): number {
  return countDaysBetween(`${getYear(date)}-01-01`, date) + 1;
}

function formatUtcDate(epochMs: number): IsoDate {
  return formatEpochDay(Math.floor(epochMs / DAY_MS));
}
