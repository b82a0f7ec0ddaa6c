import { FORECAST_GRID, getCellCenter } from '@ritumitra/domain';
import { sql } from 'kysely';
import type { Database } from '../../common/database';

const { cellsPerDegree, rowStride, equatorRow, meridianColumn } = FORECAST_GRID;

/** `getCellId` of a row of `farms`. */
const FARM_CELL_ID = sql.raw<number>(
  `((floor(lat * ${cellsPerDegree} + 0.5) + ${equatorRow}) * ${rowStride}` +
    ` + floor(lon * ${cellsPerDegree} + 0.5) + ${meridianColumn})`,
);

/** Returns the cells that contain a farm, ascending. */
export async function findFarmCellIds(database: Database): Promise<number[]> {
  const rows = await database
    .selectFrom('farms')
    .select(FARM_CELL_ID.as('cellId'))
    .distinct()
    .orderBy('cellId')
    .execute();
  return rows.map(({ cellId }) => cellId);
}

/** In the order of their owners, so that consecutive farms write to the same index pages. */
export async function findFarmIdsInCells(database: Database, cellIds: number[]): Promise<string[]> {
  // The latitude range lets the query use the index on (lat, lon).
  const latitudes = cellIds.map((cellId) => getCellCenter(cellId).lat);
  const rows = await database
    .selectFrom('farms')
    .select('id')
    .where('lat', '>', Math.min(...latitudes) - 1 / cellsPerDegree)
    .where('lat', '<', Math.max(...latitudes) + 1 / cellsPerDegree)
    .where(FARM_CELL_ID, 'in', cellIds)
    .orderBy('userId')
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns the subquery for the version of the cell of a row of `farms`: null unless it is current. */
export function selectFarmCellVersion(now: Date) {
  return sql<string | null>`(
    select version from forecast_cells
    where forecast_cells.id = ${FARM_CELL_ID} and covered_until > ${now})`;
}

/** Returns each farm's owner and location, with the version of its own cell. */
export function findFarmCells(database: Database, farmIds: readonly string[], now: Date) {
  return database
    .selectFrom('farms')
    .select(['id', 'userId', 'lat', 'lon', selectFarmCellVersion(now).as('cellVersion')])
    .where('id', 'in', farmIds)
    .execute();
}
