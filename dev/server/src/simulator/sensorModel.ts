import { HOUR_MS, type HourlyWeather, type SensorReading } from '@ritumitra/domain';
import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';

export const FIELD_CAPACITY_PCT = 35;
const WILTING_POINT_PCT = 9;
const PRE_IRRIGATION_VWC_PCT = 21;
const ROOT_DEPTH_MM = 300;

/** VWC points lost in an hour per degree above 18 °C: about 1.5 points on a warm day. */
const DRYING_RATE = 0.006;

type Weather = { [Field in 'tempC' | 'rhPct' | 'precipMm']: number };

/** Returns the weather of the forecast hour that contains `timeMs`. */
export function findWeather(hourly: HourlyWeather[], timeMs: number): Weather {
  const hour = hourly.find(({ time }) => Date.parse(time) >= timeMs);
  return { tempC: hour?.tempC ?? 28, rhPct: hour?.rhPct ?? 60, precipMm: hour?.precipMm ?? 0 };
}

/** Returns the soil moisture after `durationMs` of `weather`. */
export function advanceSoilMoisture(
  vwcPct: number,
  { tempC, precipMm }: Weather,
  durationMs: number,
): number {
  const changePerHour = (precipMm / ROOT_DEPTH_MM) * 100 - DRYING_RATE * (tempC - 18);
  return clamp(
    vwcPct + (changePerHour * durationMs) / HOUR_MS,
    WILTING_POINT_PCT,
    FIELD_CAPACITY_PCT,
  );
}

/** Returns the soil moisture `durationMs` earlier. Field capacity is the result of an irrigation. */
export function rewindSoilMoisture(vwcPct: number, weather: Weather, durationMs: number): number {
  if (vwcPct >= FIELD_CAPACITY_PCT) return PRE_IRRIGATION_VWC_PCT;
  return advanceSoilMoisture(vwcPct, weather, -durationMs);
}

/** Returns what the seven sensors read after `durationMs` of `weather`. */
export function buildSensorValues(
  vwcPct: number,
  { tempC, rhPct, precipMm }: Weather,
  durationMs: number,
): Omit<SensorReading, 'ts'> {
  return {
    soilMoistureVwc: round(vwcPct, 1),
    soilTempC: round(26 + (tempC - 28) * 0.3, 1),
    leafWetness: precipMm > 0 ? 13 : round(clamp((rhPct - 50) / 6, 0, 7)),
    leafTempC: round(tempC - 0.8, 1),
    rainMm: (precipMm * durationMs) / HOUR_MS,
    airTempC: round(tempC + 0.4, 1),
    rhPct: Math.min(100, rhPct + 3),
  };
}
