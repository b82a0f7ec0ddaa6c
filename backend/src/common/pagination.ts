import type { Page, PageQuery } from '@ritumitra/domain';
import { type SelectQueryBuilder, sql } from 'kysely';

/** Returns one page of `query` in ascending order of `idColumn`, whose value is the cursor. */
export async function fetchPageById<
  Schema,
  TableName extends keyof Schema,
  RowType extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Schema, TableName, RowType>,
  idColumn: `${TableName & string}.id`,
  { cursor = '', limit }: PageQuery,
  toItem: (row: RowType) => Item,
): Promise<Page<Item>> {
  const rows = await query
    .where(sql.ref(idColumn), '>', cursor)
    .orderBy(sql.ref(idColumn))
    .limit(limit + 1)
    .execute();
  const pageRows = rows.slice(0, limit);
  const lastRow = rows.length > limit ? pageRows.at(-1) : undefined;
  return { items: pageRows.map(toItem), nextCursor: lastRow?.id ?? null };
}
