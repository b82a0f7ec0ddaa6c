import type { Kysely } from 'kysely';
import { createTable, INSTANT, notNull, primaryKey, SLUG } from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'config_values')
    .addColumn('name', SLUG, primaryKey)
    .addColumn('value', 'varchar(255)')
    .execute();

  await createTable(database, 'jobs')
    .addColumn('name', SLUG, primaryKey)
    .addColumn('due_at', INSTANT, notNull)
    .addColumn('lease_expires_at', INSTANT, notNull)
    .execute();
}
