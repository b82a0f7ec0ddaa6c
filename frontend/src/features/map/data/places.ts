import type { Language } from '@ritumitra/domain';
import minBy from 'lodash/minBy';
import { getUnitLengthKm, measureDistance, type Point } from '../geometry/projection';
import type { PlaceName, PlaceRow } from './fileFormats';

export interface Place extends PlaceName, Point {
  kind: 'city' | 'town' | 'village';
  /** The radius of the built-up area, estimated from the population. */
  radiusKm: number;
}

const NEAREST_PLACE_RANGE_KM = 40;

const MIN_CITY_POPULATION = 100_000;
const RESIDENTS_PER_SQUARE_KM = 8000;

const SCRIPT_PATTERNS: Record<Language, RegExp> = {
  hi: /[\u0900-\u097f]/,
  mr: /[\u0900-\u097f]/,
  gu: /[\u0a80-\u0aff]/,
  te: /[\u0c00-\u0c7f]/,
  kn: /[\u0c80-\u0cff]/,
  en: /[a-z]/i,
};

export function parsePlaceRow([name, x, y, population, localName]: PlaceRow): Place {
  if (population === undefined) return { name, x, y, kind: 'village', radiusKm: 0 };
  const kind = population >= MIN_CITY_POPULATION ? 'city' : 'town';
  const radiusKm = Math.sqrt(population / RESIDENTS_PER_SQUARE_KM / Math.PI);
  return { name, localName, x, y, kind, radiusKm };
}

/** Returns the local name if it is in the script of `language`, and otherwise the Latin one. */
export function localizePlaceName({ name, localName }: PlaceName, language: Language): string {
  return localName && SCRIPT_PATTERNS[language].test(localName) ? localName : name;
}

/** Returns the place whose built-up area is nearest to `point`, or null when none is in range. */
export function findNearestPlace(
  places: Place[],
  point: Point,
): { place: Place; distanceKm: number } | null {
  const unitLengthKm = getUnitLengthKm(point);
  const candidates = places.map((place) => ({
    place,
    distanceKm: measureDistance(point, place) * unitLengthKm - place.radiusKm,
  }));
  const nearest = minBy(candidates, 'distanceKm');
  return nearest && nearest.distanceKm <= NEAREST_PLACE_RANGE_KM ? nearest : null;
}
