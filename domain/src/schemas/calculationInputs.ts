import { z } from 'zod';
import {
  isoDateSchema,
  localizedNameSchema,
  localizedParagraphSchema,
  slugSchema,
  timestampSchema,
} from './common';
import { IRRIGATION_METHODS, SOIL_TYPES } from './plot';

/** The plot as it was when the alert was calculated. */
const plotSnapshotSchema = z.object({
  cropId: slugSchema,
  cropNames: localizedNameSchema,
  stageKey: slugSchema,
  stageNames: localizedNameSchema,
  areaAcres: z.number(),
});
export type PlotSnapshot = z.infer<typeof plotSnapshotSchema>;

export const irrigationDoseSchema = z.object({
  litres: z.number(),
  /** `litres` as a depth over the whole plot. */
  depthMm: z.number(),
  /** Null when the plot is rainfed or has no pump flow. */
  pumpMinutes: z.number().nullable(),
});
export type IrrigationDose = z.infer<typeof irrigationDoseSchema>;

const irrigationInputsSchema = plotSnapshotSchema.extend({
  actionText: localizedParagraphSchema.nullable(),
  irrigation: z.enum(IRRIGATION_METHODS),
  /** Null when the default soil was used. */
  soilType: z.enum(SOIL_TYPES).nullable(),
  /** Null when the plot is not on drip, or the default of 100 was used. */
  wettedAreaPct: z.number().nullable(),
  pumpFlowLpm: z.number().nullable(),
  /** Null when there was no forecast. */
  rainNext48hMm: z.number().nullable(),
  /** Standing water that the dose adds for a ponded crop. */
  pondingMm: z.number(),
  dose: irrigationDoseSchema,
});

const probeValuesShape = {
  vwcPct: z.number(),
  readingTs: timestampSchema,
  refillPointPct: z.number(),
};

const soilSensorInputsSchema = irrigationInputsSchema.extend({
  kind: z.literal('soil_sensor'),
  ...probeValuesShape,
  fieldCapacityPct: z.number(),
  rootDepthM: z.number(),
});
export type SoilSensorInputs = z.infer<typeof soilSensorInputsSchema>;

/** The latest event that is known to have wetted the root zone, other than rain. */
export const lastWateringSchema = z.object({
  date: isoDateSchema,
  source: z.enum(['sowing', 'irrigation', 'probe']),
});
export type LastWatering = z.infer<typeof lastWateringSchema>;

const waterBalanceInputsSchema = irrigationInputsSchema.extend({
  kind: z.literal('water_balance'),
  depletionMm: z.number(),
  /** The depletion at which the plot needs water. */
  refillDepletionMm: z.number(),
  totalAvailableMm: z.number(),
  maxDoseMm: z.number(),
  lastWatering: lastWateringSchema,
  hasProbeFault: z.boolean(),
});
export type WaterBalanceInputs = z.infer<typeof waterBalanceInputsSchema>;

/** The plot was watered today or yesterday, but its probe still reads dry. */
const probeCheckInputsSchema = plotSnapshotSchema.extend({
  kind: z.literal('probe_check'),
  ...probeValuesShape,
});
export type ProbeCheckInputs = z.infer<typeof probeCheckInputsSchema>;

const pestThreatSchema = z.object({
  pestKey: slugSchema,
  names: localizedNameSchema,
  symptoms: localizedParagraphSchema,
  actionText: localizedParagraphSchema,
  evidence: z.discriminatedUnion('source', [
    z.object({
      source: z.enum(['sensor', 'forecast']),
      wetHours: z.number(),
      meanTempC: z.number(),
    }),
    z.object({ source: z.literal('calendar') }),
  ]),
});
export type PestThreat = z.infer<typeof pestThreatSchema>;

const pestInputsSchema = plotSnapshotSchema.extend({
  kind: z.literal('pest'),
  /** Diseases before insects. */
  threats: z.array(pestThreatSchema),
});
export type PestInputs = z.infer<typeof pestInputsSchema>;

export const FERTILISER_PRODUCTS = ['urea', 'dap', 'mop'] as const;
export type FertiliserProduct = (typeof FERTILISER_PRODUCTS)[number];

const nutrientDoseSchema = z.object({
  /** Kilograms of N, P2O5 and K2O for the whole plot. */
  nutrientsKg: z.object({ nitrogen: z.number(), phosphorus: z.number(), potassium: z.number() }),
  /** The products that supply `nutrientsKg`; one that is not needed is absent. */
  products: z.array(
    z.object({ product: z.enum(FERTILISER_PRODUCTS), kg: z.number(), bagCount: z.number() }),
  ),
});
export type NutrientDose = z.infer<typeof nutrientDoseSchema>;

const nutritionInputsSchema = plotSnapshotSchema.extend({
  kind: z.literal('nutrition'),
  actionText: localizedParagraphSchema,
  dose: nutrientDoseSchema,
  hasSoilRatings: z.boolean(),
  isHeavyRainAhead: z.boolean(),
});
export type NutritionInputs = z.infer<typeof nutritionInputsSchema>;

const weatherHazardSchema = z.object({
  kind: z.enum(['heavy_rain', 'heat', 'cold', 'wind']),
  date: isoDateSchema,
  /** Millimetres, °C or km/h, by `kind`. */
  value: z.number(),
});
export type WeatherHazard = z.infer<typeof weatherHazardSchema>;

const weatherInputsSchema = z.object({
  kind: z.literal('weather'),
  hazards: z.array(weatherHazardSchema),
});
export type WeatherInputs = z.infer<typeof weatherInputsSchema>;

/** Every value that an alert was calculated from. `describeAlert` words it in any language. */
export const calculationInputsSchema = z.discriminatedUnion('kind', [
  soilSensorInputsSchema,
  waterBalanceInputsSchema,
  probeCheckInputsSchema,
  pestInputsSchema,
  nutritionInputsSchema,
  weatherInputsSchema,
]);
export type CalculationInputs = z.infer<typeof calculationInputsSchema>;
