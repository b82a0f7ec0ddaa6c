import { z } from 'zod';
import { pageQuerySchema, slugSchema } from './common';
import { contentQuerySchema, contentSchema } from './content';
import { cropSchema, cropStageSchema, taskTemplateSchema } from './crop';
import { ruleSchema } from './rule';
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
