import type { Page } from '@ritumitra/domain';
import { ApiError } from './apiError';

const CURSOR_PATTERN = /^(\d{1,14})_([\da-f-]*)$/;

/** Returns the cursor of a list that is ordered by an integer and then by a UUID. */
export function formatKeysetCursor(position: number, id = ''): string {
  return `${position}_${id}`;
}

/** Returns null for an absent or empty `cursor`. */
export function parseKeysetCursor(
  cursor: string | undefined,
): { position: number; id: string } | null {
  if (!cursor) return null;
  const [, position, id = ''] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (position === undefined) {
    throw new ApiError('validation_failed', 'cursor: expected a cursor that this route returned');
  }
  return { position: Number(position), id };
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
