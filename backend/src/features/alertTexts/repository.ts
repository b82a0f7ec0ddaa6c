import type { LocalizedText } from '@ritumitra/domain';
import difference from 'lodash/difference.js';
import { assignInsertedValues, type Database, type Row } from '../../common/database';

/** Reads first, because an upsert would lock rows that every transaction of alerts shares. */
export async function insertMissingTexts(
  transaction: Database,
  textsById: Map<string, LocalizedText>,
): Promise<void> {
  if (textsById.size === 0) return;
  const ids = [...textsById.keys()].sort();
  const storedRows = await transaction
    .selectFrom('alertTexts')
    .select('id')
    .where('id', 'in', ids)
    .execute();
  const missingIds = difference(
    ids,
    storedRows.map(({ id }) => id),
  );
  if (missingIds.length === 0) return;
  await transaction
    .insertInto('alertTexts')
    .values(missingIds.map((id) => ({ id, translations: JSON.stringify(textsById.get(id)) })))
    .onDuplicateKeyUpdate(assignInsertedValues(['id']))
    .execute();
}

export async function findTexts(database: Database, ids: string[]): Promise<Row<'alertTexts'>[]> {
  if (ids.length === 0) return [];
  return database.selectFrom('alertTexts').selectAll().where('id', 'in', ids).execute();
}
