import { z } from 'zod';
import { timestampSchema, uuidSchema } from './common';

/** What `PushSender.send` delivers, `GET /notifications` lists and `PushChannel` shows. */
export const pushPayloadSchema = z.object({
  id: uuidSchema,
  title: z.string(),
  body: z.string(),
  /** The record that a tap opens. */
  target: z.object({ kind: z.enum(['alert', 'question']), id: uuidSchema }),
  sentAt: timestampSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/**
 * The result of `GET /notifications?cursor=`, oldest first. `nextCursor` is null on the last page;
 * `cursor` is the position to poll from next time.
 */
export const notificationPageSchema = z.object({
  items: z.array(pushPayloadSchema),
  nextCursor: z.string().nullable(),
  cursor: z.string(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
