import { z } from 'zod';
import {
  languageSchema,
  pageQuerySchema,
  slugSchema,
  timestampInputSchema,
  timestampSchema,
  uuidSchema,
} from './common';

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

/** An item of `GET /content`. `isFallback` marks English returned for another requested language. */
export const publishedContentSchema = contentSchema.extend({ isFallback: z.boolean() });
export type PublishedContent = z.infer<typeof publishedContentSchema>;

const MAX_CROP_IDS = 100;

const cropIdListSchema = z
  .string()
  .transform((text) =>
    text
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .pipe(z.array(slugSchema).max(MAX_CROP_IDS));

export const contentQuerySchema = pageQuerySchema.extend({
  kind: contentKindSchema.optional(),
  cropId: cropIdListSchema.optional().describe('One crop id, or several separated by commas.'),
  lang: languageSchema.optional().describe("Defaults to the user's language."),
});
export type ContentQuery = z.infer<typeof contentQuerySchema>;

export const webUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http or https URL' })
  .max(2000);

const publicationTimeSchema = timestampInputSchema.regex(
  /^20/,
  'expected a year from 2000 to 2099',
);

/** The fields of a content item that an admin writes. */
export const contentFieldsSchema = z.object({
  kind: contentKindSchema,
  /** Defaults to a new group. */
  translationGroupId: slugSchema.optional(),
  cropIds: z.array(slugSchema).max(MAX_CROP_IDS).default([]),
  lang: languageSchema,
  title: z.string().trim().min(1).max(200),
  body: z.string().trim().max(20_000).nullable().default(null),
  url: webUrlSchema.nullable().default(null),
  thumbnailUrl: webUrlSchema.nullable().default(null),
  /** Null for a draft. `now` takes the server's time, and a later time schedules the item. */
  publishedAt: z
    .union([publicationTimeSchema, z.literal('now')])
    .nullable()
    .default(null),
});

/** Returns the field that an item of this kind needs and lacks. An article may be a link alone. */
export function findMissingContentField({
  kind,
  body,
  url,
}: Pick<Content, 'kind' | 'body' | 'url'>): 'body' | 'url' | null {
  if (kind === 'video') return url ? null : 'url';
  return body || (kind === 'article' && url) ? null : 'body';
}

/** The body of `POST /admin/content` and `PUT /admin/content/:id`. */
export const contentInputSchema = contentFieldsSchema.superRefine((content, context) => {
  const field = findMissingContentField(content);
  if (field === null) return;
  context.addIssue({ code: 'custom', path: [field], message: `required for kind ${content.kind}` });
});
export type ContentInput = z.infer<typeof contentInputSchema>;

export type PublicationState = 'draft' | 'scheduled' | 'published';

export function getPublicationState(
  { publishedAt }: Pick<Content, 'publishedAt'>,
  now: Date,
): PublicationState {
  if (publishedAt === null) return 'draft';
  return new Date(publishedAt) > now ? 'scheduled' : 'published';
}
