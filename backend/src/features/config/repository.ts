import type { Database, Row } from '../../common/database';

type ConfigName = Row<'configValues'>['name'];

export async function findConfigValue(
  database: Database,
  name: ConfigName,
): Promise<string | null> {
  const row = await database
    .selectFrom('configValues')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value ?? null;
}

export async function saveConfigValue(
  database: Database,
  name: ConfigName,
  value: string | null,
): Promise<void> {
  await database
    .insertInto('configValues')
    .values({ name, value })
    .onDuplicateKeyUpdate({ value })
    .execute();
}
