import { type Kysely, sql } from 'kysely';
import {
  addForeignKey,
  createIndex,
  createTable,
  INSTANT,
  notNull,
  primaryKey,
  SLUG,
  UUID,
} from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'crops')
    .addColumn('id', SLUG, primaryKey)
    .addColumn('sort_order', 'integer', notNull)
    .addColumn('definition', 'json', notNull)
    .execute();

  for (const tableName of ['templates', 'rules']) {
    await createTable(database, tableName)
      .addColumn('id', SLUG, primaryKey)
      .addColumn('crop_id', SLUG, notNull)
      .addColumn('definition', 'json', notNull)
      .$call(addForeignKey('crop_id', 'crops'))
      .execute();
  }

  await createTable(database, 'content_items')
    .addColumn('id', UUID, primaryKey)
    .addColumn('kind', 'varchar(16)', notNull)
    .addColumn('translation_group_id', SLUG, notNull)
    .addColumn('lang', 'varchar(2)', notNull)
    .addColumn('crop_ids', 'json', notNull)
    .addColumn('title', 'varchar(200)', notNull)
    .addColumn('body', sql`mediumtext`)
    .addColumn('url', 'varchar(2000)')
    .addColumn('thumbnail_url', 'varchar(2000)')
    .addColumn('published_at', INSTANT)
    .addColumn('created_at_ms', 'bigint', notNull)
    .addUniqueConstraint('content_items_translation', ['translation_group_id', 'lang'])
    .execute();
  await createIndex(database, 'content_items', ['kind', 'published_at']);
  await createIndex(database, 'content_items', ['published_at']);
  await createIndex(database, 'content_items', ['kind', 'created_at_ms']);
  await createIndex(database, 'content_items', ['created_at_ms']);

  await createTable(database, 'calendar_updates')
    .addColumn('crop_id', SLUG, primaryKey)
    .addColumn('after_plot_id', UUID, notNull)
    .$call(addForeignKey('crop_id', 'crops'))
    .execute();
}
