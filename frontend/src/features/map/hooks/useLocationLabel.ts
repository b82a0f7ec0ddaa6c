import { formatNumber, type GeoLocation } from '@ritumitra/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { loadPlaces } from '../data/mapFiles';
import { findNearestPlace, localizePlaceName } from '../data/places';
import { createBounds } from '../geometry/camera';
import { projectCoordinates, TILE_SIZE } from '../geometry/projection';
import { useLoadedValue } from './useLoadedValue';

const MAX_NEAR_DISTANCE_KM = 5;
/** Reaches at least 60 km from its centre anywhere in India, beyond `findNearestPlace`'s range. */
const SEARCH_AREA = { width: TILE_SIZE / 2, height: TILE_SIZE / 2 };

/** Returns "Near Sinnar" or "8 km from Sinnar"; an empty string until the places have loaded. */
export function useLocationLabel({ lat, lon }: GeoLocation): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const loadNearestPlace = useCallback(async () => {
    const point = projectCoordinates({ lat, lon });
    return findNearestPlace(await loadPlaces(createBounds(point, SEARCH_AREA)), point);
  }, [lat, lon]);
  const { value: nearest } = useLoadedValue(loadNearestPlace);

  if (nearest === undefined) return '';
  if (nearest === null) return t('map.noPlaceNearby');
  const place = localizePlaceName(nearest.place, language);
  return nearest.distanceKm <= MAX_NEAR_DISTANCE_KM
    ? t('map.near', { place })
    : t('map.distanceFrom', { place, distance: formatNumber(nearest.distanceKm) });
}
