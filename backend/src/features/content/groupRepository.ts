import { type ContentGroup, type ContentGroupQuery, LANGUAGES, type Page } from '@ritumitra/domain';
import difference from 'lodash/difference.js';
import type { Database } from '../../common/database';
import { buildPage, formatKeysetCursor, parseKeysetCursor } from '../../common/keysetCursor';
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
    formatKeysetCursor(row.firstCreatedAtMs, row.firstId),
  );
}

function findGroupRows(
  database: Database,
  { search, cursor, limit, ...filter }: ContentGroupQuery,
) {
  let matches = filterContent(database, filter);
  if (search) {
    matches = matches.where((eb) =>
      eb(eb.fn('instr', [eb.fn('lower', ['title']), eb.val(search)]), '>', 0),
    );
  }
  const groups = matches
    .select((eb) => [
      'translationGroupId',
      eb.fn.min('createdAtMs').as('firstCreatedAtMs'),
      eb.fn.min('id').as('firstId'),
    ])
    .groupBy('translationGroupId');

  let query = database.selectFrom(groups.as('contentGroup')).selectAll();
  const lastGroup = parseKeysetCursor(cursor);
  if (lastGroup) {
    query = query.where((eb) =>
      eb(
        eb.refTuple('firstCreatedAtMs', 'firstId'),
        '<',
        eb.tuple(lastGroup.position, lastGroup.id),
      ),
    );
  }
  return query
    .orderBy('firstCreatedAtMs', 'desc')
    .orderBy('firstId', 'desc')
    .limit(limit + 1)
    .execute();
}
