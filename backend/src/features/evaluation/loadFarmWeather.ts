import { digestForecast, MINUTE_MS, type PlotConditions } from '@ritumitra/domain';
import type { Database } from '../../common/database';
import { type FarmLocation, findForecasts, type ForecastCell } from '../forecasts';

/** A digest changes only on a UTC hour and at midnight in India, which is on a half hour. */
const DIGEST_PERIOD_MS = 30 * MINUTE_MS;

/** Every stored forecast ends after this time. */
const EPOCH = new Date(0);

type WeatherInputs = Pick<PlotConditions, 'forecast' | 'weatherDays'>;

/** Keyed by the forecast store's cached cell, so an entry is dropped with its forecast. */
const inputsByCell = new WeakMap<ForecastCell, { period: number; inputs: WeatherInputs }>();

/** Returns the weather by farm id. A farm with no current forecast is absent. */
export async function loadFarmWeather(
  database: Database,
  farms: FarmLocation[],
  now: Date,
): Promise<Map<string, WeatherInputs>> {
  const cellsByFarmId = await findForecasts(database, farms, now);
  return new Map([...cellsByFarmId].map(([farmId, cell]) => [farmId, getWeatherInputs(cell, now)]));
}

/** Returns, by farm id, the stored days of the nearest cell, although its forecast has ended. */
export async function loadPastWeather(
  database: Database,
  farms: FarmLocation[],
  now: Date,
): Promise<Map<string, WeatherInputs>> {
  const cellsByFarmId = await findForecasts(database, farms, EPOCH);
  return new Map(
    [...cellsByFarmId].map(([farmId, cell]) => [
      farmId,
      { ...getWeatherInputs(cell, now), forecast: null },
    ]),
  );
}

function getWeatherInputs(cell: ForecastCell, now: Date): WeatherInputs {
  const period = Math.floor(now.getTime() / DIGEST_PERIOD_MS);
  const cached = inputsByCell.get(cell);
  if (cached?.period === period) return cached.inputs;
  const inputs = {
    forecast: digestForecast(cell.hourly, now),
    weatherDays: new Map(cell.days.map((day) => [day.date, day])),
  };
  inputsByCell.set(cell, { period, inputs });
  return inputs;
}
