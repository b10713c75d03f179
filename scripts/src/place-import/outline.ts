import { isWithinBounds, type Bounds, type Coordinates } from '@kinroam/domain/geo';

/**
 * An area bounded by lines that together form closed rings. The even-odd rule needs neither their order
 * nor their roles, so the members of a multipolygon are used as they are.
 */
export interface Outline {
  bounds: Bounds;
  lines: Coordinates[][];
}

export function createOutline(lines: Coordinates[][]): Outline {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const line of lines) {
    for (const { lat, lng } of line) {
      bounds.west = Math.min(bounds.west, lng);
      bounds.south = Math.min(bounds.south, lat);
      bounds.east = Math.max(bounds.east, lng);
      bounds.north = Math.max(bounds.north, lat);
    }
  }
  return { bounds, lines };
}

/** The longitudes, ascending, at which the outline crosses the parallel `lat`. */
function listCrossings({ lines }: Outline, lat: number): number[] {
  const crossings = [];
  for (const line of lines) {
    let start: Coordinates | undefined;
    for (const end of line) {
      if (start && start.lat > lat !== end.lat > lat) {
        crossings.push(start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng));
      }
      start = end;
    }
  }
  return crossings.sort((first, second) => first - second);
}

export function containsPoint(outline: Outline | null, point: Coordinates): boolean {
  if (outline === null || !isWithinBounds(point, outline.bounds)) return false;
  return listCrossings(outline, point.lat).filter((lng) => lng > point.lng).length % 2 === 1;
}

/**
 * The midpoint of the widest span at the middle latitude. Unlike a centroid, it is never in a hole or
 * outside a concave area. Null when no part of the area lies at that latitude.
 */
export function findInteriorPoint(outline: Outline): Coordinates | null {
  const lat = (outline.bounds.south + outline.bounds.north) / 2;
  const crossings = listCrossings(outline, lat);
  let interiorPoint = null;
  let maxWidth = 0;
  for (let index = 0; index < crossings.length; index += 2) {
    const [west = 0, east = west] = crossings.slice(index, index + 2);
    if (east - west <= maxWidth) continue;
    maxWidth = east - west;
    interiorPoint = { lat, lng: (west + east) / 2 };
  }
  return interiorPoint;
}

/** The area of the bounding box in square degrees, which orders nested outlines. */
export function getExtent(outline: Outline | null): number {
  if (outline === null) return 0;
  const { west, south, east, north } = outline.bounds;
  return (east - west) * (north - south);
}
