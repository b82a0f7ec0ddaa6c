import { DAY_MS } from '../dates';
import type { WeatherHazard } from '../schemas/calculationInputs';
import type { HourlyWeather } from '../schemas/weather';
import { findWeatherHazards } from './hazards';
import {
  LOOKAHEAD_MS,
  listKnownValues,
  selectHours,
  sumRain,
  sumRainSoFarToday,
} from './hourlyValues';

const MIN_DRY_FORECAST_HOURS = 24;
const SIGNIFICANT_RAIN_MM = 5;

/** What the advice rules need of an hourly forecast. Farms that share a forecast share a digest. */
export interface ForecastDigest {
  rainNext48hMm: number | null;
  rainTodayMm: number | null;
  hazards: WeatherHazard[];
  last24Hours: HourlyWeather[];
}

export function digestForecast(hourly: HourlyWeather[], now: Date): ForecastDigest {
  const nowMs = now.getTime();
  const last24Hours = selectHours(hourly, nowMs - DAY_MS, nowMs);
  return {
    rainNext48hMm: sumUpcomingRain(selectHours(hourly, nowMs, nowMs + LOOKAHEAD_MS)),
    rainTodayMm: sumRainSoFarToday(last24Hours, now),
    hazards: findWeatherHazards(hourly, now),
    last24Hours,
  };
}

/** Returns null for a small sum of too few `hours`, since the missing hours may have rain. */
function sumUpcomingRain(hours: HourlyWeather[]): number | null {
  const rainMm = sumRain(hours);
  const isShort = listKnownValues(hours, 'precipMm').length < MIN_DRY_FORECAST_HOURS;
  return isShort && (rainMm ?? 0) < SIGNIFICANT_RAIN_MM ? null : rainMm;
}
