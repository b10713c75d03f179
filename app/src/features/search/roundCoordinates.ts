import type { Coordinates } from '@kinroam/domain/geo';

/** To about 1 km: the server needs no exact position, and a small movement keeps the same query key. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}
