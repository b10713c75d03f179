import type { AgeBand } from '@kinroam/domain/places';
import {
  getReviewOverviewContract,
  listOwnReviewsContract,
  listPlacePhotosContract,
  listProposedPlacesContract,
  listReviewsContract,
  type OwnReview,
  type PlacePhoto,
  type ProposedPlace,
  type ReviewOverview,
  type ReviewView,
} from '@kinroam/domain/reviews';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { useServices } from '../../services/services';
import { useCachedQuery, type CachedQuery } from '../../services/useCachedQuery';
import type { LiveListResult } from '../../services/useLiveList';
import { getPlaceQueryKey } from '../places/usePlaceDetail';
import { useHiddenUserIds } from '../safety/useHiddenUserIds';
import { omitBlockedContent, omitBlockedPhotos, omitBlockedReviews } from './blockFilters';
import { useCachedPages } from './useCachedPages';

export const OWN_REVIEWS_KEY = ['ownReviews'];
export const PROPOSED_PLACES_KEY = ['proposedPlaces'];

/** Under the place's own key, so that whatever refreshes the place refreshes its reviews. */
function getReviewsKey(placeId: string, ...parts: unknown[]): QueryKey {
  return [...getPlaceQueryKey(placeId), 'reviews', ...parts];
}

export function useReviewOverview(placeId: string): CachedQuery<ReviewOverview> {
  const { callFunction } = useServices();
  const hiddenUserIds = useHiddenUserIds();
  const query = useCachedQuery({
    queryKey: getReviewsKey(placeId, 'overview'),
    schema: getReviewOverviewContract.response,
    fetchData: () => callFunction(getReviewOverviewContract, { placeId }),
  });
  return { ...query, data: query.data && omitBlockedContent(query.data, hiddenUserIds) };
}

export function usePlaceReviews(placeId: string, ageBands: AgeBand[]): LiveListResult<ReviewView> {
  const { callFunction } = useServices();
  const hiddenUserIds = useHiddenUserIds();
  return useCachedPages({
    queryKey: getReviewsKey(placeId, 'pages', ageBands),
    schema: listReviewsContract.response,
    fetchPage: (cursor) => callFunction(listReviewsContract, { placeId, ageBands, cursor }),
    getItems: (page) => omitBlockedReviews(page.reviews, hiddenUserIds),
  });
}

export function usePlacePhotos(placeId: string): LiveListResult<PlacePhoto> {
  const { callFunction } = useServices();
  const hiddenUserIds = useHiddenUserIds();
  return useCachedPages({
    queryKey: getReviewsKey(placeId, 'photos'),
    schema: listPlacePhotosContract.response,
    fetchPage: (cursor) => callFunction(listPlacePhotosContract, { placeId, cursor }),
    getItems: (page) => omitBlockedPhotos(page.photos, hiddenUserIds),
  });
}

export function useOwnReviews(): LiveListResult<OwnReview> {
  const { callFunction } = useServices();
  return useCachedPages({
    queryKey: OWN_REVIEWS_KEY,
    schema: listOwnReviewsContract.response,
    fetchPage: (cursor) => callFunction(listOwnReviewsContract, { cursor }),
    getItems: (page) => page.entries,
  });
}

/** The server answers with one page. */
export function useProposedPlaces(): LiveListResult<ProposedPlace> {
  const { callFunction } = useServices();
  return useCachedPages({
    queryKey: PROPOSED_PLACES_KEY,
    schema: listProposedPlacesContract.response.extend({ nextCursor: z.null() }),
    fetchPage: async () => ({ ...(await callFunction(listProposedPlacesContract, {})), nextCursor: null }),
    getItems: (page) => page.entries,
  });
}

/** Returns a function that reloads everything that a review or vote on `placeId` changes. */
export function useRefreshReviews(placeId: string): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [getPlaceQueryKey(placeId), OWN_REVIEWS_KEY].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
}
