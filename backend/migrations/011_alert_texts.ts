import type { Kysely } from 'kysely';
import { createTable, notNull, primaryKey } from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'alert_texts')
    .addColumn('id', 'varchar(22)', primaryKey)
    .addColumn('translations', 'json', notNull)
    .execute();
}
