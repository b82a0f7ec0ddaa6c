import type { Polyline } from '../data/fileFormats';
import {
  areOverlapping,
  type Bounds,
  type Camera,
  getVisibleBounds,
  type Size,
  toScreenPoint,
} from './camera';
import type { Point } from './projection';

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
