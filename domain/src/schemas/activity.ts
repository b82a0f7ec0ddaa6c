import { z } from 'zod';
import {
  isoDateSchema,
  revisionSchema,
  timestampInputSchema,
  timestampSchema,
  uuidSchema,
} from './common';

export const activityTypeSchema = z.enum([
  'sowing',
  'irrigation',
  'spraying',
  'fertilising',
  'weeding',
  'harvesting',
  'other',
]);
export type ActivityType = z.infer<typeof activityTypeSchema>;

/** The `inputUnit` values that the app writes. The API accepts any short text. */
export const INPUT_UNITS = ['L', 'kg', 'g', 'ml', 'bag', 'quintal', 'hour'] as const;
export type InputUnit = (typeof INPUT_UNITS)[number];

/** The body of `PUT /activities/:id`. */
export const activityInputSchema = z.object({
  plotId: uuidSchema,
  date: isoDateSchema,
  type: activityTypeSchema,
  notes: z.string().trim().max(500).default(''),
  /** Rupees. Stored and summed as integer paise. */
  cost: z.number().min(0).max(100_000_000).default(0),
  inputQty: z.number().min(0).max(10_000_000_000).nullable().default(null),
  inputUnit: z.string().trim().max(20).nullable().default(null),
  /** A harvesting activity marks its plot harvested unless this is false. */
  isFinalHarvest: z.boolean().default(true),
  updatedAt: timestampInputSchema.optional(),
});
export type ActivityInput = z.infer<typeof activityInputSchema>;

export const activitySchema = activityInputSchema.extend({
  id: uuidSchema,
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Activity = z.infer<typeof activitySchema>;
