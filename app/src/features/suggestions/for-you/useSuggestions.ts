import { isTransientError } from '@kinroam/domain/callable';
import type { Coordinates } from '@kinroam/domain/geo';
import {
  getSuggestionsContract,
  listSelectedCategories,
  MAX_TRIP_PLACE_IDS,
  suggestionPageSchema,
  type CategorySelection,
  type Suggestion,
  type SuggestionPage,
  type SuggestionRank,
} from '@kinroam/domain/suggestions';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { DIRECTORY_TIMEOUT_MS } from '../../../services/callFunction';
import { useIsOnline } from '../../../services/connectivity';
import { useUserId } from '../../../services/currentUser';
import { writeCacheEntry } from '../../../services/offlineCache';
import { useServices } from '../../../services/services';
import { useCacheEntry } from '../../../services/useCacheEntry';
import { useFamily } from '../../family/useFamily';
import { useAreTripsLoading, useRecentTripPlaceIds } from '../../trips/useTrips';
import type { SuggestionSettings } from './useSuggestionSettings';

const FIRST_CURSOR = null as SuggestionRank | null;

export interface SuggestionQuery extends SuggestionSettings {
  origin: Coordinates;
  selection: CategorySelection;
}

export interface SuggestionResults {
  /** Undefined while loading, and after a failure that leaves nothing to show. */
  suggestions: Suggestion[] | undefined;
  highlights: Suggestion[];
  error: Error | null;
  isShowingSavedData: boolean;
  hasMore: boolean;
  loadMore(): void;
  refresh(): Promise<unknown>;
}

/** It leaves out the device's position, so that a list keeps its identity while the family moves. */
export function getListName({ mode, destination, selection }: SuggestionQuery): string {
  return JSON.stringify(['suggestions', mode, selection, destination?.lat, destination?.lng]);
}

/** A review between two requests can move a place to a later page. */
function listUniqueSuggestions(pages: SuggestionPage[]): Suggestion[] {
  const suggestions = pages.flatMap((page) => page.suggestions);
  return [...new Map(suggestions.map((suggestion) => [suggestion.place.id, suggestion])).values()];
}

export function useSuggestions(query: SuggestionQuery): SuggestionResults {
  const { origin, mode } = query;
  const categories = listSelectedCategories(query.selection);
  const { callFunction } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { family, isLoading: isFamilyLoading } = useFamily();
  const children = family?.children ?? [];
  const areTripsLoading = useAreTripsLoading();
  const tripPlaceIds = useRecentTripPlaceIds().slice(0, MAX_TRIP_PLACE_IDS);
  const listName = getListName(query);

  async function fetchPage(cursor: SuggestionRank | null): Promise<SuggestionPage> {
    const request = { origin, mode, categories, children, tripPlaceIds, cursor };
    const page = await callFunction(getSuggestionsContract, request, { timeoutMs: DIRECTORY_TIMEOUT_MS });
    if (cursor === null) void writeCacheEntry(userId, listName, page);
    return page;
  }

  // `tripPlaceIds` is not in the key, so a card stays while it is being added to a trip. The query is always
  // stale, so the exclusions apply when the tab regains focus.
  const serverQuery = useInfiniteQuery({
    queryKey: [listName, origin, children, userId],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: isFocused && !isFamilyLoading && !areTripsLoading,
    staleTime: 0,
    placeholderData: (data, previousQuery) => (previousQuery?.queryKey[0] === listName ? data : undefined),
  });
  const isUnreachable = !isOnline || (serverQuery.isError && isTransientError(serverQuery.error));
  const needsStoredCopy = isUnreachable && serverQuery.data === undefined;
  const storedQuery = useCacheEntry(listName, suggestionPageSchema, needsStoredCopy);

  const pages = serverQuery.data?.pages ?? (storedQuery.data ? [storedQuery.data] : undefined);
  const isShowingSavedData = pages !== undefined && (!isOnline || serverQuery.isError || !serverQuery.data);
  const isLoading = serverQuery.isFetching || storedQuery.isFetching;
  return {
    suggestions: pages && listUniqueSuggestions(pages),
    highlights: pages?.[0]?.highlights ?? [],
    error: pages === undefined && !isLoading ? serverQuery.error : null,
    isShowingSavedData,
    hasMore: Boolean(pages?.at(-1)?.nextCursor),
    loadMore: () =>
      void (serverQuery.hasNextPage && !serverQuery.isFetchingNextPage && serverQuery.fetchNextPage()),
    refresh: serverQuery.refetch,
  };
}
