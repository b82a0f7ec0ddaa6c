import capitalize from 'lodash/capitalize.js';
import { z } from 'zod';
import { pageQuerySchema, slugSchema } from './common';
import { contentQuerySchema, contentSchema } from './content';
import {
  cropSchema,
  cropStageSchema,
  type CropWaterUse,
  MAX_STAGES_PER_CROP,
  taskTemplateSchema,
} from './crop';
import { irrigationRuleSchema, nutritionRuleSchema, pestRuleSchema, ruleSchema } from './rule';
import { phoneInputSchema, roleSchema, userNameSchema } from './user';

export const slugParamsSchema = z.object({ id: slugSchema });

const searchTextSchema = z.string().trim().toLowerCase().max(80).optional();

export const contentGroupQuerySchema = contentQuerySchema.omit({ lang: true }).extend({
  /** A part of the title in any language. */
  search: searchTextSchema,
});
export type ContentGroupQuery = z.infer<typeof contentGroupQuerySchema>;

/** An item of `GET /admin/content`: one item with a summary of each of its languages. */
export const contentGroupSchema = z.object({
  translationGroupId: slugSchema,
  translations: z.array(
    contentSchema.pick({
      id: true,
      translationGroupId: true,
      kind: true,
      lang: true,
      title: true,
      cropIds: true,
      publishedAt: true,
    }),
  ),
  missingLanguages: z.array(contentSchema.shape.lang),
});
export type ContentGroup = z.infer<typeof contentGroupSchema>;

/** The result of `GET /admin/crops/:id`. */
export const catalogCropSchema = cropSchema.extend({
  templates: z.array(taskTemplateSchema),
  rules: z.array(ruleSchema),
});

/** A generic field crop. */
const DEFAULT_WATER_USE: CropWaterUse = {
  initialDays: 20,
  developmentDays: 30,
  midDays: 40,
  lateDays: 30,
  kcInitial: 0.5,
  kcMid: 1.1,
  kcEnd: 0.6,
  maxRootDepthM: 0.6,
  dryOffDays: 0,
  isPonded: false,
};

const newStageSchema = cropStageSchema
  .partial({ names: true, illustration: true })
  .transform((stage) => ({
    ...stage,
    names: stage.names ?? { en: capitalize(stage.key.replace(/[_-]/g, ' ')) },
    illustration: stage.illustration ?? 'growth',
  }));

/** The body of `POST /admin/crops`. */
export const cropInputSchema = cropSchema.extend({
  stages: z.array(newStageSchema).min(1).max(MAX_STAGES_PER_CROP),
  isTransplanted: z.boolean().default(false),
  hasRepeatedHarvests: z.boolean().default(false),
  waterUse: cropSchema.shape.waterUse.default(DEFAULT_WATER_USE),
});

/** The body of `POST /admin/templates`. */
export const templateInputSchema = taskTemplateSchema.partial({ id: true });
export type TemplateInput = z.infer<typeof templateInputSchema>;

/** The body of `POST /admin/rules`. */
export const ruleInputSchema = z.discriminatedUnion('type', [
  irrigationRuleSchema.partial({ id: true }),
  pestRuleSchema.partial({ id: true }),
  nutritionRuleSchema.partial({ id: true }),
]);
export type RuleInput = z.infer<typeof ruleInputSchema>;

/** The body of `PATCH /admin/crops/:id`. */
export const cropPatchSchema = cropSchema.omit({ id: true }).partial();
export type CropPatch = z.infer<typeof cropPatchSchema>;

export const stageParamsSchema = slugParamsSchema.extend({ key: slugSchema });

/** The body of `PUT /admin/crops/:id/stages/:key`. The later stages shift to stay contiguous. */
export const stageInputSchema = cropStageSchema.pick({ names: true, illustration: true }).extend({
  dayCount: z.int().min(1).max(400),
  /** The stage's position in the calendar, from 0. */
  index: z.int().min(0),
});
export type StageInput = z.infer<typeof stageInputSchema>;

export const userQuerySchema = pageQuerySchema.extend({
  role: roleSchema.optional(),
  /** A part of the name or of the phone number. */
  search: searchTextSchema,
});
export type UserQuery = z.infer<typeof userQuerySchema>;

/** The body of `POST /admin/users`. The role `farmer` demotes. */
export const appointmentSchema = z.object({
  phone: phoneInputSchema,
  name: userNameSchema.optional(),
  role: roleSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;
