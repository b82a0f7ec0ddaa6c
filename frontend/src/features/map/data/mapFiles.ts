import { Asset } from 'expo-asset';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import { OVERVIEW_ASSET, TILE_ASSETS } from '../../../../assets/map';
import type { Bounds } from '../geometry/camera';
import { getTileKey, TILE_SIZE } from '../geometry/projection';
import { createGrid, createShape, type Shape } from '../geometry/shapes';
import type { OverviewFile, PlaceRow } from './fileFormats';
import { parsePlaceRow, type Place } from './places';

export interface Overview {
  land: Shape[];
  stateGroups: Shape[][];
  grid: Shape[];
  rivers: Shape[];
  cities: Place[];
}

let cachedOverview: Overview | undefined;
const cachedTiles = new Map<number, Place[]>();

export async function loadOverview(): Promise<Overview> {
  if (cachedOverview) return cachedOverview;
  const { land, stateGroups, rivers, cities } = await readJsonAsset<OverviewFile>(OVERVIEW_ASSET);
  cachedOverview = {
    land: land.map(createShape),
    stateGroups: stateGroups.map((outlines) => outlines.map(createShape)),
    grid: createGrid(),
    rivers: rivers.map(createShape),
    cities: cities.map(parsePlaceRow),
  };
  return cachedOverview;
}

/** Returns the places of every tile that `bounds` touches, largest first. */
export async function loadPlaces({ left, top, right, bottom }: Bounds): Promise<Place[]> {
  const assetIds = listTileOffsets(left, right).flatMap((x) =>
    listTileOffsets(top, bottom).flatMap((y) => TILE_ASSETS[getTileKey({ x, y })] ?? []),
  );
  const tiles = await Promise.all(assetIds.map(loadTile));
  return orderBy(tiles.flat(), 'radiusKm', 'desc');
}

function listTileOffsets(start: number, end: number): number[] {
  return range(Math.floor(start / TILE_SIZE) * TILE_SIZE, end, TILE_SIZE);
}

async function loadTile(assetId: number): Promise<Place[]> {
  const places =
    cachedTiles.get(assetId) ?? (await readJsonAsset<PlaceRow[]>(assetId)).map(parsePlaceRow);
  cachedTiles.set(assetId, places);
  return places;
}

/** An Android release holds an asset as a raw resource, which `downloadAsync` copies to a file. */
async function readJsonAsset<Content>(assetId: number): Promise<Content> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  const response = await fetch(asset.localUri ?? asset.uri);
  return (await response.json()) as Content;
}
