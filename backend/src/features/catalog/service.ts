import { randomUUID } from 'node:crypto';
import type { CatalogCrop, PublishedCrop } from '@ritumitra/domain';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../common/apiError';
import { type Database, runTransaction } from '../../common/database';
import { findConfigValue, saveConfigValue } from '../config';
import { findCatalogCrops, lockCatalogVersion } from './repository';

export interface Catalog {
  /** A random value that every edit of a crop, template or rule replaces in its transaction. */
  version: string;
  cropsById: Map<string, CatalogCrop>;
}

const catalogsByVersion = new LRUCache<string, Catalog>({ max: 2 });

/** Returns the current catalogue. Costs one primary-key read unless it was edited. */
export async function loadCatalog(database: Database): Promise<Catalog> {
  return loadCatalogVersion(database, await findConfigValue(database, 'catalogVersion'));
}

/** As `loadCatalog`, for a caller that has just read `catalogVersion` in a query of its own. */
export async function loadCatalogVersion(
  database: Database,
  version: string | null,
): Promise<Catalog> {
  if (version === null) throw new Error('catalogVersion is not set: call prepareDatabase first');

  const cachedCatalog = catalogsByVersion.get(version);
  if (cachedCatalog) return cachedCatalog;

  const crops = await findCatalogCrops(database);
  const catalog = { version, cropsById: new Map(crops.map((crop) => [crop.id, crop])) };
  catalogsByVersion.set(version, catalog);
  return catalog;
}

/**
 * Runs `edit` as the only writer of the catalogue, and replaces the version with it. `edit` reads
 * the catalogue before it writes: a later read would cache uncommitted rows under the old version.
 */
export function runCatalogEdit<Result>(
  database: Database,
  edit: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await lockCatalogVersion(transaction);
    const result = await edit(transaction);
    await saveConfigValue(transaction, 'catalogVersion', randomUUID());
    return result;
  });
}

/** Returns the crop `cropId`, or throws `unknown_crop`. */
export async function requireCrop(database: Database, cropId: string): Promise<CatalogCrop> {
  const crop = (await loadCatalog(database)).cropsById.get(cropId);
  if (!crop) throw new ApiError('unknown_crop', `cropId: no crop has the id "${cropId}"`);
  return crop;
}

/** Returns the crop that a path names, or throws `not_found`. */
export async function getCrop(database: Database, id: string): Promise<CatalogCrop> {
  const crop = (await loadCatalog(database)).cropsById.get(id);
  if (!crop) throw new ApiError('not_found', `crops/${id} does not exist`);
  return crop;
}

export function toPublishedCrop({ rules, ...crop }: CatalogCrop): PublishedCrop {
  return { ...crop, nutritionRules: rules.filter((rule) => rule.type === 'nutrition') };
}
