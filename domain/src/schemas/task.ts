import { z } from 'zod';
import { isoDateSchema, revisionSchema, slugSchema, timestampSchema, uuidSchema } from './common';

/** The body of `PUT /tasks/:id`. On a template task only `done` is applied. */
export const taskInputSchema = z.object({
  plotId: uuidSchema,
  /** Defaults to the crop's stage on `dueDate`. */
  stageKey: z.string().max(80).nullish(),
  title: z.string().trim().min(1).max(120),
  dueDate: isoDateSchema,
  done: z.boolean().default(false),
  updatedAt: timestampSchema.optional(),
});
export type TaskInput = z.infer<typeof taskInputSchema>;

export const calendarTaskSchema = taskInputSchema.extend({
  id: uuidSchema,
  stageKey: z.string(),
  source: z.enum(['template', 'user']),
  /** Null for a user's own task. The app shows the template's title in the current language. */
  templateId: slugSchema.nullable(),
  /** The `translationGroupId` of the task's guidance content. */
  guidanceId: slugSchema.nullable(),
  /** True when a change of crop or template replaced the task; such a task is hidden. */
  isSuperseded: z.boolean(),
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type CalendarTask = z.infer<typeof calendarTaskSchema>;
