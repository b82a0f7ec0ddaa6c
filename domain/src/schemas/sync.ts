import { z } from 'zod';
import { activitySchema } from './activity';
import { alertSchema } from './alert';
import { revisionSchema, timestampSchema, uuidSchema } from './common';
import { farmSchema } from './farm';
import { plotSchema } from './plot';
import { questionMessageSchema, questionSchema } from './question';
import { calendarTaskSchema } from './task';
import { userSchema } from './user';

/** Parents come before their children. */
export const SYNCED_ENTITIES = [
  'farms',
  'plots',
  'tasks',
  'activities',
  'alerts',
  'questions',
  'messages',
] as const;
export type SyncedEntity = (typeof SYNCED_ENTITIES)[number];

export const tombstoneSchema = z.object({
  entity: z.enum(SYNCED_ENTITIES),
  id: uuidSchema,
  revision: revisionSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** The result of `GET /sync?cursor=`: what changed after the cursor. */
export const syncPageSchema = z.object({
  /** Null when the profile did not change. */
  profile: userSchema.nullable(),
  farms: z.array(farmSchema),
  plots: z.array(plotSchema),
  tasks: z.array(calendarTaskSchema),
  activities: z.array(activitySchema),
  alerts: z.array(alertSchema),
  questions: z.array(questionSchema),
  messages: z.array(questionMessageSchema),
  tombstones: z.array(tombstoneSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The app corrects its clock by this value. */
  serverTime: timestampSchema,
});
export type SyncPage = z.infer<typeof syncPageSchema>;
