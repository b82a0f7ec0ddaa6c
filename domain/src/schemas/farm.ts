import { z } from 'zod';
import {
  isoDateSchema,
  revisionSchema,
  timestampInputSchema,
  timestampSchema,
  uuidSchema,
} from './common';

export const MAX_FARMS_PER_USER = 100;
export const MAX_RAIN_EXCLUSION_DATES = 400;

export const areaAcresSchema = z.number().min(0.01).max(10_000);

/** The body of `PUT /farms/:id`. */
export const farmInputSchema = z.object({
  name: z.string().trim().min(1).max(60),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  areaAcres: areaAcresSchema,
  /** Days whose forecast rain did not fall; the water balance ignores that rain. */
  rainExclusionDates: z.array(isoDateSchema).max(MAX_RAIN_EXCLUSION_DATES).default([]),
  updatedAt: timestampInputSchema.optional(),
});
export type FarmInput = z.infer<typeof farmInputSchema>;

export const farmSchema = farmInputSchema.extend({
  id: uuidSchema,
  userId: uuidSchema,
  stationId: z.string().nullable(),
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Farm = z.infer<typeof farmSchema>;
