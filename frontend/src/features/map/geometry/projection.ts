import type { GeoLocation } from '@ritumitra/domain';

/** A position in map units or in screen points. `y` grows southwards. */
export interface Point {
  x: number;
  y: number;
}

/** The Web Mercator zoom at which one map unit is one screen point. */
export const UNIT_ZOOM = 11;
/** The side of a tile, in map units. */
export const TILE_SIZE = 4096;
/** The side of the square that the map covers: India and a margin around it. */
export const MAP_SIZE = 24 * TILE_SIZE;

const WORLD_SIZE = 256 * 2 ** UNIT_ZOOM;
/** The north-west corner of the map. Counting from it keeps the numbers in the tiles short. */
const ORIGIN = { x: 81 * TILE_SIZE, y: 44 * TILE_SIZE };
const EQUATOR_LENGTH_KM = 40_075;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates({ lat, lon }: GeoLocation): Point {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (0.5 + lon / 360) * WORLD_SIZE - ORIGIN.x,
    y: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE - ORIGIN.y,
  };
}

/** Returns the coordinates of `point` to 5 decimals, about a metre. */
export function unprojectPoint(point: Point): GeoLocation {
  const mercatorY = (0.5 - (point.y + ORIGIN.y) / WORLD_SIZE) * 2 * Math.PI;
  const lat = Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE;
  const lon = ((point.x + ORIGIN.x) / WORLD_SIZE - 0.5) * 360;
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

/** Returns the ground length of one map unit at `point`. */
export function getUnitLengthKm(point: Point): number {
  return (
    (EQUATOR_LENGTH_KM / WORLD_SIZE) * Math.cos(unprojectPoint(point).lat * RADIANS_PER_DEGREE)
  );
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Uses the scale at `from`, so it suits distances of up to a few hundred kilometres. */
export function measureDistanceKm(from: Point, to: Point): number {
  return measureDistance(from, to) * getUnitLengthKm(from);
}

export function getTileKey({ x, y }: Point): string {
  return `${Math.floor(x / TILE_SIZE)}_${Math.floor(y / TILE_SIZE)}`;
}
