import { setTimeout } from 'node:timers/promises';
import {
  type Farm,
  ForecastFormatError,
  getCellCenter,
  getCellId,
  HOUR_MS,
  type LocationForecast,
  parseForecast,
} from '@ritumitra/domain';
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import type { ServerContext } from '../../common/context';
import type { ForecastFeed } from '../../common/ports/forecastFeed';
import { findFarmCellIds, findForecasts, findFreshCellIds, storeForecasts } from '../forecasts';
import { evaluateCells } from '../evaluation';

const REFRESH_INTERVAL_MS = 3 * HOUR_MS;
const CELLS_PER_REQUEST = 100;
const FARM_SAVE_TIMEOUT_MS = 2000;

/** Refreshes each cell that contains a farm and whose forecast is missing or 3 hours old. */
export async function refreshDueForecasts(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock, forecastFeed } = context;
  if (!forecastFeed) return;
  const now = clock.now();
  const dueCellIds = difference(
    await findFarmCellIds(database),
    await findFreshCellIds(database, getRefreshCutoff(now), now),
  );
  for (const cellIds of chunk(dueCellIds, CELLS_PER_REQUEST)) {
    await refreshCells(context, forecastFeed, cellIds, signal);
  }
}

/**
 * Requests the forecast of a farm whose cell is due. Resolves within 2 seconds and never rejects:
 * a slower request continues in the background.
 */
export async function fetchMissingForecast(context: ServerContext, farm: Farm): Promise<void> {
  const refresh = refreshFarmCell(context, farm).catch((error: unknown) => {
    context.logger.error({ err: error, farmId: farm.id }, 'forecast lookup failed');
  });
  await Promise.race([refresh, setTimeout(FARM_SAVE_TIMEOUT_MS, undefined, { ref: false })]);
}

async function refreshFarmCell(context: ServerContext, farm: Farm): Promise<void> {
  const { database, clock, forecastFeed } = context;
  if (!forecastFeed) return;
  const now = clock.now();
  const cellId = getCellId(farm);
  const cell = (await findForecasts(database, [farm], now)).get(farm.id);
  const isFresh = cell?.cellId === cellId && cell.fetchedAt > getRefreshCutoff(now);
  if (!isFresh) await refreshCells(context, forecastFeed, [cellId]);
}

function getRefreshCutoff(now: Date): Date {
  return new Date(now.getTime() - REFRESH_INTERVAL_MS);
}

/** Stores new forecasts for `cellIds` and evaluates their farms. Logs failures and never rejects. */
async function refreshCells(
  context: ServerContext,
  feed: ForecastFeed,
  cellIds: number[],
  signal?: AbortSignal,
): Promise<void> {
  if (signal?.aborted) return;
  try {
    const forecasts = await fetchCellForecasts(feed, cellIds, signal);
    await storeForecasts(context.database, forecasts, context.clock.now());
    await evaluateCells(context, cellIds);
  } catch (error) {
    if (error instanceof ForecastFormatError && cellIds.length > 1) {
      // One bad location invalidates the whole response, so bisect the batch to isolate it.
      for (const halfIds of chunk(cellIds, Math.ceil(cellIds.length / 2))) {
        await refreshCells(context, feed, halfIds, signal);
      }
    } else {
      const [firstLocation] = cellIds.map(getCellCenter);
      context.logger.error(
        { err: error, firstLocation, cellCount: cellIds.length },
        'forecast refresh failed',
      );
    }
  }
}

async function fetchCellForecasts(
  feed: ForecastFeed,
  cellIds: number[],
  signal?: AbortSignal,
): Promise<LocationForecast[]> {
  const centers = cellIds.map(getCellCenter);
  const forecasts = parseForecast(await feed.fetchForecasts(centers, signal));
  if (forecasts.length !== centers.length) {
    throw new ForecastFormatError(
      `expected ${centers.length} locations, received ${forecasts.length}`,
    );
  }
  // The server snaps coordinates to its model's grid, so a forecast is matched by its index.
  return forecasts.map((forecast, index) => ({ ...forecast, ...centers[index] }));
}
