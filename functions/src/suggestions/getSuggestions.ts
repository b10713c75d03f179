import { getSuggestionsContract } from '@kinroam/domain/suggestions';
import { defineMemberOperation } from '../core/operation';
import { openPlaceIndex, PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { createSuggestionPage } from './createSuggestionPage';
import { readRecentlyReviewedPlaceIds } from './readRecentlyReviewedPlaceIds';

export const getSuggestions = defineMemberOperation(
  getSuggestionsContract,
  async ({ firestore, clock, user }, { tripPlaceIds, ...query }) => {
    const timestamp = clock.now();
    const [index, reviewedPlaceIds] = await Promise.all([
      openPlaceIndex(firestore),
      readRecentlyReviewedPlaceIds(firestore, user.id, timestamp),
    ]);
    const excludedPlaceIds = new Set([...tripPlaceIds, ...reviewedPlaceIds]);
    return createSuggestionPage(index, { ...query, excludedPlaceIds, timestamp });
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);
