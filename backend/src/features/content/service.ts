import {
  type Content,
  type ContentInput,
  type ContentQuery,
  getPublicationState,
  type Language,
  type Page,
  type PublishedContent,
} from '@ritumitra/domain';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { type Database, runTransaction } from '../../common/database';
import { getCrop, loadCatalog, requireCrop } from '../catalog';
import {
  deleteContent,
  findContent,
  findCropContent,
  findTranslations,
  insertContent,
  listPublishedContent,
  updateContent,
} from './repository';

export async function listContent(
  { database, clock }: ServerContext,
  query: ContentQuery & { lang: Language },
): Promise<Page<PublishedContent>> {
  const { items, nextCursor } = await listPublishedContent(database, query, clock.now());
  return {
    items: items.map((item) => ({ ...item, isFallback: item.lang !== query.lang })),
    nextCursor,
  };
}

/** Returns every published language of the guidance that the crop's templates name. */
export async function listCropGuidance(
  { database, clock }: ServerContext,
  cropId: string,
): Promise<Page<Content>> {
  const { templates } = await getCrop(database, cropId);
  const guidanceIds = compact(templates.map(({ guidanceId }) => guidanceId));
  const items = await findTranslations(database, guidanceIds);
  return {
    items: items.filter((item) => getPublicationState(item, clock.now()) === 'published'),
    nextCursor: null,
  };
}

/** Creates or replaces the item `id`. */
export function saveContent(
  { database, clock }: ServerContext,
  id: string,
  { publishedAt, ...input }: ContentInput,
): Promise<Content> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    const previous = await findContent(transaction, id);
    const content: Content = {
      ...input,
      id,
      translationGroupId: input.translationGroupId ?? previous?.translationGroupId ?? id,
      cropIds: uniq(input.cropIds),
      publishedAt: publishedAt && new Date(publishedAt === 'now' ? now : publishedAt).toISOString(),
    };
    for (const cropId of content.cropIds) await requireCrop(transaction, cropId);
    await assertGroupAcceptsItem(transaction, content);

    if (previous) await updateContent(transaction, content);
    else await insertContent(transaction, content, now);
    return content;
  });
}

/** Refuses to delete the last language of guidance that a template names. */
export async function removeContent({ database }: ServerContext, id: string): Promise<void> {
  const groupId = (await findContent(database, id))?.translationGroupId;
  if (groupId === undefined) return;

  const crops = [...(await loadCatalog(database)).cropsById.values()];
  const template = crops
    .flatMap((crop) => crop.templates)
    .find(({ guidanceId }) => guidanceId === groupId);
  if (template && (await findTranslations(database, [groupId])).length === 1) {
    throw new ApiError(
      'record_in_use',
      `content/${id} is the guidance of the template "${template.id}"`,
    );
  }
  await deleteContent(database, id);
}

/** Removes `cropId` from every item. One that is left without a crop becomes a draft. */
export async function detachCropContent(transaction: Database, cropId: string): Promise<void> {
  for (const content of await findCropContent(transaction, cropId)) {
    const cropIds = content.cropIds.filter((id) => id !== cropId);
    const publishedAt = cropIds.length > 0 ? content.publishedAt : null;
    await updateContent(transaction, { ...content, cropIds, publishedAt });
  }
}

async function assertGroupAcceptsItem(
  transaction: Database,
  { id, kind, lang, translationGroupId }: Content,
): Promise<void> {
  const items = await findTranslations(transaction, [translationGroupId]);
  const otherItems = items.filter((item) => item.id !== id);
  if (otherItems.some((item) => item.kind !== kind)) {
    throw new ApiError(
      'validation_failed',
      `kind: the group "${translationGroupId}" holds items of another kind`,
    );
  }
  if (otherItems.some((item) => item.lang === lang)) {
    throw new ApiError(
      'already_exists',
      `lang: the group "${translationGroupId}" already has an item in "${lang}"`,
    );
  }
}
