import { toPlaceSnapshot } from '@kinroam/domain/places';
import { listProposedPlacesContract } from '@kinroam/domain/reviews';
import { defineMemberOperation } from '../core/operation';
import { getPlacesCollection } from '../places/placeDocuments';

const MAX_PROPOSED_PLACE_COUNT = 100;

export const listProposedPlaces = defineMemberOperation(
  listProposedPlacesContract,
  async ({ firestore, user }) => {
    const snapshot = await getPlacesCollection(firestore)
      .where('createdBy', '==', user.id)
      .orderBy('updatedAt', 'desc')
      .limit(MAX_PROPOSED_PLACE_COUNT)
      .get();
    const places = snapshot.docs.map((document) => document.data());
    return { entries: places.map((place) => ({ place: toPlaceSnapshot(place), status: place.status })) };
  },
);
