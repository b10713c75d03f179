import { getPlaceContract, placeDetailSchema, type PlaceDetail } from '@kinroam/domain/places';
import type { QueryKey } from '@tanstack/react-query';
import { DIRECTORY_TIMEOUT_MS } from '../../services/callFunction';
import { useServices } from '../../services/services';
import { useCachedQuery, type CachedQuery } from '../../services/useCachedQuery';

/** Invalidate it after a review or a vote. */
export function getPlaceQueryKey(placeId: string): QueryKey {
  return ['place', placeId];
}

export function usePlaceDetail(placeId: string): CachedQuery<PlaceDetail> {
  const { callFunction } = useServices();
  return useCachedQuery({
    queryKey: getPlaceQueryKey(placeId),
    schema: placeDetailSchema,
    fetchData: () => callFunction(getPlaceContract, { placeId }, { timeoutMs: DIRECTORY_TIMEOUT_MS }),
  });
}
