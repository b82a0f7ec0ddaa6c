import type { Database } from '../../common/database';

export async function isCropInUse(database: Database, cropId: string): Promise<boolean> {
  for (const tableName of ['plots', 'questions'] as const) {
    const query = database.selectFrom(tableName).select('id').where('cropId', '=', cropId);
    if (await query.limit(1).executeTakeFirst()) return true;
  }
  return false;
}

export async function findDefinitionCropId(
  database: Database,
  tableName: 'templates' | 'rules',
  id: string,
): Promise<string | undefined> {
  const query = database.selectFrom(tableName).select('cropId').where('id', '=', id);
  return (await query.executeTakeFirst())?.cropId;
}
