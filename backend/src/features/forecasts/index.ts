import type { DailySummary, HourlyWeather, IsoDate } from '@ritumitra/domain';
import type { Database } from '../../common/database';

/** Returns, by farm id, the forecast of the nearest current cell within 25 km. */
export const findForecasts: (
  database: Database,
  farms: { id: string; lat: number; lon: number }[],
  now: Date,
) => Promise<Map<string, { cellId: number; hourly: HourlyWeather[] }>> = () =>
  Promise.resolve(new Map());

/** Returns, by cell id, the past and forecast days from `fromDate` on. */
export const findDailySummaries: (
  database: Database,
  cellIds: number[],
  fromDate: IsoDate,
) => Promise<Map<number, DailySummary[]>> = () => Promise.resolve(new Map());
