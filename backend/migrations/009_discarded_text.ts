import type { Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .alterTable('discarded_values')
    .addColumn('value_text', 'varchar(40)')
    .execute();
}
