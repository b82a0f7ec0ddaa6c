import { type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely, sql } from 'kysely';

export const UUID = 'varchar(36)';
export const SLUG = 'varchar(80)';
export const SHA256_HEX = 'varchar(64)';
export const INSTANT = 'datetime(3)';

type TableBuilder = CreateTableBuilder<string, string>;

export const notNull = (column: ColumnDefinitionBuilder) => column.notNull();
export const primaryKey = (column: ColumnDefinitionBuilder) => column.primaryKey();

/** Starts a table in `utf8mb4_bin`, whatever the default character set of the server. */
export function createTable(database: Kysely<unknown>, tableName: string): TableBuilder {
  return database.schema
    .createTable(tableName)
    .modifyEnd(sql`default character set utf8mb4 collate utf8mb4_bin`);
}

/** Adds a table-level foreign key to `parentTable.id`. MySQL ignores column-level references. */
export function addForeignKey(
  columnName: string,
  parentTable: string,
  onDelete: 'cascade' | 'set null' | 'restrict' = 'cascade',
) {
  return (table: TableBuilder): TableBuilder =>
    table.addForeignKeyConstraint(
      `${table.toOperationNode().table.table.identifier.name}_${columnName}_fk`,
      [columnName],
      parentTable,
      ['id'],
      (constraint) => constraint.onDelete(onDelete),
    );
}

/** Adds the columns that `GET /sync` reads: the id, the owner and the owner's revision. */
export function addSyncColumns(table: TableBuilder): TableBuilder {
  return table
    .addColumn('id', UUID, primaryKey)
    .addColumn('user_id', UUID, notNull)
    .addColumn('revision', 'integer', notNull)
    .$call(addForeignKey('user_id', 'users'));
}

export async function createIndex(
  database: Kysely<unknown>,
  tableName: string,
  columnNames: string[],
): Promise<void> {
  await database.schema
    .createIndex([tableName, ...columnNames].join('_'))
    .on(tableName)
    .columns(columnNames)
    .execute();
}
