import type { Kysely } from 'kysely';
import {
  addForeignKey,
  createIndex,
  createTable,
  INSTANT,
  notNull,
  primaryKey,
  SHA256_HEX,
  UUID,
} from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'users')
    .addColumn('id', UUID, primaryKey)
    .addColumn('phone', 'varchar(16)', (column) => column.notNull().unique())
    .addColumn('name', 'varchar(80)')
    .addColumn('district', 'varchar(80)')
    .addColumn('language', 'varchar(2)', notNull)
    .addColumn('role', 'varchar(16)', notNull)
    .addColumn('alert_toggles', 'json', notNull)
    .addColumn('created_at', INSTANT, notNull)
    .addColumn('revision', 'integer', notNull)
    .addColumn('latest_revision', 'integer', notNull)
    .execute();
  await createIndex(database, 'users', ['role']);

  await createTable(database, 'sessions')
    .addColumn('token_hash', SHA256_HEX, primaryKey)
    .addColumn('user_id', UUID, notNull)
    .addColumn('last_used_at', INSTANT, notNull)
    .$call(addForeignKey('user_id', 'users'))
    .execute();
  await createIndex(database, 'sessions', ['last_used_at']);

  await createTable(database, 'sign_in_codes')
    .addColumn('phone', 'varchar(16)', primaryKey)
    .addColumn('code_hash', SHA256_HEX)
    .addColumn('language', 'varchar(2)', notNull)
    .addColumn('attempt_count', 'integer', notNull)
    .addColumn('expires_at', INSTANT, notNull)
    .addColumn('request_times_ms', 'json', notNull)
    .execute();

  await createTable(database, 'tombstones')
    .addColumn('id', UUID, notNull)
    .addColumn('entity', 'varchar(16)', notNull)
    .addColumn('user_id', UUID, notNull)
    .addColumn('revision', 'integer', notNull)
    .addPrimaryKeyConstraint('tombstones_pk', ['id', 'entity'])
    .$call(addForeignKey('user_id', 'users'))
    .execute();
  await createIndex(database, 'tombstones', ['user_id', 'revision']);
}
