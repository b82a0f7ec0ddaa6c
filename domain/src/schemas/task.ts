import { z } from 'zod';
import {
  isoDateSchema,
  revisionSchema,
  slugSchema,
  timestampInputSchema,
  timestampSchema,
  uuidSchema,
} from './common';

/** The fields of a task that its user sets. */
export const taskInputSchema = z.object({
  plotId: uuidSchema,
  /** Defaults to the crop's stage on `dueDate`. */
  stageKey: z.string().max(80).nullish(),
  title: z.string().trim().min(1).max(120),
  dueDate: isoDateSchema,
  done: z.boolean().default(false),
  updatedAt: timestampInputSchema.optional(),
});

/** The body of `PUT /tasks/:id`. A template task needs, and applies, only `done`. */
export const taskBodySchema = taskInputSchema.partial({ plotId: true, title: true, dueDate: true });
export type TaskBody = z.infer<typeof taskBodySchema>;

export const calendarTaskSchema = taskInputSchema.extend({
  id: uuidSchema,
  stageKey: z.string(),
  /** A template task can fall after the last date that a request accepts. */
  dueDate: z.iso.date(),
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
