import type { PlaceSnapshot } from '@kinroam/domain/places';
import type { TripLocation } from '@kinroam/domain/trips';

/** The destination of a trip to `place`: its town, where that is known. */
export function getPlaceDestination({ name, locality, lat, lng }: PlaceSnapshot): TripLocation {
  return { name: locality || name, lat, lng };
}
