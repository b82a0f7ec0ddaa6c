import type { Kysely } from 'kysely';

/** A notification is worded from its target whenever it is read. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await database.schema.alterTable('notifications').dropColumn('title').execute();
}
