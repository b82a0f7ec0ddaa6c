import { z } from 'zod';
import { irrigationDoseSchema, lastWateringSchema } from './calculationInputs';
import { createPageSchema, isoDateSchema, timestampSchema, uuidSchema } from './common';

/** In descending order of urgency. `none_needed` covers the next 7 days. */
export const IRRIGATION_STATUSES = [
  'water_now',
  'wait_for_rain',
  'next_watering',
  'none_needed',
] as const;

export const IRRIGATION_CAUSES = [
  /** With `water_now` and `wait_for_rain`. */
  'soil_dry',
  /** With `next_watering` and `none_needed`. */
  'soil_moist',
  /** With `next_watering`: watered today or yesterday, but the probe still reads dry. */
  'watered_probe_dry',
  /** This and the following causes come with `none_needed`. */
  'not_sown',
  'dry_off',
  /** The probe reads moist, but there is no weather to estimate the next watering from. */
  'no_forecast',
  /** There is neither a probe value nor stored weather, so the need is unknown. */
  'no_data',
] as const;

const outlookDaySchema = z.object({
  date: isoDateSchema,
  /** Measured or estimated soil moisture; null when unknown. */
  vwcPct: z.number().nullable(),
  rainMm: z.number().nullable(),
  /** Logged irrigation, as a depth over the whole plot. */
  irrigationMm: z.number(),
});
export type OutlookDay = z.infer<typeof outlookDaySchema>;

export const irrigationStatusSchema = z.object({
  plotId: uuidSchema,
  status: z.enum(IRRIGATION_STATUSES),
  cause: z.enum(IRRIGATION_CAUSES),
  dataSource: z.enum(['sensor', 'forecast']),
  /** True when the probe reads under 2%, so the water balance is used. */
  hasProbeFault: z.boolean(),
  /** True when the crop's calendar has ended; Home asks whether the plot is harvested. */
  isPastCalendar: z.boolean(),
  /** Set with `next_watering`. */
  nextWateringDate: isoDateSchema.nullable(),
  /** What the plot lacks now, or is expected to lack on `nextWateringDate`. */
  dose: irrigationDoseSchema.nullable(),
  /** The probe's value, or the water balance's depletion on the same scale; null when unknown. */
  vwcPct: z.number().nullable(),
  /** The time of the probe's value. */
  readingTs: timestampSchema.nullable(),
  wiltingPointPct: z.number(),
  refillPointPct: z.number(),
  fieldCapacityPct: z.number(),
  /** Null when there is no forecast. */
  rainNext48hMm: z.number().nullable(),
  lastWatering: lastWateringSchema.nullable(),
  /** Litres of all logged irrigation since sowing. */
  seasonLitres: z.number(),
  /** The last 14 days, today and the next 7, which assume no further irrigation. */
  outlook: z.array(outlookDaySchema),
});
export type IrrigationStatus = z.infer<typeof irrigationStatusSchema>;

/** The result of `GET /farms/:id/irrigation-status`: every active plot, the most urgent first. */
export const farmIrrigationStatusSchema = createPageSchema(irrigationStatusSchema).extend({
  calculatedAt: timestampSchema,
  /** The statuses reflect every change up to this cursor of `GET /sync`. */
  syncCursor: z.string(),
});
export type FarmIrrigationStatus = z.infer<typeof farmIrrigationStatusSchema>;
