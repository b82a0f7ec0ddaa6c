import { useCallback } from 'react';
import { loadOverview, loadPlaces, type Overview } from '../data/mapFiles';
import type { Place } from '../data/places';
import { type Camera, getVisibleBounds, MIN_DETAIL_ZOOM, type Size } from '../geometry/camera';
import { useLoadedValue } from './useLoadedValue';

/** The input of one `MapDrawing`. */
export interface MapScene {
  camera: Camera;
  size: Size;
  overview: Overview;
  places: Place[];
}

export function useMapScene({ x, y, zoom }: Camera, { width, height }: Size) {
  return useLoadedValue(
    useCallback(() => loadScene({ x, y, zoom }, { width, height }), [x, y, zoom, width, height]),
  );
}

async function loadScene(camera: Camera, size: Size): Promise<MapScene> {
  const overview = await loadOverview();
  const places =
    camera.zoom < MIN_DETAIL_ZOOM
      ? overview.cities
      : await loadPlaces(getVisibleBounds(camera, size));
  return { camera, size, overview, places };
}
