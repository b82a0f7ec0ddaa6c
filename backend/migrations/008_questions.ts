import type { Kysely } from 'kysely';
import {
  addForeignKey,
  addSyncColumns,
  createIndex,
  createTable,
  INSTANT,
  notNull,
  SLUG,
  UUID,
} from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'questions')
    .$call(addSyncColumns)
    .addColumn('plot_id', UUID)
    .addColumn('crop_id', SLUG, notNull)
    .addColumn('text', 'varchar(1000)', notNull)
    .addColumn('photo_files', 'json', notNull)
    .addColumn('language', 'varchar(2)', notNull)
    .addColumn('state', 'varchar(16)', notNull)
    .addColumn('expert_id', UUID)
    .addColumn('claimed_at', INSTANT)
    .addColumn('needs_reply', 'boolean', notNull)
    .addColumn('created_at', INSTANT, notNull)
    .addColumn('updated_at', INSTANT, notNull)
    .$call(addForeignKey('plot_id', 'plots', 'set null'))
    .$call(addForeignKey('crop_id', 'crops', 'restrict'))
    .$call(addForeignKey('expert_id', 'users', 'set null'))
    .execute();
  await createIndex(database, 'questions', ['user_id', 'revision']);
  await createIndex(database, 'questions', ['state', 'created_at']);
  await createIndex(database, 'questions', ['state', 'language', 'created_at']);
  await createIndex(database, 'questions', ['expert_id', 'needs_reply', 'updated_at']);
  await createIndex(database, 'questions', ['claimed_at']);

  // `user_id` is the farmer who asked, whoever sent the message.
  await createTable(database, 'messages')
    .$call(addSyncColumns)
    .addColumn('question_id', UUID, notNull)
    .addColumn('sender_id', UUID)
    .addColumn('text', 'varchar(2000)', notNull)
    .addColumn('ts', INSTANT, notNull)
    .$call(addForeignKey('question_id', 'questions'))
    .$call(addForeignKey('sender_id', 'users', 'set null'))
    .execute();
  await createIndex(database, 'messages', ['user_id', 'revision']);
  await createIndex(database, 'messages', ['question_id', 'ts']);
}
