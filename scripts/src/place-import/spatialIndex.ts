import {
  EARTH_RADIUS_METERS,
  getDistanceMeters,
  RADIANS_PER_DEGREE,
  type Bounds,
  type Coordinates,
} from '@kinroam/domain/geo';
import Flatbush from 'flatbush';
import type { Outline } from './outline';

function getBoundsAround({ lat, lng }: Coordinates, radiusMeters: number): Bounds {
  const latitudeRadius = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    west: lng - longitudeRadius,
    south: lat - latitudeRadius,
    east: lng + longitudeRadius,
    north: lat + latitudeRadius,
  };
}

export function getPlaceBounds(place: Coordinates & { outline?: Outline | null }): Bounds {
  return place.outline?.bounds ?? getBoundsAround(place, 0);
}

/** A static R-tree over the bounding boxes of `items`. */
export class SpatialIndex<Item> {
  /** Flatbush rejects an empty index. */
  private readonly tree: Flatbush | null = null;

  constructor(
    private readonly items: Item[],
    getBounds: (item: Item) => Bounds,
  ) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) {
      const { west, south, east, north } = getBounds(item);
      this.tree.add(west, south, east, north);
    }
    this.tree.finish();
  }

  /** The items that satisfy `isMatch` and whose bounding box is within about `radiusMeters` of `center`. */
  search(center: Coordinates, radiusMeters: number, isMatch: (item: Item) => boolean): Item[] {
    const { west, south, east, north } = getBoundsAround(center, radiusMeters);
    const matches = [];
    for (const index of this.tree?.search(west, south, east, north) ?? []) {
      const item = this.items[index];
      if (item !== undefined && isMatch(item)) matches.push(item);
    }
    return matches;
  }
}

export function findNearest<Item extends Coordinates>(
  index: SpatialIndex<Item>,
  center: Coordinates,
  radiusMeters: number,
): Item | undefined {
  return index
    .search(center, radiusMeters, (item) => getDistanceMeters(center, item) <= radiusMeters)
    .sort((first, second) => getDistanceMeters(center, first) - getDistanceMeters(center, second))[0];
}
