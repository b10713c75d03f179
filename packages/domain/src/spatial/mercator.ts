import { RADIANS_PER_DEGREE } from '../geo';

/** The width of the world at zoom 0 in Mapbox GL, in screen points. */
const BASE_WORLD_SIZE = 512;
const MAX_MERCATOR_LATITUDE = 85.051129;

export function getWorldSize(zoom: number): number {
  return BASE_WORLD_SIZE * 2 ** zoom;
}

/** From 0 in the west to 1 in the east. */
export function toMercatorX(lng: number): number {
  return (lng + 180) / 360;
}

/** From 0 in the north to 1 in the south. */
export function toMercatorY(lat: number): number {
  const clampedLat = Math.min(Math.max(lat, -MAX_MERCATOR_LATITUDE), MAX_MERCATOR_LATITUDE);
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

/** Wraps, so that an `x` outside 0 to 1 gives a longitude from -180 to 180. */
export function fromMercatorX(x: number): number {
  return (x - Math.floor(x)) * 360 - 180;
}

export function fromMercatorY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
