import { z } from 'zod';
import { languageSchema, revisionSchema, slugSchema, timestampSchema, uuidSchema } from './common';

export const MAX_OPEN_QUESTIONS = 5;
export const MAX_PHOTOS_PER_QUESTION = 3;

export const questionStateSchema = z.enum(['open', 'claimed', 'answered', 'closed']);
export type QuestionState = z.infer<typeof questionStateSchema>;

/** The body of `POST /questions`. */
export const questionInputSchema = z.object({
  id: uuidSchema,
  cropId: slugSchema,
  plotId: uuidSchema.nullable().default(null),
  text: z.string().trim().min(10).max(1000),
});
export type QuestionInput = z.infer<typeof questionInputSchema>;

export const questionSchema = questionInputSchema.extend({
  userId: uuidSchema,
  /** API paths, `/questions/:id/photos/:photoId`, that need the bearer token. */
  photos: z.array(z.string()),
  /** The farmer's language when they asked. */
  language: languageSchema,
  state: questionStateSchema,
  expertId: uuidSchema.nullable(),
  /** Set only while the state is `claimed`. */
  claimedAt: timestampSchema.nullable(),
  /** True while the farmer's latest text or photo has no reply. */
  needsReply: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Question = z.infer<typeof questionSchema>;

/** The body of `POST /questions/:id/messages`. */
export const messageInputSchema = z.object({
  id: uuidSchema,
  text: z.string().trim().min(1).max(2000),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const questionMessageSchema = messageInputSchema.extend({
  questionId: uuidSchema,
  /** Null, like `senderName`, after the sender deleted their account. */
  senderId: uuidSchema.nullable(),
  senderName: z.string().nullable(),
  ts: timestampSchema,
  revision: revisionSchema,
});
export type QuestionMessage = z.infer<typeof questionMessageSchema>;

/** The result of `GET /questions/:id`. Messages are oldest first. */
export const questionThreadSchema = questionSchema.extend({
  messages: z.array(questionMessageSchema),
});
export type QuestionThread = z.infer<typeof questionThreadSchema>;
