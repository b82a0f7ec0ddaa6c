import { z } from 'zod';
import { localizedNameSchema, localizedParagraphSchema, slugSchema } from './common';

const ruleBaseSchema = z.object({
  id: slugSchema,
  cropId: slugSchema,
  stageKey: slugSchema,
  actionText: localizedParagraphSchema,
  /** Arithmetic over the variables of the rule's type; empty for a pest rule. */
  quantityFormula: z.string().trim().max(300),
});

/** Formula variables: `fieldCapacityPct`, `vwcPct`, `rootDepthM`, `areaM2`, `areaAcres`. */
export const DEFAULT_IRRIGATION_FORMULA =
  '(fieldCapacityPct - vwcPct) / 100 * rootDepthM * areaM2 * 1000';

export const irrigationRuleSchema = ruleBaseSchema.extend({
  type: z.literal('irrigation'),
  condition: z.object({
    /** Stated for the default soil; a known soil keeps the same depletion fraction. */
    refillPointPct: z.number().min(10).max(59).default(22),
    fieldCapacityPct: z.number().min(11).max(60).default(35),
    rootDepthM: z.number().min(0.05).max(3).default(0.3),
    /** The alert waits when at least this much rain is forecast in the next 48 hours. */
    rainThresholdMm: z.number().min(0.1).max(200).default(5),
  }),
});
export type IrrigationRule = z.infer<typeof irrigationRuleSchema>;

const pestDescriptionSchema = z.object({
  /** Identifies one disease or insect across the stages of a crop. */
  pestKey: slugSchema,
  names: localizedNameSchema,
  /** What to look for in the field. */
  symptoms: localizedParagraphSchema,
});

const diseaseConditionSchema = pestDescriptionSchema.extend({
  trigger: z.literal('leaf_wetness'),
  leafWetnessThreshold: z.number().min(0).max(14).default(8),
  minWetHours: z.number().min(1).max(24).default(6),
  minTempC: z.number().min(-10).max(50).default(20),
  maxTempC: z.number().min(-10).max(50).default(30),
});
export type DiseaseCondition = z.infer<typeof diseaseConditionSchema>;

const insectConditionSchema = pestDescriptionSchema.extend({ trigger: z.literal('stage_start') });

export const pestRuleSchema = ruleBaseSchema.extend({
  type: z.literal('pest'),
  condition: z.discriminatedUnion('trigger', [diseaseConditionSchema, insectConditionSchema]),
});
export type PestRule = z.infer<typeof pestRuleSchema>;

const kgPerAcreSchema = z.number().min(0).max(500);

/** Kilograms per acre of N, P2O5 and K2O. */
const nutrientRatesSchema = z.object({
  nitrogen: kgPerAcreSchema,
  phosphorus: kgPerAcreSchema,
  potassium: kgPerAcreSchema,
});

/** Evaluated once per nutrient. Formula variables: `kgPerAcre`, `areaAcres`, `soilFactor`. */
export const DEFAULT_NUTRITION_FORMULA = 'kgPerAcre * areaAcres * soilFactor';

export const nutritionRuleSchema = ruleBaseSchema.extend({
  type: z.literal('nutrition'),
  condition: z.object({
    irrigatedKgPerAcre: nutrientRatesSchema,
    rainfedKgPerAcre: nutrientRatesSchema,
  }),
});
export type NutritionRule = z.infer<typeof nutritionRuleSchema>;

export const ruleSchema = z.discriminatedUnion('type', [
  irrigationRuleSchema,
  pestRuleSchema,
  nutritionRuleSchema,
]);
export type Rule = z.infer<typeof ruleSchema>;
