import type { ResponseOf } from '@kinroam/domain/callable';
import { listPlacesContract, type PlaceSummary } from '@kinroam/domain/places';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { DIRECTORY_TIMEOUT_MS } from '../../../services/callFunction';
import { useServices } from '../../../services/services';
import { listMatchingPlaces, type AreaQuery } from './cachedPlaces';
import { useDirectoryFailure } from './useDirectoryFailure';
import { usePlaceCache } from './usePlaceCache';

type PlacePage = ResponseOf<typeof listPlacesContract>;

export interface ListResults {
  /** Undefined until the first answer. */
  places: PlaceSummary[] | undefined;
  hasNextPage: boolean;
  /** Set while the directory is slow, failing or out of reach. `places` may then be cached ones. */
  error: Error | null;
  isNextPageFailed: boolean;
  fetchNextPage(): void;
}

/** Requests nothing while `area` is null. */
export function useListResults(area: AreaQuery | null): ListResults {
  const { callFunction } = useServices();
  const placeCache = usePlaceCache();

  async function fetchPage({ bounds, center, filters }: AreaQuery, offset: number): Promise<PlacePage> {
    const request = { bounds, filters, origin: center, offset };
    const page = await callFunction(listPlacesContract, request, { timeoutMs: DIRECTORY_TIMEOUT_MS });
    placeCache.addSummaries(page.places);
    return page;
  }

  const query = useInfiniteQuery({
    queryKey: ['directory', 'list', area],
    queryFn: area ? ({ pageParam }) => fetchPage(area, pageParam) : skipToken,
    initialPageParam: 0,
    getNextPageParam: (page: PlacePage) => page.nextOffset,
  });
  const failure = useDirectoryFailure(query);

  function listPlaces(): PlaceSummary[] | undefined {
    if (query.data) {
      // A place that is added between two requests shifts the offsets, which repeats a row.
      const places = query.data.pages.flatMap((page) => page.places);
      return [...new Map(places.map((place) => [place.id, place])).values()];
    }
    if (!area || !failure || !placeCache.isLoaded) return undefined;
    return listMatchingPlaces(placeCache.getPlaces(failure.failedAt), area);
  }

  return {
    places: listPlaces(),
    hasNextPage: query.hasNextPage,
    error: query.isFetchNextPageError ? null : (failure?.error ?? null),
    isNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    fetchNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
