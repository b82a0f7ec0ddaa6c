import { type Kysely, sql } from 'kysely';
import { createIndex, createTable, INSTANT, notNull, primaryKey, UUID } from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'forecast_cells')
    .addColumn('id', 'integer', primaryKey)
    .addColumn('version', UUID, notNull)
    .addColumn('fetched_at', INSTANT, notNull)
    .addColumn('covered_until', INSTANT, notNull)
    .addColumn('attribution', 'varchar(200)', notNull)
    .addColumn('hourly', sql`mediumtext`, notNull)
    .addColumn('days', sql`mediumtext`, notNull)
    .execute();
  await createIndex(database, 'forecast_cells', ['fetched_at', 'covered_until']);
  await createIndex(database, 'farms', ['lat', 'lon']);
}
