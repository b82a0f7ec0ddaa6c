import { SYNCED_ENTITIES } from '@ritumitra/domain';
import { z } from 'zod';

/** The tables that a pull reads, in the order that changes of one revision are sent. */
export const CHANGE_TABLES = [...SYNCED_ENTITIES, 'tombstones'] as const;

/** The sort key of a change. One revision can span pages, so the revision alone is no cursor. */
export interface ChangeKey {
  revision: number;
  /** Index into `CHANGE_TABLES`. */
  tableIndex: number;
  id: string;
}

/** `<revision>` after a complete revision, `<revision>:<tableIndex>:<id>` inside one, or empty. */
export const cursorSchema = z
  .string()
  .regex(/^(\d{1,9}(:\d:[0-9a-f-]{36})?)?$/, 'expected a cursor returned by GET /sync');

export function parseCursor(cursor = ''): ChangeKey {
  const [revision, tableIndex = CHANGE_TABLES.length, id = ''] = cursor.split(':');
  return { revision: Number(revision), tableIndex: Number(tableIndex), id };
}

export function formatCursor({ revision, tableIndex, id }: ChangeKey): string {
  return `${revision}:${tableIndex}:${id}`;
}
