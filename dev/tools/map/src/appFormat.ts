export type * from '@ritumitra/frontend/src/features/map/data/fileFormats';
export {
  getTileKey,
  MAP_SIZE,
  measureDistanceKm,
  type Point,
  projectCoordinates,
  unprojectPoint,
} from '@ritumitra/frontend/src/features/map/geometry/projection';
