import type { GeoLocation } from '@ritumitra/domain';

// The files in `assets/map`, which `dev/tools/map` writes. Positions are in map units.

/** A tile is a list of these. A village has no population; a town's is 0 when it is unknown. */
export type PlaceRow = [
  name: string,
  x: number,
  y: number,
  population?: number,
  localName?: string,
];

export type Polyline = [x: number, y: number][];

export interface OverviewFile {
  /** The land around India. */
  land: Polyline[];
  /** The states' outlines, in groups that share a colour and hold no two neighbours. */
  stateGroups: Polyline[][];
  rivers: Polyline[];
  cities: PlaceRow[];
}

export interface PlaceName {
  /** In Latin letters. */
  name: string;
  /** In the script of the state. */
  localName?: string;
}

/** The coordinates are those of the district's main town. */
export interface District extends PlaceName, GeoLocation {
  /** Former names and other spellings. */
  aliases?: string[];
}

export interface StateDistricts extends PlaceName {
  districts: District[];
}
