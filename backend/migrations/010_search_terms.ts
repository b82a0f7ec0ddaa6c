import { type Kysely, type RawBuilder, sql } from 'kysely';
import { addForeignKey, createTable, notNull, UUID } from './schemaBuilders';

/** The length of the longest indexed column, `content_items.title`. */
const MAX_TEXT_LENGTH = 200;

const TERM_TABLES = [
  { name: 'user_terms', parent: 'users', idType: UUID, textColumns: ['name', 'phone'] },
  { name: 'station_terms', parent: 'stations', idType: 'integer', textColumns: ['serial'] },
  { name: 'content_terms', parent: 'content_items', idType: UUID, textColumns: ['title'] },
] as const;

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const { name, parent, idType, textColumns } of TERM_TABLES) {
    // MySQL cannot roll back a new table, so an interrupted run leaves its tables behind.
    await database.schema.dropTable(name).ifExists().execute();
    await createTable(database, name)
      .addColumn('term', 'varchar(90)', notNull)
      .addColumn('record_id', idType, notNull)
      .addPrimaryKeyConstraint(`${name}_pk`, ['term', 'record_id'])
      .$call(addForeignKey('record_id', parent))
      .execute();

    const selects = textColumns.map((columnName) => selectTrigrams(parent, columnName));
    await sql`
      insert into ${sql.table(name)} (term, record_id)
      with recursive offsets (first_index) as (
        select 1 union all select first_index + 1 from offsets where first_index < ${MAX_TEXT_LENGTH}
      )
      ${sql.join(selects, sql` union `)}
    `.execute(database);
  }

  await sql`
    insert into content_terms (term, record_id)
    select concat('crop:', crops.id), content_items.id
    from content_items join crops on instr(crop_ids, concat('"', crops.id, '"')) > 0
  `.execute(database);
}

function selectTrigrams(tableName: string, columnName: string): RawBuilder<unknown> {
  const text = sql`lower(${sql.ref(columnName)})`;
  return sql`
    select distinct substr(${text}, first_index, 3), id
    from ${sql.table(tableName)} join offsets on first_index + 2 <= char_length(${text})`;
}
