import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { HOUR_MS } from '../dates';
import type { HourlyWeather } from '../schemas/weather';
import { formatHourTime, hasWeatherValue } from './hourlyValues';

/** The forecast is not in the Open-Meteo hourly format; the message names the cause. */
export class ForecastFormatError extends Error {
  override name = 'ForecastFormatError';
}

export interface LocationForecast {
  lat: number;
  lon: number;
  elevationM: number;
  /** Ascending, on whole UTC hours. */
  hourly: HourlyWeather[];
}

const MAX_UNIX_TIME = Date.UTC(2100, 0, 1) / 1000;

const seriesSchema = z.array(z.number().nullable(), {
  error: (issue) => (issue.input === undefined ? 'the variable is missing' : undefined),
});

const isoTimeSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ local: true }));

const locationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  elevation: z.number().min(-500).max(9000).nullish(),
  utc_offset_seconds: z.int().min(-86_400).max(86_400).default(0),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.object({
    time: z
      .array(
        z.union([z.int().min(0).max(MAX_UNIX_TIME), isoTimeSchema], {
          error: 'expected Unix seconds or an ISO 8601 time',
        }),
      )
      .min(1),
    temperature_2m: seriesSchema,
    relative_humidity_2m: seriesSchema,
    precipitation: seriesSchema,
    wind_speed_10m: seriesSchema,
    precipitation_probability: seriesSchema.optional(),
    cloud_cover: seriesSchema.optional(),
  }),
});
type Location = z.infer<typeof locationSchema>;
type Variable = Exclude<keyof Location['hourly'], 'time'>;

const serverErrorSchema = z.object({ error: z.literal(true), reason: z.string() });

interface Quantity {
  converters: Map<string, (value: number) => number>;
  /** A converted value outside `min`..`max` is impossible and becomes null. */
  min: number;
  max: number;
}

const TEMPERATURE: Quantity = {
  converters: new Map([
    ['°C', (value) => value],
    ['°F', (value) => (value - 32) / 1.8],
  ]),
  min: -90,
  max: 70,
};
const PERCENTAGE: Quantity = { converters: new Map([['%', (value) => value]]), min: 0, max: 100 };
const RAIN: Quantity = {
  converters: new Map([
    ['mm', (value) => value],
    ['inch', (value) => value * 25.4],
  ]),
  min: 0,
  max: 500,
};
const WIND: Quantity = {
  converters: new Map([
    ['km/h', (value) => value],
    ['m/s', (value) => value * 3.6],
    ['mp/h', (value) => value * 1.609344],
    ['kn', (value) => value * 1.852],
  ]),
  min: 0,
  max: 500,
};

const MAX_REPORTED_ISSUES = 5;

/**
 * Returns one forecast per location of an Open-Meteo response, in the response's order.
 * Throws `ForecastFormatError` if any location is invalid.
 */
export function parseForecast(json: unknown): LocationForecast[] {
  const serverError = serverErrorSchema.safeParse(json);
  if (serverError.success) {
    throw new ForecastFormatError(`the forecast server reported: ${serverError.data.reason}`);
  }
  const result = Array.isArray(json)
    ? z.array(locationSchema).min(1).safeParse(json)
    : locationSchema.safeParse(json);
  if (!result.success) {
    const causes = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => `${issue.path.join('.') || 'forecast'}: ${issue.message}`);
    throw new ForecastFormatError(causes.join('; '));
  }
  return [result.data].flat().map(convertLocation);
}

function convertLocation(location: Location): LocationForecast {
  const temperatures = convertSeries(location, 'temperature_2m', TEMPERATURE);
  const humidities = convertSeries(location, 'relative_humidity_2m', PERCENTAGE);
  const rainAmounts = convertSeries(location, 'precipitation', RAIN);
  const probabilities = convertSeries(location, 'precipitation_probability', PERCENTAGE);
  const windSpeeds = convertSeries(location, 'wind_speed_10m', WIND);
  const cloudCovers = convertSeries(location, 'cloud_cover', PERCENTAGE);
  const hourly = location.hourly.time.map((time, index) => ({
    time: convertTime(time, location.utc_offset_seconds),
    tempC: temperatures[index] ?? null,
    rhPct: humidities[index] ?? null,
    precipMm: rainAmounts[index] ?? null,
    precipProbPct: probabilities[index] ?? null,
    windKmh: windSpeeds[index] ?? null,
    cloudCoverPct: cloudCovers[index] ?? null,
  }));
  if (!hourly.some(hasWeatherValue)) {
    throw new ForecastFormatError(
      `hourly: no valid value at ${location.latitude}, ${location.longitude}`,
    );
  }
  return {
    lat: location.latitude,
    lon: location.longitude,
    elevationM: location.elevation ?? 0,
    hourly: sortBy(uniqBy(hourly, 'time'), 'time'),
  };
}

function convertSeries(location: Location, variable: Variable, quantity: Quantity) {
  const values = location.hourly[variable];
  if (values === undefined) return [];
  const hourCount = location.hourly.time.length;
  if (values.length !== hourCount) {
    throw new ForecastFormatError(
      `hourly.${variable}: expected ${hourCount} values, received ${values.length}`,
    );
  }
  // The server labels a variable that its model lacks with the unit "undefined".
  if (values.every((value) => value === null)) return [];

  const unit = location.hourly_units[variable] ?? '';
  const convert = quantity.converters.get(unit);
  if (convert === undefined) {
    throw new ForecastFormatError(`hourly_units.${variable}: unsupported unit "${unit}"`);
  }
  return values.map((value) => {
    if (value === null) return null;
    const converted = Math.round(convert(value) * 100) / 100;
    return converted >= quantity.min && converted <= quantity.max ? converted : null;
  });
}

/** A file with a half-hour offset labels each UTC hour 30 minutes early, so times round up. */
function convertTime(time: number | string, utcOffsetSeconds: number): string {
  const epochMs = toEpochMs(time, utcOffsetSeconds);
  return formatHourTime(Math.ceil(epochMs / HOUR_MS));
}

function toEpochMs(time: number | string, utcOffsetSeconds: number): number {
  if (typeof time === 'number') return time * 1000;
  return time.endsWith('Z') ? Date.parse(time) : Date.parse(`${time}Z`) - utcOffsetSeconds * 1000;
}
