import type { Kysely } from 'kysely';
import { addForeignKey, createTable, UUID } from './schemaBuilders';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(database, 'stations')
    .addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('serial', 'varchar(40)', (column) => column.notNull().unique())
    .addColumn('farm_id', UUID, (column) => column.unique())
    .$call(addForeignKey('farm_id', 'farms', 'set null'))
    .execute();
}
