import { z } from 'zod';
import { languageSchema, slugSchema, timestampSchema, uuidSchema } from './common';

export const contentKindSchema = z.enum(['video', 'article', 'guidance']);
export type ContentKind = z.infer<typeof contentKindSchema>;

export const contentSchema = z.object({
  id: uuidSchema,
  kind: contentKindSchema,
  /** Items that share this key are one item in several languages. */
  translationGroupId: slugSchema,
  /** Empty for an item that concerns every crop. */
  cropIds: z.array(slugSchema),
  lang: languageSchema,
  title: z.string(),
  /** Plain text; an empty line separates paragraphs. */
  body: z.string().nullable(),
  url: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** Null for a draft. */
  publishedAt: timestampSchema.nullable(),
});
export type Content = z.infer<typeof contentSchema>;

/** An item of `GET /content`. `isFallback` marks English standing in for the requested language. */
export const publishedContentSchema = contentSchema.extend({ isFallback: z.boolean() });
export type PublishedContent = z.infer<typeof publishedContentSchema>;
