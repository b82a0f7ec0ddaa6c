import { type GeoLocation, getCellId, listNearbyCellIds } from '@ritumitra/domain';
import uniq from 'lodash/uniq.js';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../common/database';
import { type CellVersion, findCells, findCurrentVersions, type ForecastCell } from './repository';

/** A decoded cell with a full history takes about 100 kB. */
const MAX_CACHED_CELLS = 200;

const cellsByVersion = new LRUCache<string, ForecastCell>({ max: MAX_CACHED_CELLS });

export interface FarmLocation extends GeoLocation {
  id: string;
  /** The version of the farm's own cell, if the caller has just read it. It saves a query. */
  cellVersion?: string | null;
}

/**
 * Returns, by farm id, the nearest current cell within 25 km. A farm with none is absent. While a
 * cell is cached, every call returns the same object, which callers must not modify.
 */
export async function findForecasts(
  database: Database,
  farms: FarmLocation[],
  now: Date,
): Promise<Map<string, ForecastCell>> {
  const cellsByFarmId = new Map<string, ForecastCell>();
  for (const { id, cellVersion } of farms) {
    const cell = cellVersion && cellsByVersion.get(cellVersion);
    if (cell) cellsByFarmId.set(id, cell);
  }
  for (const listCandidateIds of [listOwnCellId, listNearbyCellIds]) {
    const remainingFarms = farms.filter(({ id }) => !cellsByFarmId.has(id));
    if (remainingFarms.length === 0) break;
    const cells = await findFirstCurrentCells(database, remainingFarms, listCandidateIds, now);
    for (const [farmId, cell] of cells) cellsByFarmId.set(farmId, cell);
  }
  return cellsByFarmId;
}

function listOwnCellId(farm: GeoLocation): number[] {
  return [getCellId(farm)];
}

/** Returns the cells by id, reading only those whose version is not cached. */
async function loadCells(
  database: Database,
  versions: CellVersion[],
): Promise<Map<number, ForecastCell>> {
  const cells = new Map<number, ForecastCell>();
  const uncachedIds: number[] = [];
  for (const { id, version } of versions) {
    const cell = cellsByVersion.get(version);
    if (cell) cells.set(id, cell);
    else uncachedIds.push(id);
  }
  if (uncachedIds.length === 0) return cells;

  for (const cell of await findCells(database, uncachedIds)) {
    cellsByVersion.set(cell.version, cell);
    cells.set(cell.cellId, cell);
  }
  return cells;
}

/** Returns, by farm id, the first cell of `listCandidateIds(farm)` that is current. */
async function findFirstCurrentCells(
  database: Database,
  farms: FarmLocation[],
  listCandidateIds: (farm: GeoLocation) => number[],
  now: Date,
): Promise<Map<string, ForecastCell>> {
  const searches = farms.map((farm) => ({ farmId: farm.id, cellIds: listCandidateIds(farm) }));
  const candidateIds = uniq(searches.flatMap(({ cellIds }) => cellIds));
  const versions = await findCurrentVersions(database, candidateIds, now);
  const versionsById = new Map(versions.map((version) => [version.id, version]));

  const matches = searches.flatMap(({ farmId, cellIds }) => {
    const [version] = cellIds.flatMap((cellId) => versionsById.get(cellId) ?? []);
    return version ? { farmId, version } : [];
  });
  const cells = await loadCells(
    database,
    matches.map(({ version }) => version),
  );
  return new Map(
    matches.flatMap(({ farmId, version }) => {
      const cell = cells.get(version.id);
      return cell ? [[farmId, cell]] : [];
    }),
  );
}
