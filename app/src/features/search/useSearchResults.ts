import { roundCoordinates } from '@kinroam/domain/family';
import type { Coordinates } from '@kinroam/domain/geo';
import {
  MIN_SEARCH_QUERY_LENGTH,
  searchPlacesContract,
  type SearchResult,
  type SearchScope,
} from '@kinroam/domain/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { DIRECTORY_TIMEOUT_MS } from '../../services/callFunction';
import { useIsOnline } from '../../services/connectivity';
import { useServices } from '../../services/services';
import { useDebouncedValue } from '../../services/useDebouncedValue';

const DEBOUNCE_MS = 250;

export type SearchState =
  | { status: 'idle' | 'loading' | 'empty' | 'offline' }
  | { status: 'failed'; error: Error; retry(): void }
  /** While `isUpdating`, the results belong to an earlier query. */
  | { status: 'loaded'; results: SearchResult[]; isUpdating: boolean };

/** Each query has its own cache entry, so that a late response never replaces a newer one. */
export function useSearchResults(query: string, scope: SearchScope, origin: Coordinates | null): SearchState {
  const { callFunction } = useServices();
  const isOnline = useIsOnline();
  const request = {
    query: useDebouncedValue(query, DEBOUNCE_MS),
    scope,
    origin: origin && roundCoordinates(origin),
  };
  const isRequestValid = request.query.length >= MIN_SEARCH_QUERY_LENGTH;
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['search', request],
    queryFn: () => callFunction(searchPlacesContract, request, { timeoutMs: DIRECTORY_TIMEOUT_MS }),
    enabled: isOnline && isRequestValid,
    placeholderData: keepPreviousData,
    // A cleared field starts the next search without the previous results.
    select: ({ results }) => (isRequestValid ? results : []),
  });

  if (!isOnline) return { status: 'offline' };
  if (query.length < MIN_SEARCH_QUERY_LENGTH) return { status: 'idle' };
  const isUpdating = query !== request.query || isPlaceholderData || isFetching;
  if (data?.length) return { status: 'loaded', results: data, isUpdating };
  if (isUpdating) return { status: 'loading' };
  return error ? { status: 'failed', error, retry: () => void refetch() } : { status: 'empty' };
}
