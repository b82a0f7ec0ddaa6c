import { digestForecast, type ForecastDigest, type PlotConditions } from '@ritumitra/domain';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../common/database';
import {
  type FarmLocation,
  findForecasts,
  type ForecastCell,
  getCellPeriodKey,
} from '../forecasts';

/** A digest takes about 4 kB, so far more of them fit in memory than of their cells. */
const MAX_CACHED_DIGESTS = 10_000;

/** Every stored forecast ends after this time. */
const EPOCH = new Date(0);

type WeatherDays = PlotConditions['weatherDays'];

const digestCache = new LRUCache<string, ForecastDigest>({ max: MAX_CACHED_DIGESTS });

/** Keyed by the forecast store's cached cell, so an entry is dropped with its forecast. */
const daysByCell = new WeakMap<ForecastCell, WeatherDays>();

/** Returns the digests by farm id. A farm with no current forecast is absent. */
export async function loadForecastDigests(
  database: Database,
  farms: FarmLocation[],
  now: Date,
): Promise<Map<string, ForecastDigest>> {
  const digestsByFarmId = new Map<string, ForecastDigest>();
  const uncachedFarms: FarmLocation[] = [];
  for (const farm of farms) {
    const digest = farm.cellVersion && digestCache.get(getCellPeriodKey(farm.cellVersion, now));
    if (digest) digestsByFarmId.set(farm.id, digest);
    else uncachedFarms.push(farm);
  }

  for (const [farmId, cell] of await findForecasts(database, uncachedFarms, now)) {
    const cacheKey = getCellPeriodKey(cell.version, now);
    const digest = digestCache.get(cacheKey) ?? digestForecast(cell.hourly, now);
    digestCache.set(cacheKey, digest);
    digestsByFarmId.set(farmId, digest);
  }
  return digestsByFarmId;
}

/** Returns, by farm id, the days of the nearest current cell, or else of one whose forecast ended. */
export async function loadWeatherDays(
  database: Database,
  farms: FarmLocation[],
  now: Date,
): Promise<Map<string, WeatherDays>> {
  const currentCells = await findForecasts(database, farms, now);
  const remainingFarms = farms.filter(({ id }) => !currentCells.has(id));
  const endedCells = await findForecasts(database, remainingFarms, EPOCH);
  return new Map(
    [...currentCells, ...endedCells].map(([farmId, cell]) => [farmId, getWeatherDays(cell)]),
  );
}

function getWeatherDays(cell: ForecastCell): WeatherDays {
  const days = daysByCell.get(cell) ?? new Map(cell.days.map((day) => [day.date, day]));
  daysByCell.set(cell, days);
  return days;
}
