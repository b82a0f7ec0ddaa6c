import type { CatalogCrop } from '@ritumitra/domain';
import groupBy from 'lodash/groupBy.js';
import type { Database } from '../../common/database';

export async function findCatalogCrops(database: Database): Promise<CatalogCrop[]> {
  const cropRows = await database.selectFrom('crops').selectAll().orderBy('sortOrder').execute();
  const templateRows = await database.selectFrom('templates').selectAll().orderBy('id').execute();
  const ruleRows = await database.selectFrom('rules').selectAll().orderBy('id').execute();

  const templatesByCrop = groupBy(
    templateRows.map((row) => row.definition),
    'cropId',
  );
  const rulesByCrop = groupBy(
    ruleRows.map((row) => row.definition),
    'cropId',
  );
  return cropRows.map(({ id, definition }) => ({
    ...definition,
    templates: templatesByCrop[id] ?? [],
    rules: rulesByCrop[id] ?? [],
  }));
}

export async function insertCatalogCrops(
  transaction: Database,
  crops: CatalogCrop[],
): Promise<void> {
  const cropRows = crops.map(({ templates, rules, ...crop }, sortOrder) => ({
    id: crop.id,
    sortOrder,
    definition: JSON.stringify(crop),
  }));
  await transaction.insertInto('crops').values(cropRows).execute();
  await transaction
    .insertInto('templates')
    .values(crops.flatMap((crop) => crop.templates.map(toDefinitionRow)))
    .execute();
  await transaction
    .insertInto('rules')
    .values(crops.flatMap((crop) => crop.rules.map(toDefinitionRow)))
    .execute();
}

function toDefinitionRow(definition: { id: string; cropId: string }) {
  return { id: definition.id, cropId: definition.cropId, definition: JSON.stringify(definition) };
}
