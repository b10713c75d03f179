import { openPlaceIndex } from '@kinroam/functions/places/placeIndex/openPlaceIndex';
import type { PlaceRow } from '@kinroam/functions/places/placeIndex/placeRow';
import { findNearestRows } from '@kinroam/functions/places/placeIndex/rowQueries';
import type { Firestore } from 'firebase-admin/firestore';

const SAN_FRANCISCO = { lat: 37.7694, lng: -122.4467 };
const CITY_RADIUS_METERS = 9_000;

/** The places of the city where the seeded members live, nearest to its centre first. */
export async function listCityPlaces(firestore: Firestore): Promise<PlaceRow[]> {
  const nearbyRows = await findNearestRows(await openPlaceIndex(firestore), {
    origin: SAN_FRANCISCO,
    radiusMeters: CITY_RADIUS_METERS,
    limit: Infinity,
    isMatch: () => true,
  });
  return nearbyRows.map(({ row }) => row);
}
