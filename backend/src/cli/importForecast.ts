import { readFile } from 'node:fs/promises';
import {
  getCellId,
  listServedCellIds,
  listUpcomingHours,
  type LocationForecast,
  parseForecast,
} from '@ritumitra/domain';
import chunk from 'lodash/chunk.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import type { ServerContext } from '../common/context';
import { evaluateCells } from '../features/evaluation';
import { storeForecasts } from '../features/forecasts';

const LOCATIONS_PER_TRANSACTION = 100;

/**
 * Stores each Open-Meteo file and evaluates the farms near its locations. A refused file stores
 * nothing and fails the command, after the other files have been imported.
 */
export async function runImportForecast(
  context: ServerContext,
  filePaths: string[],
): Promise<void> {
  if (filePaths.length === 0) throw new Error('import-forecast requires at least one FILE');

  const storedCellIds = new Set<number>();
  let refusedCount = 0;
  for (const filePath of filePaths) {
    const forecasts = await readForecastFile(filePath);
    if (forecasts === null) {
      refusedCount += 1;
      continue;
    }
    await storeForecastFile(context, filePath, forecasts);
    for (const forecast of forecasts) storedCellIds.add(getCellId(forecast));
  }

  if (storedCellIds.size > 0) {
    const farmCount = await evaluateCells(
      context,
      uniq([...storedCellIds].flatMap(listServedCellIds)),
    );
    console.log(`Cells updated: ${storedCellIds.size}. Farms evaluated: ${farmCount}.`);
  }
  if (refusedCount > 0) throw new Error(`Files refused: ${refusedCount} of ${filePaths.length}.`);
}

/** Returns null, after printing the cause, when the file is unreadable or invalid. */
async function readForecastFile(filePath: string): Promise<LocationForecast[] | null> {
  try {
    // Unlike `readFile(path, 'utf8')`, `TextDecoder` drops a byte order mark.
    return parseForecast(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    console.error(`${filePath}: refused: ${String(error)}`);
    return null;
  }
}

async function storeForecastFile(
  { database, clock }: ServerContext,
  filePath: string,
  forecasts: LocationForecast[],
): Promise<void> {
  const now = clock.now();
  let storedCount = 0;
  for (const batch of chunk(forecasts, LOCATIONS_PER_TRANSACTION)) {
    await storeForecasts(database, batch, now);
    storedCount += batch.length;
    console.log(`${filePath}: stored location ${storedCount} of ${forecasts.length}`);
  }

  const times = forecasts.flatMap(({ hourly }) => hourly.map(({ time }) => time));
  console.log(`${filePath}: ${times.length} hours, ${[min(times), max(times)].join(' to ')}`);

  if (forecasts.every(({ hourly }) => listUpcomingHours(hourly, now).length === 0)) {
    console.warn(
      `${filePath}: warning: no hour is in the coming days, so no farm gets a forecast from it`,
    );
  }
}
