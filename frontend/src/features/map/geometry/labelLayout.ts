import type { Language } from '@ritumitra/domain';
import { fontSizes, lineHeightRatio } from '../../../theme';
import { localizePlaceName, type Place } from '../data/places';
import { PIN_SIZE, PLACE_STYLES } from '../mapStyles';
import {
  areOverlapping,
  type Bounds,
  type Camera,
  createBounds,
  isWithin,
  type Size,
  toScreenPoint,
} from './camera';
import type { Point } from './projection';

/** Positions are in screen points. */
export interface PlaceLabel {
  place: Place;
  text: string;
  dot: Point;
  bounds: Bounds;
}

/** A generous mean width of a character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const LABEL_PADDING = 16;
const LABEL_GAP = 2;
const DOT_CLEARANCE = { width: 24, height: 20 };

/**
 * Labels as many of `places` as fit in the view, earlier ones first. A label goes below or above
 * its dot, clear of the other labels and dots and of the centre pin.
 */
export function layOutLabels(
  places: Place[],
  camera: Camera,
  size: Size,
  language: Language,
): PlaceLabel[] {
  const center = toScreenPoint(camera, camera, size);
  const viewBounds = createBounds(center, size);
  const pinBounds = createBounds({ x: center.x, y: center.y - PIN_SIZE.height / 2 }, PIN_SIZE);
  const occupiedBounds: Bounds[] = [];
  const isFree = (bounds: Bounds) =>
    isWithin(bounds, viewBounds) &&
    !occupiedBounds.some((occupied) => areOverlapping(bounds, occupied));
  const labels: PlaceLabel[] = [];

  for (const place of places) {
    const dot = toScreenPoint(place, camera, size);
    const dotBounds = createBounds(dot, DOT_CLEARANCE);
    if (!isFree(dotBounds)) continue;

    const text = localizePlaceName(place, language);
    const freePositions = listLabelPositions(place, text, dot, pinBounds).filter(isFree);
    const clearPosition = freePositions.find((position) => !areOverlapping(position, pinBounds));
    // A city stays as a landmark even when the pin covers part of its name.
    const bounds = place.kind === 'city' ? (clearPosition ?? freePositions[0]) : clearPosition;
    if (!bounds) continue;

    labels.push({ place, text, dot, bounds });
    occupiedBounds.push(bounds, dotBounds);
  }
  return labels;
}

function listLabelPositions(place: Place, text: string, dot: Point, pinBounds: Bounds): Bounds[] {
  const { textSize, dotRadius } = PLACE_STYLES[place.kind];
  const fontSize = fontSizes[textSize];
  const size = {
    width: text.length * fontSize * CHARACTER_WIDTH_RATIO + LABEL_PADDING,
    height: fontSize * lineHeightRatio,
  };
  const offset = dotRadius + LABEL_GAP + size.height / 2;
  const isBehindPin = areOverlapping(createBounds(dot, DOT_CLEARANCE), pinBounds);
  const centerYValues = isBehindPin
    ? [Math.max(dot.y, pinBounds.bottom) + offset]
    : [dot.y + offset, dot.y - offset];
  return centerYValues.map((y) => createBounds({ x: dot.x, y }, size));
}
