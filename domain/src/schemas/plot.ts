import { z } from 'zod';
import {
  isoDateSchema,
  revisionSchema,
  slugSchema,
  timestampInputSchema,
  timestampSchema,
  uuidSchema,
} from './common';
import { areaAcresSchema } from './farm';

export const MAX_PLOTS_PER_FARM = 200;

export const SEASONS = ['kharif', 'rabi', 'zaid'] as const;
export type Season = (typeof SEASONS)[number];

export const IRRIGATION_METHODS = ['drip', 'sprinkler', 'flood', 'rainfed'] as const;
export type IrrigationMethod = (typeof IRRIGATION_METHODS)[number];

export const SOIL_TYPES = ['black', 'loam', 'red', 'sandy'] as const;
export type SoilType = (typeof SOIL_TYPES)[number];

export const WETTED_AREA_PERCENTAGES = [40, 70, 100] as const;

export const SOIL_RATINGS = ['low', 'medium', 'high'] as const;
export type SoilRating = (typeof SOIL_RATINGS)[number];

/** Ratings from the plot's Soil Health Card. */
export const soilRatingsSchema = z.object({
  nitrogen: z.enum(SOIL_RATINGS).default('medium'),
  phosphorus: z.enum(SOIL_RATINGS).default('medium'),
  potassium: z.enum(SOIL_RATINGS).default('medium'),
});
export type SoilRatings = z.infer<typeof soilRatingsSchema>;

const seasonYearSchema = z.int().min(1999).max(2100);

/** The body of `PUT /plots/:id`. */
export const plotInputSchema = z.object({
  farmId: uuidSchema,
  cropId: slugSchema,
  name: z.string().trim().max(60).nullable().default(null),
  season: z.enum(SEASONS),
  /** The year in which the season starts; defaults to `getSeasonYear(season, sowingDate)`. */
  year: seasonYearSchema.optional(),
  sowingDate: isoDateSchema,
  areaAcres: areaAcresSchema,
  irrigation: z.enum(IRRIGATION_METHODS),
  status: z.enum(['active', 'harvested']).default('active'),
  /** Null means "Not sure". */
  soilType: z.enum(SOIL_TYPES).nullable().default(null),
  /** Share of the ground that drip wets. Null means unanswered, and counts as 100. */
  wettedAreaPct: z.literal(WETTED_AREA_PERCENTAGES).nullable().default(null),
  lastIrrigationDate: isoDateSchema.nullable().default(null),
  pumpFlowLpm: z.number().min(1).max(50_000).nullable().default(null),
  usesSoilMoistureSensor: z.boolean().default(true),
  soilRatings: soilRatingsSchema.nullable().default(null),
  updatedAt: timestampInputSchema.optional(),
});
export type PlotInput = z.infer<typeof plotInputSchema>;

export const plotSchema = plotInputSchema.extend({
  id: uuidSchema,
  year: seasonYearSchema,
  /** Server-owned: the last day on which the probe read within 3 points of field capacity. */
  lastFieldCapacityDate: isoDateSchema.nullable(),
  /** Server-owned: the `updatedAt` of the plot's first write. */
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Plot = z.infer<typeof plotSchema>;
