import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

export interface GeoLocation {
  lat: number;
  lon: number;
}

/** A cell id is `row * rowStride + column`, counted in 0.1° steps from 90° S and 180° W. */
export const FORECAST_GRID = {
  cellsPerDegree: 10,
  rowStride: 10_000,
  equatorRow: 900,
  meridianColumn: 1800,
} as const;

/** A farm may use the forecast of a cell whose centre is at most this far away. */
export const MAX_CELL_DISTANCE_KM = 25;

const { cellsPerDegree, rowStride, equatorRow, meridianColumn } = FORECAST_GRID;
const KM_PER_DEGREE = 111.2;
const HALF_CELL_DIAGONAL_KM = 8;

/** Four cells each way span every radius used here, up to 48° of latitude. */
const NEIGHBOUR_OFFSETS = range(-4, 5).flatMap((rowOffset) =>
  range(-4, 5).map((columnOffset) => rowOffset * rowStride + columnOffset),
);

export function getCellId({ lat, lon }: GeoLocation): number {
  const row = Math.floor(lat * cellsPerDegree + 0.5) + equatorRow;
  const column = Math.floor(lon * cellsPerDegree + 0.5) + meridianColumn;
  return row * rowStride + column;
}

export function getCellCenter(cellId: number): GeoLocation {
  return {
    lat: (Math.floor(cellId / rowStride) - equatorRow) / cellsPerDegree,
    lon: ((cellId % rowStride) - meridianColumn) / cellsPerDegree,
  };
}

/** Returns the cells whose centre is within `radiusKm` of `location`, nearest first. */
export function listNearbyCellIds(
  location: GeoLocation,
  radiusKm = MAX_CELL_DISTANCE_KM,
): number[] {
  const ownCellId = getCellId(location);
  const nearbyCells = NEIGHBOUR_OFFSETS.map((offset) => ({
    id: ownCellId + offset,
    distanceKm: calculateDistanceKm(location, getCellCenter(ownCellId + offset)),
  })).filter(({ distanceKm }) => distanceKm <= radiusKm);
  return sortBy(nearbyCells, 'distanceKm').map(({ id }) => id);
}

/** Returns every cell that can contain a farm that uses the forecast of `cellId`. */
export function listServedCellIds(cellId: number): number[] {
  return listNearbyCellIds(getCellCenter(cellId), MAX_CELL_DISTANCE_KM + HALF_CELL_DIAGONAL_KM);
}

/** The equirectangular approximation, which is accurate to metres at these distances. */
function calculateDistanceKm(from: GeoLocation, to: GeoLocation): number {
  const meanLatitude = ((from.lat + to.lat) / 2) * (Math.PI / 180);
  return (
    KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * Math.cos(meanLatitude))
  );
}
