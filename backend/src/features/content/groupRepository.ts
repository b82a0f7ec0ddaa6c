import { type ContentGroup, type ContentGroupQuery, LANGUAGES, type Page } from '@ritumitra/domain';
import difference from 'lodash/difference.js';
import type { Database } from '../../common/database';
import { formatKeysetCursor, parseKeysetCursor } from '../../common/keysetCursor';
import { buildPage } from '../../common/pagination';
import { buildCandidateFilter } from '../../common/searchIndex';
import { filterContent, findTranslations } from './repository';

/** Returns the translation groups that hold a matching item, newest first, drafts included. */
export async function listContentGroups(
  database: Database,
  query: ContentGroupQuery,
): Promise<Page<ContentGroup>> {
  const rows = await findGroupRows(database, query);
  const items = await findTranslations(
    database,
    rows.map((row) => row.translationGroupId),
  );

  function toGroup({ translationGroupId }: { translationGroupId: string }): ContentGroup {
    const translations = items.filter((item) => item.translationGroupId === translationGroupId);
    const languages = translations.map(({ lang }) => lang);
    return { translationGroupId, translations, missingLanguages: difference(LANGUAGES, languages) };
  }

  return buildPage(rows, query.limit, toGroup, (row) =>
    formatKeysetCursor(row.createdAtMs, row.id),
  );
}

/** Returns the oldest matching item of each group. Unlike `group by`, this stops after a page. */
async function findGroupRows(
  database: Database,
  { search, cursor, limit, ...filter }: ContentGroupQuery,
) {
  let matches = filterContent(database, filter);
  if (search) {
    matches = matches
      .where(await buildCandidateFilter(database, 'contentItems', search))
      .where((eb) => eb(eb.fn('instr', [eb.fn('lower', ['title']), eb.val(search)]), '>', 0));
  }
  const items = matches.select(['id', 'translationGroupId', 'createdAtMs']);
  let query = database
    .selectFrom(items.as('item'))
    .leftJoin(items.as('older'), (join) =>
      join
        .onRef('older.translationGroupId', '=', 'item.translationGroupId')
        .on((eb) =>
          eb(
            eb.refTuple('older.createdAtMs', 'older.id'),
            '<',
            eb.refTuple('item.createdAtMs', 'item.id'),
          ),
        ),
    )
    .selectAll('item')
    .where('older.id', 'is', null);

  const lastGroup = parseKeysetCursor(cursor);
  if (lastGroup) {
    const { position, id } = lastGroup;
    query = query
      .where('item.createdAtMs', '<=', position)
      .where((eb) => eb('item.createdAtMs', '<', position).or('item.id', '<', id));
  }
  return query
    .orderBy('item.createdAtMs', 'desc')
    .orderBy('item.id', 'desc')
    .limit(limit + 1)
    .execute();
}
