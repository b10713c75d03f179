import type { PlaceSnapshot } from '@kinroam/domain/places';
import {
  DUPLICATE_RADIUS_METERS,
  findSimilarPlacesContract,
  isSimilarPlace,
  type PlaceProposal,
} from '@kinroam/domain/reviews';
import type { Firestore } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
import { openPlaceIndex, PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { toRowSnapshot } from '../places/placeIndex/placeRow';
import { findNearestRows } from '../places/placeIndex/rowQueries';

const MAX_NEARBY_PLACE_COUNT = 200;
const MAX_SIMILAR_PLACE_COUNT = 5;

/** The visible places that are close enough to be the same as `proposal`, nearest first. */
export async function listNearbyPlaces(
  firestore: Firestore,
  proposal: PlaceProposal,
): Promise<PlaceSnapshot[]> {
  const nearbyRows = await findNearestRows(await openPlaceIndex(firestore), {
    origin: proposal,
    radiusMeters: DUPLICATE_RADIUS_METERS,
    limit: MAX_NEARBY_PLACE_COUNT,
    isMatch: () => true,
  });
  return nearbyRows.map(({ row }) => toRowSnapshot(row));
}

export const findSimilarPlaces = defineMemberOperation(
  findSimilarPlacesContract,
  async ({ firestore }, proposal) => {
    const nearbyPlaces = await listNearbyPlaces(firestore, proposal);
    return {
      places: nearbyPlaces
        .filter((place) => isSimilarPlace(proposal, place))
        .slice(0, MAX_SIMILAR_PLACE_COUNT),
    };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);
