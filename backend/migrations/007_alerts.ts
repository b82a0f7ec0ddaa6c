import type { Kysely } from 'kysely';
import {
  addForeignKey,
  addSyncColumns,
  createIndex,
  createTable,
  INSTANT,
  notNull,
  primaryKey,
  UUID,
} from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'alerts')
    .$call(addSyncColumns)
    .addColumn('plot_id', UUID, notNull)
    .addColumn('type', 'varchar(16)', notNull)
    .addColumn('date', 'date', notNull)
    .addColumn('severity', 'varchar(16)', notNull)
    .addColumn('data_source', 'varchar(16)', notNull)
    .addColumn('calculation_inputs', 'json', notNull)
    .addColumn('causes', 'json', notNull)
    .addColumn('fingerprint', 'text', notNull)
    .addColumn('quantity', 'double precision')
    .addColumn('unit', 'varchar(8)')
    .addColumn('state', 'varchar(16)', notNull)
    .addColumn('created_at', INSTANT, notNull)
    .addColumn('resolved_at', INSTANT)
    .addColumn('last_notified_date', 'date')
    .addUniqueConstraint('alerts_daily_key', ['plot_id', 'type', 'date'])
    .$call(addForeignKey('plot_id', 'plots'))
    .execute();
  await createIndex(database, 'alerts', ['user_id', 'revision']);
  await createIndex(database, 'alerts', ['user_id', 'created_at']);
  await createIndex(database, 'alerts', ['plot_id', 'type', 'resolved_at']);

  await createTable(database, 'notifications')
    .addColumn('id', UUID, primaryKey)
    .addColumn('user_id', UUID, notNull)
    .addColumn('target_kind', 'varchar(16)', notNull)
    .addColumn('target_id', UUID, notNull)
    .addColumn('title', 'text', notNull)
    .addColumn('body', 'text', notNull)
    .addColumn('deliver_at', INSTANT, notNull)
    .addColumn('sent_at', INSTANT)
    .addColumn('sent_revision', 'integer')
    .$call(addForeignKey('user_id', 'users'))
    .execute();
  await createIndex(database, 'notifications', ['user_id', 'sent_revision']);
  await createIndex(database, 'notifications', ['sent_at', 'deliver_at']);
}
