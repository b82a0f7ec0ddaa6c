import range from 'lodash/range';
import type { Polyline } from '../data/fileFormats';
import {
  areOverlapping,
  type Bounds,
  type Camera,
  getVisibleBounds,
  type Size,
  toScreenPoint,
} from './camera';
import { MAP_SIZE, type Point } from './projection';

export interface Shape {
  points: Point[];
  bounds: Bounds;
}

export function createShape(line: Polyline): Shape {
  const xValues = line.map(([x]) => x);
  const yValues = line.map(([, y]) => y);
  return {
    points: line.map(([x, y]) => ({ x, y })),
    bounds: {
      left: Math.min(...xValues),
      top: Math.min(...yValues),
      right: Math.max(...xValues),
      bottom: Math.max(...yValues),
    },
  };
}

/** About 9 km. */
const GRID_SPACING = 128;

/** Returns grid lines, which show a drag's movement where the map has no places. */
export function createGrid(): Shape[] {
  return range(0, MAP_SIZE, GRID_SPACING).flatMap((offset) => [
    createShape([
      [offset, 0],
      [offset, MAP_SIZE],
    ]),
    createShape([
      [0, offset],
      [MAP_SIZE, offset],
    ]),
  ]);
}

/** Returns the SVG path of those `shapes` that reach into the view. */
export function buildPathData(shapes: Shape[], camera: Camera, size: Size): string {
  const visibleBounds = getVisibleBounds(camera, size);
  const formatVertex = (point: Point): string => {
    const { x, y } = toScreenPoint(point, camera, size);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return shapes
    .filter((shape) => areOverlapping(shape.bounds, visibleBounds))
    .map((shape) => `M${shape.points.map(formatVertex).join('L')}`)
    .join('');
}
