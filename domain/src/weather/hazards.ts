import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniqBy from 'lodash/uniqBy.js';
import { DAY_MS, getIndiaDayStart } from '../dates';
import type { WeatherHazard } from '../schemas/calculationInputs';
import type { IsoDate } from '../schemas/common';
import type { HourlyWeather } from '../schemas/weather';
import {
  LOOKAHEAD_MS,
  groupHoursByDate,
  listKnownValues,
  selectHours,
  sumRain,
} from './hourlyValues';
import { HEAVY_RAIN_MM_PER_DAY } from './skyCondition';

const HEAT_TEMP_C = 45;
const COLD_TEMP_C = 4;
const STRONG_WIND_KMH = 41;
/** A day's whole rain counts when at least this much of it falls within the 48 hours. */
const MIN_UPCOMING_RAIN_MM = 5;

/** Returns each kind of hazard in the next 48 hours, on the first day that it occurs. */
export function findWeatherHazards(hourly: HourlyWeather[], now: Date): WeatherHazard[] {
  const upcomingHours = selectHours(hourly, now.getTime(), now.getTime() + LOOKAHEAD_MS);
  const hazards: WeatherHazard[] = [];
  for (const [date, hours] of groupHoursByDate(upcomingHours)) {
    const rainMm = (sumRain(hours) ?? 0) >= MIN_UPCOMING_RAIN_MM ? sumRainOfDay(hourly, date) : 0;
    const maxTempC = max(listKnownValues(hours, 'tempC')) ?? -Infinity;
    const minTempC = min(listKnownValues(hours, 'tempC')) ?? Infinity;
    const windKmh = max(listKnownValues(hours, 'windKmh')) ?? 0;
    if (rainMm >= HEAVY_RAIN_MM_PER_DAY) hazards.push({ kind: 'heavy_rain', date, value: rainMm });
    if (maxTempC >= HEAT_TEMP_C) hazards.push({ kind: 'heat', date, value: maxTempC });
    if (minTempC <= COLD_TEMP_C) hazards.push({ kind: 'cold', date, value: minTempC });
    if (windKmh >= STRONG_WIND_KMH) hazards.push({ kind: 'wind', date, value: windKmh });
  }
  return uniqBy(hazards, 'kind');
}

function sumRainOfDay(hourly: HourlyWeather[], date: IsoDate): number {
  const previousDayEndMs = getIndiaDayStart(date).getTime() - 1;
  return sumRain(selectHours(hourly, previousDayEndMs, previousDayEndMs + DAY_MS)) ?? 0;
}
