import { getUnitLengthKm, MAP_SIZE, type Point, TILE_SIZE, UNIT_ZOOM } from './projection';

/** The map position at the centre of the view, and the Web Mercator zoom. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 12;
/** Towns and villages are drawn from this zoom on; below it, only cities are. */
export const MIN_DETAIL_ZOOM = 8;
export const DISTRICT_ZOOM = 9;
export const VILLAGE_ZOOM = 10;

/** Keeps the centre over India, and the map's edge out of view. */
const EDGE_MARGIN = 6 * TILE_SIZE;

// Gestures call the functions marked 'worklet' on the UI thread, where lodash is not available.

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the screen points per map unit. */
export function getScale(camera: Camera): number {
  'worklet';
  return 2 ** (camera.zoom - UNIT_ZOOM);
}

/** Moves the centre by `offset`, in screen points. */
export function moveCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const scale = getScale(camera);
  return {
    x: clampValue(camera.x + offset.x / scale, EDGE_MARGIN, MAP_SIZE - EDGE_MARGIN),
    y: clampValue(camera.y + offset.y / scale, EDGE_MARGIN, MAP_SIZE - EDGE_MARGIN),
    zoom: camera.zoom,
  };
}

export function zoomCamera(camera: Camera, zoomChange: number): Camera {
  'worklet';
  return { ...camera, zoom: clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
}

export function getPointsPerKm(camera: Camera): number {
  return getScale(camera) / getUnitLengthKm(camera);
}

export function toScreenPoint(point: Point, camera: Camera, size: Size): Point {
  const scale = getScale(camera);
  return {
    x: (point.x - camera.x) * scale + size.width / 2,
    y: (point.y - camera.y) * scale + size.height / 2,
  };
}

export function createBounds(center: Point, { width, height }: Size): Bounds {
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

/** Returns the part of the map, in map units, that a view of `size` shows. */
export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const scale = getScale(camera);
  return createBounds(camera, { width: size.width / scale, height: size.height / scale });
}

export function isWithin(inner: Bounds, outer: Bounds): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function areOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
