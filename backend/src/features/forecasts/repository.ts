import { randomUUID } from 'node:crypto';
import type { CellWeather } from '@ritumitra/domain';
import sortBy from 'lodash/sortBy.js';
import { assignInsertedValues, type Database, type Row } from '../../common/database';
import { decodeCellWeather, encodeCellWeather } from './cellEncoding';

const EPOCH = new Date(0);

export type CellVersion = Pick<Row<'forecastCells'>, 'id' | 'version'>;

export interface ForecastCell extends CellWeather {
  cellId: number;
  version: string;
  fetchedAt: Date;
  attribution: string;
}

function toCell(row: Row<'forecastCells'>): ForecastCell {
  const { id, version, fetchedAt, attribution } = row;
  return { cellId: id, version, fetchedAt, attribution, ...decodeCellWeather(row) };
}

function toCellRow(cell: Omit<ForecastCell, 'version'>): Row<'forecastCells'> {
  return {
    id: cell.cellId,
    version: randomUUID(),
    fetchedAt: cell.fetchedAt,
    coveredUntil: new Date(cell.hourly.at(-1)?.time ?? EPOCH),
    attribution: cell.attribution,
    ...encodeCellWeather(cell),
  };
}

function selectCurrentCells(database: Database, now: Date) {
  return database.selectFrom('forecastCells').where('coveredUntil', '>', now);
}

export function findCurrentVersions(
  database: Database,
  cellIds: number[],
  now: Date,
): Promise<CellVersion[]> {
  return selectCurrentCells(database, now)
    .select(['id', 'version'])
    .where('id', 'in', cellIds)
    .execute();
}

/** Returns the current cells that were fetched after `fetchedAfter`. */
export async function findFreshCellIds(
  database: Database,
  fetchedAfter: Date,
  now: Date,
): Promise<number[]> {
  const rows = await selectCurrentCells(database, now)
    .select('id')
    .where('fetchedAt', '>', fetchedAfter)
    .execute();
  return rows.map(({ id }) => id);
}

export async function findCells(database: Database, cellIds: number[]): Promise<ForecastCell[]> {
  const rows = await database
    .selectFrom('forecastCells')
    .selectAll()
    .where('id', 'in', cellIds)
    .execute();
  return rows.map(toCell);
}

/** Locks the cells in id order. A new cell is inserted empty, because only a row can be locked. */
export async function lockCells(transaction: Database, cellIds: number[]): Promise<void> {
  const emptyRows = sortBy(cellIds).map((cellId) =>
    toCellRow({ cellId, fetchedAt: EPOCH, attribution: '', hourly: [], days: [] }),
  );
  await transaction
    .insertInto('forecastCells')
    .values(emptyRows)
    .onDuplicateKeyUpdate(assignInsertedValues(['id']))
    .execute();
}

/** Writes each cell under a new version. */
export async function upsertCells(transaction: Database, cells: ForecastCell[]): Promise<void> {
  await transaction
    .insertInto('forecastCells')
    .values(cells.map(toCellRow))
    .onDuplicateKeyUpdate(
      assignInsertedValues([
        'version',
        'fetchedAt',
        'coveredUntil',
        'attribution',
        'hourly',
        'days',
      ]),
    )
    .execute();
}

/** Counts the cells that have ever held a forecast, by their times. Reads only the index. */
export function countCellsByTimes(database: Database) {
  return database
    .selectFrom('forecastCells')
    .select(['fetchedAt', 'coveredUntil'])
    .select((eb) => eb.fn.countAll<number>().as('cellCount'))
    .where('fetchedAt', '>', EPOCH)
    .groupBy(['fetchedAt', 'coveredUntil'])
    .execute();
}
