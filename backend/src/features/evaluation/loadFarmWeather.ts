import {
  digestForecast,
  type ForecastDigest,
  type HourlyWeather,
  type IsoDate,
  MINUTE_MS,
  type PlotConditions,
} from '@ritumitra/domain';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import type { Database } from '../../common/database';
import { findDailySummaries, findForecasts } from '../forecasts';
import type { EvaluatedFarm } from './inputRepository';

/** A digest changes only on a UTC hour and at midnight in India, which is on a half hour. */
const DIGEST_PERIOD_MS = 30 * MINUTE_MS;

/** Keyed by the forecast store's cached array, so a digest is dropped with its forecast. */
const digestCache = new WeakMap<HourlyWeather[], { period: number; digest: ForecastDigest }>();

interface WeatherRequest {
  farm: EvaluatedFarm;
  /** The first daily summary to load; null for none. */
  weatherFromDate: IsoDate | null;
}

type FarmWeatherInputs = Partial<Pick<PlotConditions, 'forecast' | 'weatherDays'>>;

/** Returns the weather by farm id. A farm with no current forecast is absent. */
export async function loadFarmWeather(
  database: Database,
  requests: WeatherRequest[],
  now: Date,
): Promise<Map<string, FarmWeatherInputs>> {
  if (requests.length === 0) return new Map();
  const forecasts = await findForecasts(database, uniq(requests.map(({ farm }) => farm)), now);

  const historyRequests = requests.filter(({ weatherFromDate }) => weatherFromDate !== null);
  const daysByCellId = await loadWeatherDays(
    database,
    uniq(historyRequests.flatMap(({ farm }) => forecasts.get(farm.id)?.cellId ?? [])),
    min(historyRequests.map(({ weatherFromDate }) => weatherFromDate)) ?? null,
  );
  return new Map(
    [...forecasts].map(([farmId, { cellId, hourly }]) => [
      farmId,
      { forecast: getDigest(hourly, now), weatherDays: daysByCellId.get(cellId) },
    ]),
  );
}

async function loadWeatherDays(database: Database, cellIds: number[], fromDate: IsoDate | null) {
  const daysByCellId = new Map<number, PlotConditions['weatherDays']>();
  if (cellIds.length === 0 || fromDate === null) return daysByCellId;
  for (const [cellId, summaries] of await findDailySummaries(database, cellIds, fromDate)) {
    daysByCellId.set(cellId, new Map(summaries.map((summary) => [summary.date, summary])));
  }
  return daysByCellId;
}

function getDigest(hourly: HourlyWeather[], now: Date): ForecastDigest {
  const period = Math.floor(now.getTime() / DIGEST_PERIOD_MS);
  const cached = digestCache.get(hourly);
  if (cached?.period === period) return cached.digest;
  const digest = digestForecast(hourly, now);
  digestCache.set(hourly, { period, digest });
  return digest;
}
