import {
  irrigationRuleSchema,
  localizedNameSchema,
  localizedParagraphSchema,
  nutritionRuleSchema,
  pestRuleSchema,
  type Rule,
  validateRule,
} from '@ritumitra/domain';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { createNumberInputSchema } from '../../../components/forms';
import { i18n } from '../../../i18n';
import { createSlug } from './createSlug';
import { createLocalizedInputSchema } from './localizedInput';

const paragraphInputSchema = createLocalizedInputSchema(localizedParagraphSchema);

const [diseaseConditionSchema] = pestRuleSchema.shape.condition.options;

/** Parsing an insect's condition, which has no limits, gives their defaults. */
export const diseaseLimitsSchema = diseaseConditionSchema.pick({
  leafWetnessThreshold: true,
  minWetHours: true,
  minTempC: true,
  maxTempC: true,
});

function createThresholdInputSchema(schema: z.ZodDefault<z.ZodNumber>) {
  return createNumberInputSchema(schema.unwrap());
}

function addRuleIssues(rule: Rule, context: z.RefinementCtx): void {
  for (const { field, cause, variableName = '' } of validateRule(rule)) {
    const message = i18n.t(`admin.ruleProblems.${cause}`, { variableName });
    context.addIssue({ code: 'custom', path: field.split('.'), message });
  }
}

export const irrigationFormSchema = irrigationRuleSchema
  .extend({
    actionText: paragraphInputSchema,
    condition: z.object(
      mapValues(irrigationRuleSchema.shape.condition.shape, createThresholdInputSchema),
    ),
  })
  .superRefine(addRuleIssues);

const ratesInputSchema = z.object(
  mapValues(
    nutritionRuleSchema.shape.condition.shape.irrigatedKgPerAcre.shape,
    createNumberInputSchema,
  ),
);

export const nutritionFormSchema = nutritionRuleSchema
  .extend({
    actionText: paragraphInputSchema,
    condition: z.object({
      irrigatedKgPerAcre: ratesInputSchema,
      rainfedKgPerAcre: ratesInputSchema,
    }),
  })
  .superRefine(addRuleIssues);

export const pestFormSchema = pestRuleSchema
  .extend({
    actionText: paragraphInputSchema,
    condition: z
      .object({
        ...mapValues(diseaseLimitsSchema.shape, createThresholdInputSchema),
        trigger: z.enum(['leaf_wetness', 'stage_start']),
        /** Empty for a new pest. */
        pestKey: z.string(),
        names: createLocalizedInputSchema(localizedNameSchema),
        symptoms: paragraphInputSchema,
      })
      .transform((pest) => ({ ...pest, pestKey: pest.pestKey || createSlug(pest.names) })),
  })
  .superRefine(addRuleIssues);
