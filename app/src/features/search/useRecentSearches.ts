import { getResultLocation, searchResultSchema, type SearchResult } from '@kinroam/domain/search';
import { z } from 'zod';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';

const MAX_RECENT_SEARCHES = 20;

const RECENT_SEARCHES_STATE: StoredStateDefinition<SearchResult[]> = {
  name: 'recentSearches',
  schema: z.array(searchResultSchema),
  defaultValue: [],
  scope: 'user',
};

interface RecentSearches {
  /** The results that the user chose, latest first. */
  recentResults: SearchResult[];
  isLoaded: boolean;
  addRecentResult(result: SearchResult): Promise<void>;
  clearRecentResults(): Promise<void>;
}

export function useRecentSearches(): RecentSearches {
  const { value, isLoaded, updateValue, resetValue } = useStoredState(RECENT_SEARCHES_STATE);

  function addRecentResult(result: SearchResult): Promise<void> {
    const { id } = getResultLocation(result);
    return updateValue((results) => {
      const otherResults = results.filter((recentResult) => getResultLocation(recentResult).id !== id);
      return [result, ...otherResults].slice(0, MAX_RECENT_SEARCHES);
    });
  }

  return { recentResults: value, isLoaded, addRecentResult, clearRecentResults: resetValue };
}
