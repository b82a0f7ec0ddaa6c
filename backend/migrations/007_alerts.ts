import type { Kysely } from 'kysely';
import {
  addForeignKey,
  addSyncColumns,
  createIndex,
  createTable,
  notNull,
  UUID,
} from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'alerts')
    .$call(addSyncColumns)
    .addColumn('plot_id', UUID, notNull)
    .$call(addForeignKey('plot_id', 'plots'))
    .execute();
  await createIndex(database, 'alerts', ['user_id', 'revision']);
}
