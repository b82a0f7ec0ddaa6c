import { z } from 'zod';
import { activityTypeSchema } from './activity';
import { localizedNameSchema, slugSchema } from './common';
import { nutritionRuleSchema, type Rule } from './rule';

export const MAX_STAGES_PER_CROP = 12;
export const MAX_CROP_DAY = 1000;

const dayOffsetSchema = z.int().min(0).max(MAX_CROP_DAY);

export const STAGE_ILLUSTRATIONS = [
  'sowing',
  'growth',
  'flowering',
  'fruiting',
  'harvest',
] as const;

/** `startDay` and `endDay` are inclusive offsets from the sowing date, which is day 0. */
export const cropStageSchema = z.object({
  key: slugSchema,
  startDay: dayOffsetSchema,
  endDay: dayOffsetSchema,
  names: localizedNameSchema,
  illustration: z.enum(STAGE_ILLUSTRATIONS),
});
export type CropStage = z.infer<typeof cropStageSchema>;

const cropCoefficientSchema = z.number().min(0.1).max(1.5);
const periodLengthSchema = z.int().min(1).max(400);

/** FAO-56 parameters. The four period lengths are scaled to the crop's own calendar. */
export const cropWaterUseSchema = z.object({
  initialDays: periodLengthSchema,
  developmentDays: periodLengthSchema,
  midDays: periodLengthSchema,
  lateDays: periodLengthSchema,
  kcInitial: cropCoefficientSchema,
  kcMid: cropCoefficientSchema,
  kcEnd: cropCoefficientSchema,
  maxRootDepthM: z.number().min(0.3).max(3),
  /** Days before the end of the calendar from which no irrigation alert is raised; 0 for none. */
  dryOffDays: z.int().min(0).max(60),
  /** True for a crop grown in standing water. */
  isPonded: z.boolean(),
});
export type CropWaterUse = z.infer<typeof cropWaterUseSchema>;

export const cropSchema = z.object({
  id: slugSchema,
  names: localizedNameSchema,
  stages: z.array(cropStageSchema).min(1).max(MAX_STAGES_PER_CROP),
  isTransplanted: z.boolean(),
  hasRepeatedHarvests: z.boolean(),
  waterUse: cropWaterUseSchema,
});
export type Crop = z.infer<typeof cropSchema>;

export const TASK_CATEGORIES = [
  'sowing',
  'intercultural',
  'nutrient',
  'irrigation',
  'disease',
  'pest',
  'harvest',
] as const;
export type TaskCategory = (typeof TASK_CATEGORIES)[number];

export const taskTemplateSchema = z.object({
  id: slugSchema,
  cropId: slugSchema,
  stageKey: slugSchema,
  /** Days after the start of the stage. */
  stageDayOffset: dayOffsetSchema,
  category: z.enum(TASK_CATEGORIES),
  /** The type that "log as activity" prefills. */
  activityType: activityTypeSchema,
  titles: localizedNameSchema,
  /** The `translationGroupId` of the guidance content. */
  guidanceId: slugSchema.nullable(),
  /** True when the task applies the dose of its stage's nutrition rule. */
  appliesStageDose: z.boolean(),
});
export type TaskTemplate = z.infer<typeof taskTemplateSchema>;

/** An item of `GET /crops`: all that the app needs to build a calendar with doses offline. */
export const publishedCropSchema = cropSchema.extend({
  templates: z.array(taskTemplateSchema),
  nutritionRules: z.array(nutritionRuleSchema),
});
export type PublishedCrop = z.infer<typeof publishedCropSchema>;

/** A crop as the server seeds and evaluates it. */
export interface CatalogCrop extends Crop {
  templates: TaskTemplate[];
  rules: Rule[];
}
