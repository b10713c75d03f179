import { queryMapContract } from '@kinroam/domain/places';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { DIRECTORY_TIMEOUT_MS } from '../../../services/callFunction';
import { useServices } from '../../../services/services';
import { createMapResponse, type AreaQuery, type MapResponse } from './cachedPlaces';
import { useDirectoryFailure } from './useDirectoryFailure';
import { usePlaceCache } from './usePlaceCache';

export interface MapResults {
  /** Undefined until the first answer. */
  response: MapResponse | undefined;
  /** `response` belongs to the previous viewport or filters. It stays, so that the pins do not flicker. */
  isOutdated: boolean;
  isFetching: boolean;
  /** Set while the directory is slow, failing or out of reach, and `response` holds cached places. */
  error: Error | null;
}

/** Each viewport and filter has its own query, so a late response never replaces a newer one. */
export function useMapResults(area: AreaQuery | null): MapResults {
  const { callFunction } = useServices();
  const placeCache = usePlaceCache();

  async function fetchMarkers({ bounds, zoom, filters }: AreaQuery): Promise<MapResponse> {
    const response = await callFunction(
      queryMapContract,
      { bounds, zoom, filters },
      { timeoutMs: DIRECTORY_TIMEOUT_MS },
    );
    placeCache.addPins(response.pins, filters);
    return response;
  }

  const query = useQuery({
    queryKey: ['directory', 'map', area],
    queryFn: area ? () => fetchMarkers(area) : skipToken,
    placeholderData: keepPreviousData,
  });
  const { data, isPlaceholderData, isFetching } = query;
  const failure = useDirectoryFailure(query);
  const error = failure?.error ?? null;

  const hasResponse = data !== undefined && !isPlaceholderData;
  if (area && failure && !hasResponse && placeCache.isLoaded) {
    const response = createMapResponse(placeCache.getPlaces(failure.failedAt), area);
    return { response, isOutdated: false, isFetching, error };
  }
  return { response: data, isOutdated: isPlaceholderData, isFetching, error };
}
