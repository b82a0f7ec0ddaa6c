import { gzipSync } from 'node:zlib';
import { buildFarmWeather, MAX_CELL_DISTANCE_KM } from '@ritumitra/domain';
import DataLoader from 'dataloader';
import keyBy from 'lodash/keyBy.js';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { createNotFoundError } from '../../common/records';
import {
  type FarmLocation,
  findFarmCells,
  findForecasts,
  type ForecastCell,
  getCellPeriodKey,
} from '../forecasts';

/** A response takes about 3 kB. */
const MAX_CACHED_RESPONSES = 20_000;

/** The requests of one event loop iteration share their queries. */
const BATCH_OPTIONS = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };

/**
 * Returns the function that answers a user's request for the weather of a farm, with the gzipped
 * JSON of a `FarmWeather`. Every farm that uses a cell shares its response.
 */
export function createWeatherReader({ database, clock }: ServerContext) {
  const responseCache = new LRUCache<string, Buffer>({ max: MAX_CACHED_RESPONSES });

  const farmLoader = new DataLoader(async (farmIds: readonly string[]) => {
    const farmsById = keyBy(await findFarmCells(database, farmIds, clock.now()), 'id');
    return farmIds.map((farmId) => farmsById[farmId]);
  }, BATCH_OPTIONS);

  const cellLoader = new DataLoader(async (farms: readonly FarmLocation[]) => {
    const cellsByFarmId = await findForecasts(database, [...farms], clock.now());
    return farms.map(({ id }) => cellsByFarmId.get(id));
  }, BATCH_OPTIONS);

  return async function getWeather(userId: string, farmId: string): Promise<Buffer> {
    const farm = await farmLoader.load(farmId);
    if (farm?.userId !== userId) throw createNotFoundError('farms', farmId);

    const now = clock.now();
    const ownCellResponse =
      farm.cellVersion && responseCache.get(getCellPeriodKey(farm.cellVersion, now));
    if (ownCellResponse) return ownCellResponse;

    const cell = await cellLoader.load(farm);
    if (!cell) {
      throw new ApiError(
        'forecast_unavailable',
        `no current forecast within ${MAX_CELL_DISTANCE_KM} km of farms/${farmId}`,
      );
    }
    const cacheKey = getCellPeriodKey(cell.version, now);
    const response = responseCache.get(cacheKey) ?? buildResponse(cell, now);
    responseCache.set(cacheKey, response);
    return response;
  };
}

function buildResponse(cell: ForecastCell, now: Date): Buffer {
  const weather = buildFarmWeather({ ...cell, fetchedAt: cell.fetchedAt.toISOString() }, now);
  // The copy releases the 16 kB chunk that zlib's result is a view of.
  return Buffer.from(gzipSync(JSON.stringify(weather)));
}
