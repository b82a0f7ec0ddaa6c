import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, getIndiaDayStart, toIndiaDate } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { HourlyWeather } from '../schemas/weather';
import { type DailySummary, summarizeDay } from './dailySummaries';
import {
  REQUIRED_FIELDS,
  groupHoursByDate,
  hasWeatherValue,
  listKnownValues,
  mergeHourlyWeather,
  selectHours,
} from './hourlyValues';
import type { LocationForecast } from './parseForecast';

const HOURLY_HISTORY_DAYS = 1;
const MAX_FORECAST_DAYS = 16;

/** The days of summaries that a cell keeps, and so the longest replay of the water balance. */
export const WEATHER_HISTORY_DAYS = 400;

export interface StoredDay extends DailySummary {
  /** The number of hourly values that the summary was computed from. */
  valueCount: number;
}

/** What the forecast store keeps of one cell. Both lists are ascending. */
export interface CellWeather {
  hourly: HourlyWeather[];
  days: StoredDay[];
}

/** Returns `stored` updated with `incoming`, without the hours and days that have expired. */
export function mergeCellWeather(
  stored: CellWeather,
  incoming: LocationForecast,
  now: Date,
): CellWeather {
  const today = toIndiaDate(now);
  const hourly = mergeHourlyWeather(stored.hourly, incoming.hourly.filter(hasWeatherValue));
  const incomingDays = groupHoursByDate(hourly).map(([date, hours]) => ({
    ...summarizeDay(incoming, date, hours),
    valueCount: sumBy(REQUIRED_FIELDS, (field) => listKnownValues(hours, field).length),
  }));

  const endDate = getEndDate(now);
  const firstSummaryDate = addDays(today, -WEATHER_HISTORY_DAYS);
  return {
    hourly: selectHours(
      hourly,
      getIndiaDayStart(addDays(today, -HOURLY_HISTORY_DAYS)).getTime(),
      getIndiaDayStart(endDate).getTime(),
    ),
    days: mergeDays(stored.days, incomingDays).filter(
      ({ date }) => date >= firstSummaryDate && date < endDate,
    ),
  };
}

/** Returns the hours after `now` that `mergeCellWeather` keeps. */
export function listUpcomingHours(hourly: HourlyWeather[], now: Date): HourlyWeather[] {
  return selectHours(hourly, now.getTime(), getIndiaDayStart(getEndDate(now)).getTime()).filter(
    hasWeatherValue,
  );
}

function getEndDate(now: Date): IsoDate {
  return addDays(toIndiaDate(now), MAX_FORECAST_DAYS);
}

/** A forecast starts at 05:30 in India, so its partial first day must not replace a whole one. */
function mergeDays(stored: StoredDay[], incoming: StoredDay[]): StoredDay[] {
  const daysByDate = new Map(stored.map((day) => [day.date, day]));
  for (const day of incoming) {
    const previous = daysByDate.get(day.date) ?? day;
    if (day.valueCount < previous.valueCount) continue;
    daysByDate.set(day.date, {
      ...day,
      minTempC: day.minTempC ?? previous.minTempC,
      maxTempC: day.maxTempC ?? previous.maxTempC,
      precipMm: day.precipMm ?? previous.precipMm,
      et0Mm: day.et0Mm ?? previous.et0Mm,
    });
  }
  return sortBy([...daysByDate.values()], 'date');
}
