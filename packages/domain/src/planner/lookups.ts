import { groupItems } from '../collections';
import { getDistanceMeters, type Coordinates } from '../geo';

const STRIP_DEGREES = 0.002;
/** A lower bound, so that no strip within a radius is missed. */
const METERS_PER_LATITUDE_DEGREE = 111_000;

export type RadiusSearch<Item> = (origin: Coordinates, radiusMeters: number) => Item[];

function getStripIndex(lat: number): number {
  return Math.floor(lat / STRIP_DEGREES);
}

/** Indexes `items` by strips of latitude, which need no special case at the antimeridian or the poles. */
export function createRadiusSearch<Item extends { place: Coordinates }>(items: Item[]): RadiusSearch<Item> {
  const points = items.map((item) => ({ lat: item.place.lat, lng: item.place.lng, item }));
  const strips = groupItems(points, ({ lat }) => getStripIndex(lat));
  return (origin, radiusMeters) => {
    const radiusDegrees = radiusMeters / METERS_PER_LATITUDE_DEGREE;
    const lastIndex = getStripIndex(origin.lat + radiusDegrees);
    const matches: Item[] = [];
    for (let index = getStripIndex(origin.lat - radiusDegrees); index <= lastIndex; index++) {
      for (const point of strips.get(index) ?? []) {
        if (getDistanceMeters(origin, point) <= radiusMeters) matches.push(point.item);
      }
    }
    return matches;
  };
}
