import {
  type Content,
  contentFieldsSchema,
  findMissingContentField,
  webUrlSchema,
} from '@ritumitra/domain';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { createUuid } from '../../../services/createUuid';

const linkInputSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || webUrlSchema.safeParse(text).success, {
    error: () => i18n.t('admin.content.invalidLink'),
  })
  .transform((text) => text || null);

export const contentFormSchema = contentFieldsSchema
  .pick({ kind: true, lang: true, title: true })
  .extend({
    cropIds: contentFieldsSchema.shape.cropIds.unwrap(),
    body: contentFieldsSchema.shape.body
      .unwrap()
      .unwrap()
      .transform((text) => text || null),
    url: linkInputSchema,
    thumbnailUrl: linkInputSchema,
    isPublished: z.boolean(),
  })
  .superRefine((content, context) => {
    const field = findMissingContentField(content);
    if (field)
      context.addIssue({ code: 'custom', path: [field], message: i18n.t('validation.required') });
  });

export type ContentFormValues = z.input<typeof contentFormSchema>;
export type ContentFormOutput = z.output<typeof contentFormSchema>;

export function toContentFormValues(content: Content): ContentFormValues {
  const { kind, lang, title, cropIds } = content;
  return {
    kind,
    lang,
    title,
    cropIds,
    body: content.body ?? '',
    url: content.url ?? '',
    thumbnailUrl: content.thumbnailUrl ?? '',
    isPublished: content.publishedAt !== null,
  };
}

/** Returns a blank item. With `source` it is a translation, and shares that item's crops and picture. */
export function buildContentDraft(
  fields: Pick<Content, 'kind' | 'lang'>,
  source?: Content,
): Content {
  return {
    ...fields,
    id: createUuid(),
    translationGroupId: source?.translationGroupId ?? createUuid(),
    cropIds: source?.cropIds ?? [],
    thumbnailUrl: source?.thumbnailUrl ?? null,
    title: '',
    body: null,
    url: null,
    publishedAt: null,
  };
}

/** Returns unfinished `values` as they can be shown: an invalid link is left out. */
export function toPreviewContent({ url, thumbnailUrl, ...values }: ContentFormValues) {
  const parseLink = (text: string) => webUrlSchema.safeParse(text).data ?? null;
  return { ...values, url: parseLink(url), thumbnailUrl: parseLink(thumbnailUrl) };
}
