import type { ColumnType } from 'kysely';

/** A JSON column: read as `Value`, written as the result of `JSON.stringify`. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;

/** The columns of every table that `GET /sync` reads. */
export interface SyncColumns {
  id: string;
  userId: string;
  revision: number;
}
