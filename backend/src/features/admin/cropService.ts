import {
  type CatalogCrop,
  type Crop,
  type CropPatch,
  replaceStages,
  validateCrop,
} from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import type { Database } from '../../common/database';
import {
  deleteCatalogCrop,
  getCrop,
  loadCatalog,
  runCatalogEdit,
  upsertCatalogCrop,
} from '../catalog';
import { detachCropContent } from '../content';
import { saveCalendarUpdate } from './calendarUpdateRepository';
import { applyNextBatch } from './calendarUpdates';
import { isCropInUse } from './repository';

/**
 * Saves the result of `edit`, which receives the current crop. A changed calendar reaches the first
 * batch of plots before this resolves, and the rest through the `update-calendars` job.
 */
export async function editCrop(
  context: ServerContext,
  cropId: string,
  edit: (crop: CatalogCrop) => CatalogCrop,
): Promise<CatalogCrop> {
  const savedCrop = await runCatalogEdit(context.database, async (transaction) => {
    const previous = await getCrop(transaction, cropId);
    const crop = await saveValidCrop(transaction, edit(previous));
    if (crop.templates !== previous.templates) await saveCalendarUpdate(transaction, cropId);
    return crop;
  });
  await applyNextBatch(context, cropId).catch((error: unknown) => {
    context.logger.error({ err: error, cropId }, 'calendar update deferred to its job');
  });
  return savedCrop;
}

export function createCrop({ database }: ServerContext, crop: Crop): Promise<CatalogCrop> {
  return runCatalogEdit(database, async (transaction) => {
    if ((await loadCatalog(transaction)).cropsById.has(crop.id)) {
      throw new ApiError('already_exists', `id: a crop already has the id "${crop.id}"`);
    }
    return saveValidCrop(
      transaction,
      replaceStages({ ...crop, templates: [], rules: [] }, crop.stages),
    );
  });
}

export function patchCrop(
  context: ServerContext,
  cropId: string,
  { stages, ...fields }: CropPatch,
): Promise<CatalogCrop> {
  return editCrop(context, cropId, (crop) => ({
    ...(stages ? replaceStages(crop, stages) : crop),
    ...fields,
  }));
}

export function deleteCrop({ database }: ServerContext, cropId: string): Promise<void> {
  return runCatalogEdit(database, async (transaction) => {
    if (await isCropInUse(transaction, cropId)) {
      throw new ApiError('record_in_use', `crops/${cropId} is the crop of a plot or a question`);
    }
    await detachCropContent(transaction, cropId);
    await deleteCatalogCrop(transaction, cropId);
  });
}

async function saveValidCrop(transaction: Database, crop: CatalogCrop): Promise<CatalogCrop> {
  const problems = validateCrop(crop);
  if (problems.length > 0) throw new ApiError('validation_failed', problems.join('; '));
  await upsertCatalogCrop(transaction, crop);
  return crop;
}
