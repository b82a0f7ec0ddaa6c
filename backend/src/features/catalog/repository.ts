import type { CatalogCrop } from '@ritumitra/domain';
import type { Database } from '../../common/database';

export async function findCatalogCrops(database: Database): Promise<CatalogCrop[]> {
  const cropRows = await database.selectFrom('crops').selectAll().orderBy('sortOrder').execute();
  const templateRows = await database.selectFrom('templates').selectAll().orderBy('id').execute();
  const ruleRows = await database.selectFrom('rules').selectAll().orderBy('id').execute();

  return cropRows.map(({ id, definition }) => ({
    ...definition,
    templates: templateRows.filter((row) => row.cropId === id).map((row) => row.definition),
    rules: ruleRows.filter((row) => row.cropId === id).map((row) => row.definition),
  }));
}

/** Creates or replaces a crop with all its templates and rules. A new crop is listed last. */
export async function upsertCatalogCrop(
  transaction: Database,
  { templates, rules, ...crop }: CatalogCrop,
): Promise<void> {
  const lastRow = await transaction
    .selectFrom('crops')
    .select('sortOrder')
    .orderBy('sortOrder', 'desc')
    .executeTakeFirst();
  const definition = JSON.stringify(crop);
  await transaction
    .insertInto('crops')
    .values({ id: crop.id, sortOrder: (lastRow?.sortOrder ?? 0) + 1, definition })
    .onDuplicateKeyUpdate({ definition })
    .execute();
  await replaceDefinitions(transaction, 'templates', crop.id, templates);
  await replaceDefinitions(transaction, 'rules', crop.id, rules);
}

/** Foreign keys remove the crop's templates and rules. */
export async function deleteCatalogCrop(transaction: Database, id: string): Promise<void> {
  await transaction.deleteFrom('crops').where('id', '=', id).execute();
}

async function replaceDefinitions(
  transaction: Database,
  tableName: 'templates' | 'rules',
  cropId: string,
  definitions: { id: string }[],
): Promise<void> {
  await transaction.deleteFrom(tableName).where('cropId', '=', cropId).execute();
  if (definitions.length === 0) return;
  const rows = definitions.map((item) => ({
    id: item.id,
    cropId,
    definition: JSON.stringify(item),
  }));
  await transaction.insertInto(tableName).values(rows).execute();
}

export async function lockCatalogVersion(transaction: Database): Promise<void> {
  await transaction
    .selectFrom('configValues')
    .select('value')
    .where('name', '=', 'catalogVersion')
    .forUpdate()
    .execute();
}
