import { gzipSync } from 'node:zlib';
import { buildFarmWeather, MAX_CELL_DISTANCE_KM, MINUTE_MS } from '@ritumitra/domain';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { createNotFoundError } from '../../common/records';
import { findForecasts, type ForecastCell } from '../forecasts';
import { findFarmCell } from './repository';

/** The nearest hour, the rain so far and the day in India all change on a half hour. */
const RESPONSE_PERIOD_MS = 30 * MINUTE_MS;

/** A response takes about 25 kB. */
const MAX_CACHED_RESPONSES = 2000;

/** A serialised `FarmWeather`, shared by every farm that uses its cell. */
export interface WeatherResponse {
  json: Buffer;
  gzippedJson: Buffer;
}

const responseCache = new LRUCache<string, WeatherResponse>({ max: MAX_CACHED_RESPONSES });

export async function getWeatherResponse(
  { database, clock }: ServerContext,
  userId: string,
  farmId: string,
): Promise<WeatherResponse> {
  const now = clock.now();
  const farm = await findFarmCell(database, farmId);
  if (farm?.userId !== userId) throw createNotFoundError('farms', farmId);

  if (farm.version && farm.coveredUntil && farm.coveredUntil > now) {
    const ownCellResponse = responseCache.get(getCacheKey(farm.version, now));
    if (ownCellResponse) return ownCellResponse;
  }

  const cell = (await findForecasts(database, [{ ...farm, id: farmId }], now)).get(farmId);
  if (!cell) {
    throw new ApiError(
      'forecast_unavailable',
      `no current forecast within ${MAX_CELL_DISTANCE_KM} km of farms/${farmId}`,
    );
  }
  const cacheKey = getCacheKey(cell.version, now);
  const response = responseCache.get(cacheKey) ?? buildResponse(cell, now);
  responseCache.set(cacheKey, response);
  return response;
}

function getCacheKey(cellVersion: string, now: Date): string {
  return `${cellVersion}/${Math.floor(now.getTime() / RESPONSE_PERIOD_MS)}`;
}

function buildResponse(cell: ForecastCell, now: Date): WeatherResponse {
  const weather = buildFarmWeather({ ...cell, fetchedAt: cell.fetchedAt.toISOString() }, now);
  const json = Buffer.from(JSON.stringify(weather));
  return { json, gzippedJson: gzipSync(json) };
}
