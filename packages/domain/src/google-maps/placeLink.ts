import type { Coordinates } from '../geo';
import type { PlaceSnapshot } from '../places';

export const GOOGLE_MAPS_BASE_URL = 'https://www.google.com/maps';

const PLACE_ZOOM = 17;
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

export type LinkablePlace = Pick<PlaceSnapshot, 'name' | 'isNameGenerated' | 'lat' | 'lng'>;

/** `LAT,LNG` to six decimals (about 10 cm), never in exponent notation. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(',');
}

/**
 * Opens a place by name at its coordinates, so that it can be saved to a Google list.
 * Google does not know a generated name, so such a place opens by its coordinates alone.
 */
export function createPlaceUrl(place: LinkablePlace): string {
  const coordinates = formatCoordinates(place);
  // encodeURIComponent throws on a lone surrogate, and a path segment of dots would be resolved away.
  const name = place.name.replace(LONE_SURROGATES, '').trim();
  if (place.isNameGenerated || /^\.*$/.test(name)) {
    return `${GOOGLE_MAPS_BASE_URL}/search/?api=1&query=${encodeURIComponent(coordinates)}`;
  }
  return `${GOOGLE_MAPS_BASE_URL}/search/${encodeURIComponent(name)}/@${coordinates},${PLACE_ZOOM}z`;
}

/** The name, the locality and a link that works without Kinroam. */
export function createPlaceShareText(place: LinkablePlace & Pick<PlaceSnapshot, 'locality'>): string {
  const title = place.name.includes(place.locality) ? place.name : `${place.name}, ${place.locality}`;
  return `${title}\n${createPlaceUrl(place)}`;
}
