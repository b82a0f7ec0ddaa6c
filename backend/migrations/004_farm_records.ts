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
  await createTable(database, 'farms')
    .$call(addSyncColumns)
    .addColumn('name', 'varchar(60)', notNull)
    .addColumn('lat', 'double precision', notNull)
    .addColumn('lon', 'double precision', notNull)
    .addColumn('area_acres', 'double precision', notNull)
    .addColumn('rain_exclusion_dates', 'json', notNull)
    .addColumn('updated_at', INSTANT, notNull)
    .execute();

  await createTable(database, 'plots')
    .$call(addSyncColumns)
    .addColumn('farm_id', UUID, notNull)
    .addColumn('crop_id', SLUG, notNull)
    .addColumn('name', 'varchar(60)')
    .addColumn('season', 'varchar(16)', notNull)
    .addColumn('year', 'integer', notNull)
    .addColumn('sowing_date', 'date', notNull)
    .addColumn('area_acres', 'double precision', notNull)
    .addColumn('irrigation', 'varchar(16)', notNull)
    .addColumn('status', 'varchar(16)', notNull)
    .addColumn('soil_type', 'varchar(16)')
    .addColumn('wetted_area_pct', 'integer')
    .addColumn('last_irrigation_date', 'date')
    .addColumn('pump_flow_lpm', 'double precision')
    .addColumn('uses_soil_moisture_sensor', 'boolean', notNull)
    .addColumn('soil_ratings', 'json')
    .addColumn('last_field_capacity_date', 'date')
    .addColumn('created_at', INSTANT, notNull)
    .addColumn('updated_at', INSTANT, notNull)
    .$call(addForeignKey('farm_id', 'farms'))
    .$call(addForeignKey('crop_id', 'crops', 'restrict'))
    .execute();

  await createTable(database, 'tasks')
    .$call(addSyncColumns)
    .addColumn('plot_id', UUID, notNull)
    .addColumn('stage_key', SLUG, notNull)
    .addColumn('title', 'varchar(120)', notNull)
    .addColumn('due_date', 'date', notNull)
    .addColumn('source', 'varchar(16)', notNull)
    .addColumn('template_id', SLUG)
    .addColumn('guidance_id', SLUG)
    .addColumn('done', 'boolean', notNull)
    .addColumn('is_superseded', 'boolean', notNull)
    .addColumn('updated_at', INSTANT, notNull)
    .$call(addForeignKey('plot_id', 'plots'))
    .execute();

  await createTable(database, 'activities')
    .$call(addSyncColumns)
    .addColumn('plot_id', UUID, notNull)
    .addColumn('date', 'date', notNull)
    .addColumn('type', 'varchar(16)', notNull)
    .addColumn('notes', 'varchar(500)', notNull)
    .addColumn('cost_paise', 'bigint', notNull)
    .addColumn('input_qty', 'double precision')
    .addColumn('input_unit', 'varchar(20)')
    .addColumn('is_final_harvest', 'boolean', notNull)
    .addColumn('updated_at', INSTANT, notNull)
    .$call(addForeignKey('plot_id', 'plots'))
    .execute();

  for (const tableName of ['farms', 'plots', 'tasks', 'activities']) {
    await createIndex(database, tableName, ['user_id', 'revision']);
    await createIndex(database, tableName, ['user_id', 'id']);
  }
  await createIndex(database, 'activities', ['plot_id', 'id']);
  await createIndex(database, 'activities', ['plot_id', 'type', 'date']);
}
