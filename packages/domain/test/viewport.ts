import type { Bounds, Coordinates } from '../src/geo';
import { fromMercatorX, fromMercatorY, getWorldSize, toMercatorX, toMercatorY } from '../src/spatial';

const SCREEN = { width: 390, height: 844 };

/** The bounds of a 390x844 map around `center`. */
export function getPhoneViewport(center: Coordinates, zoom: number): Bounds {
  const halfWidth = SCREEN.width / 2 / getWorldSize(zoom);
  const halfHeight = SCREEN.height / 2 / getWorldSize(zoom);
  return {
    west: fromMercatorX(toMercatorX(center.lng) - halfWidth),
    south: fromMercatorY(toMercatorY(center.lat) + halfHeight),
    east: fromMercatorX(toMercatorX(center.lng) + halfWidth),
    north: fromMercatorY(toMercatorY(center.lat) - halfHeight),
  };
}
