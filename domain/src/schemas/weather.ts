import { z } from 'zod';
import { isoDateSchema, timestampSchema } from './common';

const measurementSchema = z.number().nullable();

export const SKY_CONDITIONS = [
  'sunny',
  'clear_night',
  'partly_cloudy',
  'cloudy',
  'light_rain',
  'rain',
  'heavy_rain',
  'windy',
] as const;
export type SkyCondition = (typeof SKY_CONDITIONS)[number];

/** Null when the hour or day is dry and calm and the forecast has no cloud cover. */
const skyConditionSchema = z.enum(SKY_CONDITIONS).nullable();

export const hourlyWeatherSchema = z.object({
  time: timestampSchema,
  tempC: measurementSchema,
  rhPct: measurementSchema,
  /** Rain in the hour that ends at `time`. */
  precipMm: measurementSchema,
  precipProbPct: measurementSchema,
  windKmh: measurementSchema,
  cloudCoverPct: measurementSchema,
});
export type HourlyWeather = z.infer<typeof hourlyWeatherSchema>;

export const currentWeatherSchema = hourlyWeatherSchema.omit({ precipMm: true }).extend({
  rainTodayMm: measurementSchema,
  condition: skyConditionSchema,
});
export type CurrentWeather = z.infer<typeof currentWeatherSchema>;

/** Starts and ends on a whole hour in Asia/Kolkata. */
const sprayWindowSchema = z.object({ start: timestampSchema, end: timestampSchema });
export type SprayWindow = z.infer<typeof sprayWindowSchema>;

export const dailyWeatherSchema = z.object({
  date: isoDateSchema,
  minTempC: measurementSchema,
  maxTempC: measurementSchema,
  precipMm: measurementSchema,
  /** The day's maximum. */
  precipProbPct: measurementSchema,
  /** The day's maximum. */
  windKmh: measurementSchema,
  condition: skyConditionSchema,
  hasSprayAdvisory: z.boolean(),
  sprayAdvisoryReasons: z.array(z.enum(['rain', 'wind'])),
  sprayWindows: z.array(sprayWindowSchema),
});
export type DailyWeather = z.infer<typeof dailyWeatherSchema>;

/** The result of `GET /farms/:id/weather`. `buildFarmWeather` re-derives it for a later time. */
export const farmWeatherSchema = z.object({
  fetchedAt: timestampSchema,
  /** The credit that the forecast's licence requires. */
  attribution: z.string(),
  /** Null when the forecast does not cover the present hour. */
  current: currentWeatherSchema.nullable(),
  /** From the start of today, ascending. */
  hourly: z.array(hourlyWeatherSchema),
  /** From today; fewer than 7 when the forecast is short. */
  daily: z.array(dailyWeatherSchema),
});
export type FarmWeather = z.infer<typeof farmWeatherSchema>;

/** The result of `GET /admin/forecast-status`. */
export const forecastStatusSchema = z.object({
  /** `missing`: no cell covers the present. `outdated`: the newest forecast is over 12 hours old. */
  state: z.enum(['current', 'outdated', 'missing']),
  isFeedConfigured: z.boolean(),
  newestFetchedAt: timestampSchema.nullable(),
  storedCellCount: z.int(),
  /** Stored cells whose forecast reaches past the present. */
  currentCellCount: z.int(),
  /** Current cells whose forecast is over 12 hours old. */
  outdatedCellCount: z.int(),
});
export type ForecastStatus = z.infer<typeof forecastStatusSchema>;
