import { getDistanceMeters, RADIANS_PER_DEGREE, type Bounds, type Coordinates } from '../geo';

// An extent is bounds that do not cross the antimeridian.

export const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

export function createEmptyExtent(): Bounds {
  return { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
}

export function growExtent(extent: Bounds, lat: number, lng: number): void {
  extent.west = Math.min(extent.west, lng);
  extent.south = Math.min(extent.south, lat);
  extent.east = Math.max(extent.east, lng);
  extent.north = Math.max(extent.north, lat);
}

export function intersectsExtent({ west, south, east, north }: Bounds, extent: Bounds): boolean {
  const reachesWest = extent.east >= west;
  const reachesEast = extent.west <= east;
  const overlapsLongitudes = west <= east ? reachesWest && reachesEast : reachesWest || reachesEast;
  return overlapsLongitudes && extent.north >= south && extent.south <= north;
}

export function containsExtent({ west, south, east, north }: Bounds, extent: Bounds): boolean {
  const isAfterWest = extent.west >= west;
  const isBeforeEast = extent.east <= east;
  const containsLongitudes = west <= east ? isAfterWest && isBeforeEast : isAfterWest || isBeforeEast;
  return containsLongitudes && extent.south >= south && extent.north <= north;
}

function getDistanceToMeridianEdge(origin: Coordinates, lng: number, { south, north }: Bounds): number {
  const latitude = origin.lat * RADIANS_PER_DEGREE;
  const longitudeDifference = (lng - origin.lng) * RADIANS_PER_DEGREE;
  const nearestLat =
    Math.atan2(Math.sin(latitude), Math.cos(latitude) * Math.cos(longitudeDifference)) / RADIANS_PER_DEGREE;
  const candidateLats = nearestLat > south && nearestLat < north ? [nearestLat] : [south, north];
  return Math.min(...candidateLats.map((lat) => getDistanceMeters(origin, { lat, lng })));
}

/** The great-circle distance in metres from `origin` to the nearest point of `extent`. */
export function getDistanceToExtent(origin: Coordinates, extent: Bounds): number {
  if (origin.lng >= extent.west && origin.lng <= extent.east) {
    const lat = Math.min(Math.max(origin.lat, extent.south), extent.north);
    return getDistanceMeters(origin, { lat, lng: origin.lng });
  }
  return Math.min(
    getDistanceToMeridianEdge(origin, extent.west, extent),
    getDistanceToMeridianEdge(origin, extent.east, extent),
  );
}
