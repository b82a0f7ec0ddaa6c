import type { Content, ContentQuery, Language, Page } from '@ritumitra/domain';
import type { Database, Row } from '../../common/database';
import { fetchPageByTime } from '../../common/pagination';
import { hasTerm, indexRecords } from '../../common/searchIndex';
import { getCropTerm, toContentEntry } from '../../common/searchTerms';

type ContentFilter = Pick<ContentQuery, 'kind' | 'cropId'>;

function toContent({ publishedAt, createdAtMs, ...columns }: Row<'contentItems'>): Content {
  return { ...columns, publishedAt: publishedAt?.toISOString() ?? null };
}

/** An item without crops concerns every crop, so it passes any crop filter. */
export function filterContent(database: Database, { kind, cropId: cropIds = [] }: ContentFilter) {
  let query = database.selectFrom('contentItems');
  if (kind) query = query.where('kind', '=', kind);
  if (cropIds.length === 0) return query;

  const jsonFragments = [[], ...cropIds].map((value) => JSON.stringify(value));
  return query.where((eb) =>
    eb.or(jsonFragments.map((text) => eb(eb.fn('instr', ['cropIds', eb.val(text)]), '>', 0))),
  );
}

/** Returns each published item in `lang`, or else in English, newest first. */
export function listPublishedContent(
  database: Database,
  { lang, cursor, limit, ...filter }: ContentQuery & { lang: Language },
  now: Date,
): Promise<Page<Content>> {
  const published = filterContent(database, filter).where('publishedAt', '<=', now).selectAll();
  const query = database
    .selectFrom(published.as('item'))
    .leftJoin(published.as('translation'), (join) =>
      join
        .onRef('translation.translationGroupId', '=', 'item.translationGroupId')
        .on('translation.lang', '=', lang),
    )
    .selectAll('item')
    .where('item.lang', 'in', [lang, 'en'])
    .where((eb) => eb('item.lang', '=', lang).or('translation.id', 'is', null));

  return fetchPageByTime(
    query,
    { tableName: 'item', timeColumn: 'publishedAt', direction: 'desc' },
    { cursor, limit },
    toContent,
  );
}

/** Includes drafts and scheduled items. */
export async function findTranslations(database: Database, groupIds: string[]): Promise<Content[]> {
  if (groupIds.length === 0) return [];
  const rows = await database
    .selectFrom('contentItems')
    .selectAll()
    .where('translationGroupId', 'in', groupIds)
    .orderBy('translationGroupId')
    .orderBy('lang')
    .execute();
  return rows.map(toContent);
}

export async function findContent(database: Database, id: string): Promise<Content | undefined> {
  const row = await database
    .selectFrom('contentItems')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toContent(row);
}

/** Returns the items that name `cropId`. */
export async function findCropContent(database: Database, cropId: string): Promise<Content[]> {
  const rows = await database
    .selectFrom('contentItems')
    .selectAll()
    .where(hasTerm('contentItems', getCropTerm(cropId)))
    .execute();
  return rows.map(toContent);
}

function toContentRow({ cropIds, publishedAt, ...fields }: Content) {
  return {
    ...fields,
    cropIds: JSON.stringify(cropIds),
    publishedAt: publishedAt === null ? null : new Date(publishedAt),
  };
}

export async function insertContent(
  transaction: Database,
  content: Content,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('contentItems')
    .values({ ...toContentRow(content), createdAtMs: now.getTime() })
    .execute();
  await indexRecords(transaction, 'contentItems', [toContentEntry(content)]);
}

export async function updateContent(transaction: Database, content: Content): Promise<void> {
  await transaction
    .updateTable('contentItems')
    .set(toContentRow(content))
    .where('id', '=', content.id)
    .execute();
  await indexRecords(transaction, 'contentItems', [toContentEntry(content)]);
}

export async function deleteContent(database: Database, id: string): Promise<void> {
  await database.deleteFrom('contentItems').where('id', '=', id).execute();
}
