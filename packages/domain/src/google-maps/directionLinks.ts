import type { Coordinates } from '../geo';
import { formatCoordinates, GOOGLE_MAPS_BASE_URL } from './placeLink';

/** Transit is absent because it takes no waypoints. */
export const DIRECTIONS_MODES = ['walking', 'driving', 'bicycling'] as const;
export type DirectionsMode = (typeof DIRECTIONS_MODES)[number];

/** Nine waypoints and the destination. */
export const MAX_STOPS_PER_LINK = 10;
/** A mobile browser keeps only three waypoints. */
export const MAX_STOPS_PER_BROWSER_LINK = 4;

export interface DirectionLink {
  /** One-based and inclusive. */
  firstStopNumber: number;
  lastStopNumber: number;
  url: string;
}

/** Has no `origin`, so that the route starts where the family is. A null `mode` lets Google choose. */
export function createDirectionsUrl(stops: Coordinates[], mode: DirectionsMode | null): string {
  const points = stops.map(formatCoordinates);
  const destination = points.pop();
  if (destination === undefined) throw new RangeError('stops must not be empty.');
  const waypoints = points.length > 0 ? `&waypoints=${encodeURIComponent(points.join('|'))}` : '';
  const travelMode = mode === null ? '' : `&travelmode=${mode}`;
  const query = `api=1&destination=${encodeURIComponent(destination)}${waypoints}${travelMode}`;
  return `${GOOGLE_MAPS_BASE_URL}/dir/?${query}`;
}

function splitIntoLinks(
  stops: Coordinates[],
  mode: DirectionsMode,
  stopsPerLink: number,
  stopNumberOffset: number,
): DirectionLink[] {
  return Array.from({ length: Math.ceil(stops.length / stopsPerLink) }, (_, linkIndex) => {
    const startIndex = linkIndex * stopsPerLink;
    const linkStops = stops.slice(startIndex, startIndex + stopsPerLink);
    return {
      firstStopNumber: stopNumberOffset + startIndex + 1,
      lastStopNumber: stopNumberOffset + startIndex + linkStops.length,
      url: createDirectionsUrl(linkStops, mode),
    };
  });
}

export function listDirectionLinks(stops: Coordinates[], mode: DirectionsMode): DirectionLink[] {
  return splitIntoLinks(stops, mode, MAX_STOPS_PER_LINK, 0);
}

/** Splits `link`, one of the links for `stops`, into parts from which a browser drops no stop. */
export function listBrowserLinks(
  stops: Coordinates[],
  mode: DirectionsMode,
  { firstStopNumber, lastStopNumber }: DirectionLink,
): DirectionLink[] {
  const startIndex = firstStopNumber - 1;
  return splitIntoLinks(
    stops.slice(startIndex, lastStopNumber),
    mode,
    MAX_STOPS_PER_BROWSER_LINK,
    startIndex,
  );
}
