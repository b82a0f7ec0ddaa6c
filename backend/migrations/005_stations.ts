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
  await createTable(database, 'stations')
    .addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('serial', 'varchar(40)', (column) => column.notNull().unique())
    .addColumn('key_hash', SHA256_HEX, notNull)
    .addColumn('farm_id', UUID, (column) => column.unique())
    .addColumn('last_linked_farm_id', UUID)
    .addColumn('visible_from_ms', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('last_seen_ms', 'bigint')
    .addColumn('latest_vwc_pct', 'double precision')
    .addColumn('latest_vwc_ms', 'bigint')
    .$call(addForeignKey('farm_id', 'farms', 'set null'))
    .execute();

  await createTable(database, 'readings')
    .addColumn('station_id', 'integer', notNull)
    .addColumn('time_ms', 'bigint', notNull)
    .addColumn('soil_moisture_vwc', 'double precision')
    .addColumn('soil_temp_c', 'double precision')
    .addColumn('leaf_wetness', 'double precision')
    .addColumn('leaf_temp_c', 'double precision')
    .addColumn('rain_mm', 'double precision')
    .addColumn('air_temp_c', 'double precision')
    .addColumn('rh_pct', 'double precision')
    .addPrimaryKeyConstraint('readings_pk', ['station_id', 'time_ms'])
    .$call(addForeignKey('station_id', 'stations'))
    .execute();

  await createTable(database, 'discarded_values')
    .addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('station_id', 'integer', notNull)
    .addColumn('ts', 'varchar(40)', notNull)
    .addColumn('field', 'varchar(16)', notNull)
    .addColumn('value', 'double precision')
    .addColumn('received_at', INSTANT, notNull)
    .addUniqueConstraint('discarded_values_key', ['station_id', 'ts', 'field'])
    .$call(addForeignKey('station_id', 'stations'))
    .execute();
  await createIndex(database, 'discarded_values', ['station_id', 'id']);
  await createIndex(database, 'discarded_values', ['received_at']);

  await createTable(database, 'station_link_failures')
    .addColumn('user_id', UUID, primaryKey)
    .addColumn('failure_times_ms', 'json', notNull)
    .$call(addForeignKey('user_id', 'users'))
    .execute();
}
