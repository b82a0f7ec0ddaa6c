import type { Page, PageQuery } from '@ritumitra/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { formatKeysetCursor, parseKeysetCursor } from './keysetCursor';

interface TimeOrder<TableName, TimeColumn> {
  tableName: TableName;
  timeColumn: TimeColumn;
  direction: 'asc' | 'desc';
}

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
  return buildPage(rows, limit, toItem, (row) => row.id);
}

/** Returns one page of `query` in order of `timeColumn` and then of `id`. */
export async function fetchPageByTime<
  Schema,
  TableName extends keyof Schema,
  RowType extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Schema, TableName, RowType>,
  {
    tableName,
    timeColumn,
    direction,
  }: NoInfer<TimeOrder<TableName & string, keyof RowType & string>>,
  { cursor, limit }: PageQuery,
  toItem: (row: RowType) => Item,
): Promise<Page<Item>> {
  const timeRef = sql.ref(`${tableName}.${timeColumn}`);
  const idRef = sql.ref(`${tableName}.id`);
  let pageQuery = query.orderBy(timeRef, direction).orderBy(idRef, direction);

  const after = parseKeysetCursor(cursor);
  if (after) {
    const time = new Date(after.position);
    const operator = direction === 'asc' ? '>' : '<';
    pageQuery = pageQuery
      .where(timeRef, `${operator}=`, time)
      .where((eb) => eb(timeRef, operator, time).or(idRef, operator, after.id));
  }

  const rows = await pageQuery.limit(limit + 1).execute();
  return buildPage(rows, limit, toItem, (row) =>
    formatKeysetCursor(Number(row[timeColumn]), row.id),
  );
}

/** Returns the page of a query that asked for `limit + 1` rows. */
export function buildPage<RowType, Item>(
  rows: RowType[],
  limit: number,
  toItem: (row: RowType) => Item,
  toCursor: (row: RowType) => string,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow === undefined ? null : toCursor(lastRow),
  };
}
