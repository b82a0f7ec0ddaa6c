import {
  getCellId,
  listUpcomingHours,
  type LocationForecast,
  mergeCellWeather,
} from '@ritumitra/domain';
import uniq from 'lodash/uniq.js';
import { type Database, runTransaction } from '../../common/database';
import { findCells, type ForecastCell, lockCells, upsertCells } from './repository';

/** The credit that the licence of Open-Meteo's data requires. */
const ATTRIBUTION = 'Open-Meteo (CC BY 4.0)';

/** Merges each forecast into the cell that contains its location, in one transaction. */
export function storeForecasts(
  database: Database,
  forecasts: LocationForecast[],
  now: Date,
): Promise<void> {
  const cellIds = uniq(forecasts.map(getCellId));
  return runTransaction(database, async (transaction) => {
    await lockCells(transaction, cellIds);
    const storedCells = await findCells(transaction, cellIds);
    const mergedCells = storedCells.map((storedCell) =>
      forecasts
        .filter((forecast) => getCellId(forecast) === storedCell.cellId)
        .reduce((cell, forecast) => mergeForecast(cell, forecast, now), storedCell),
    );
    await upsertCells(transaction, mergedCells);
  });
}

function mergeForecast(cell: ForecastCell, forecast: LocationForecast, now: Date): ForecastCell {
  const isHistoryOnly = listUpcomingHours(forecast.hourly, now).length === 0;
  return {
    ...cell,
    ...mergeCellWeather(cell, forecast, now),
    fetchedAt: isHistoryOnly ? cell.fetchedAt : now,
    attribution: ATTRIBUTION,
  };
}
