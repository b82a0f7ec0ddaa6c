import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import { getDayOfYear } from '../dates';
import type { IsoDate } from '../schemas/common';
import type { HourlyWeather } from '../schemas/weather';
import { calculateReferenceEvapotranspiration } from './evapotranspiration';
import { listKnownValues, sumRain, type HourlyField } from './hourlyValues';
import type { LocationForecast } from './parseForecast';

const MIN_HOURS_PER_DAY = 18;

/** What the forecast store keeps of a day, and the water balance replays. */
export interface DailySummary {
  date: IsoDate;
  minTempC: number | null;
  maxTempC: number | null;
  precipMm: number | null;
  et0Mm: number | null;
}

/** Returns the statistics of `field` over one day's `hours`, or null with under 18 values. */
export function calculateDayStatistics(hours: HourlyWeather[], field: HourlyField) {
  const values = listKnownValues(hours, field);
  if (values.length < MIN_HOURS_PER_DAY) return null;
  return { min: Math.min(...values), max: Math.max(...values), mean: mean(values) };
}

export function summarizeDay(
  location: Pick<LocationForecast, 'lat' | 'elevationM'>,
  date: IsoDate,
  hours: HourlyWeather[],
): DailySummary {
  const temperature = calculateDayStatistics(hours, 'tempC');
  const humidity = calculateDayStatistics(hours, 'rhPct');
  const wind = calculateDayStatistics(hours, 'windKmh');
  const et0Mm =
    temperature &&
    humidity &&
    wind &&
    calculateReferenceEvapotranspiration({
      latitudeDeg: location.lat,
      elevationM: location.elevationM,
      dayOfYear: getDayOfYear(date),
      minTempC: temperature.min,
      maxTempC: temperature.max,
      minRhPct: humidity.min,
      maxRhPct: humidity.max,
      windKmh: wind.mean,
    });
  return {
    date,
    minTempC: temperature?.min ?? null,
    maxTempC: temperature?.max ?? null,
    precipMm: sumRain(hours),
    et0Mm: et0Mm === null ? null : round(et0Mm, 2),
  };
}
