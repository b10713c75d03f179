import type { Bounds, Coordinates } from '@kinroam/domain/geo';
import {
  fromMercatorX,
  fromMercatorY,
  getWorldSize,
  MIN_MARKER_SPACING,
  toMercatorX,
  toMercatorY,
  WORLD_BOUNDS,
} from '@kinroam/domain/spatial';
import { MAX_MAP_ZOOM, type PlaceCluster } from '@kinroam/domain/places';
import { MIN_CAMERA_ZOOM, type MapCamera } from '../../../map-page/messages';

export const NEIGHBORHOOD_ZOOM = 13;
/** Shows about a ten-minute walk in each direction, at which most places of a city are single pins. */
export const WALKING_ZOOM = 14;
export const STREET_ZOOM = 15;
const MAX_CLUSTER_ZOOM = 18;

/** About 10 cm. Rounding gives the same request for cameras that differ by floating-point error. */
const COORDINATE_DECIMALS = 6;
const ZOOM_DECIMALS = 2;

/** In points. */
export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

/** `x` and `y` are fractions of the world's size. `x` wraps around the antimeridian. */
function toCoordinates(x: number, y: number): Coordinates {
  return {
    lat: Number(fromMercatorY(Math.min(Math.max(y, 0), 1)).toFixed(COORDINATE_DECIMALS)),
    lng: Number(fromMercatorX(x).toFixed(COORDINATE_DECIMALS)),
  };
}

/** From `origin` to `point`, the shorter way around the world, in points at `zoom`. */
function getScreenOffset(origin: Coordinates, point: Coordinates, zoom: number): { x: number; y: number } {
  const xDifference = toMercatorX(point.lng) - toMercatorX(origin.lng);
  return {
    x: (xDifference - Math.round(xDifference)) * getWorldSize(zoom),
    y: (toMercatorY(point.lat) - toMercatorY(origin.lat)) * getWorldSize(zoom),
  };
}

function addScreenOffset(origin: Coordinates, x: number, y: number, zoom: number): Coordinates {
  const worldSize = getWorldSize(zoom);
  return toCoordinates(toMercatorX(origin.lng) + x / worldSize, toMercatorY(origin.lat) + y / worldSize);
}

export function roundCamera({ center, zoom }: MapCamera): MapCamera {
  return { center: addScreenOffset(center, 0, 0, zoom), zoom: Number(zoom.toFixed(ZOOM_DECIMALS)) };
}

export function isSameCamera(first: MapCamera | null, second: MapCamera | null): boolean {
  return JSON.stringify(first && roundCamera(first)) === JSON.stringify(second && roundCamera(second));
}

/** Computed here and not by the page, so that the list works when the page does not. */
export function getVisibleBounds({ center, zoom }: MapCamera, { width, height }: Size): Bounds {
  const { lat: north, lng: west } = addScreenOffset(center, -width / 2, -height / 2, zoom);
  const { lat: south, lng: east } = addScreenOffset(center, width / 2, height / 2, zoom);
  return width >= getWorldSize(zoom) ? { ...WORLD_BOUNDS, south, north } : { west, south, east, north };
}

/** The closest camera, up to `maxZoom`, that shows all of `points` inside `padding`. Null without points. */
export function fitCamera(
  points: Coordinates[],
  size: Size,
  padding: Padding,
  maxZoom: number,
): MapCamera | null {
  const [origin] = points;
  if (origin === undefined) return null;
  const offsets = points.map((point) => getScreenOffset(origin, point, 0));
  const left = Math.min(...offsets.map(({ x }) => x));
  const right = Math.max(...offsets.map(({ x }) => x));
  const top = Math.min(...offsets.map(({ y }) => y));
  const bottom = Math.max(...offsets.map(({ y }) => y));

  const scale = Math.min(
    Math.max(size.width - 2 * padding.horizontal, 1) / (right - left),
    Math.max(size.height - padding.top - padding.bottom, 1) / (bottom - top),
  );
  const zoom = Math.min(Math.max(Math.log2(scale), MIN_CAMERA_ZOOM), maxZoom);
  const paddingOffset = (padding.bottom - padding.top) / 2 / 2 ** zoom;
  return { center: addScreenOffset(origin, (left + right) / 2, (top + bottom) / 2 + paddingOffset, 0), zoom };
}

export function isInsidePadding(
  point: Coordinates,
  camera: MapCamera,
  size: Size,
  padding: Padding,
): boolean {
  const { x, y } = getScreenOffset(camera.center, point, camera.zoom);
  return (
    Math.abs(x) <= size.width / 2 - padding.horizontal &&
    y >= padding.top - size.height / 2 &&
    y <= size.height / 2 - padding.bottom
  );
}

export function getCameraAt({ lat, lng }: Coordinates, zoom: number): MapCamera {
  return { center: { lat, lng }, zoom: Math.min(Math.max(zoom, MIN_CAMERA_ZOOM), MAX_MAP_ZOOM) };
}

/** The camera that splits `cluster`, or null when its places are too close together for any zoom. */
export function getClusterCamera(
  { bounds }: PlaceCluster,
  currentZoom: number,
  size: Size,
  padding: Padding,
): MapCamera | null {
  const southWest = { lat: bounds.south, lng: bounds.west };
  const northEast = { lat: bounds.north, lng: bounds.east };
  const { x, y } = getScreenOffset(southWest, northEast, MAX_CLUSTER_ZOOM);
  if (currentZoom >= MAX_CLUSTER_ZOOM || Math.hypot(x, y) < MIN_MARKER_SPACING) return null;

  const camera = fitCamera([southWest, northEast], size, padding, MAX_CLUSTER_ZOOM);
  // The server clusters by whole zoom levels.
  return camera && { ...camera, zoom: Math.max(camera.zoom, Math.floor(currentZoom) + 1) };
}
