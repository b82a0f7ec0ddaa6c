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
  await createTable(database, 'questions')
    .$call(addSyncColumns)
    .addColumn('plot_id', UUID)
    .$call(addForeignKey('plot_id', 'plots', 'set null'))
    .execute();
  await createIndex(database, 'questions', ['user_id', 'revision']);

  await createTable(database, 'messages')
    .$call(addSyncColumns)
    .addColumn('question_id', UUID, notNull)
    .$call(addForeignKey('question_id', 'questions'))
    .execute();
  await createIndex(database, 'messages', ['user_id', 'revision']);
}
