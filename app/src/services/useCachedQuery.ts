import { getErrorReason, isTransientError } from '@kinroam/domain/callable';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { useIsOnline } from './connectivity';
import { useUserId } from './currentUser';
import { removeCacheEntry, writeCacheEntry } from './offlineCache';
import { useCacheEntry } from './useCacheEntry';

interface CachedQueryOptions<Data> {
  /** The user id is appended, so invalidating this prefix works. */
  queryKey: QueryKey;
  schema: z.ZodType<Data>;
  fetchData(): Promise<Data>;
  isEnabled?: boolean;
}

export interface CachedQuery<Data> {
  data: Data | undefined;
  /** `data` may be out of date: the device is offline, or the last request failed. */
  isShowingSavedData: boolean;
  error: Error | null;
  isLoading: boolean;
  isFetching: boolean;
  refetch(): void;
}

/** A query that falls back to its last stored result when the server cannot be reached. */
export function useCachedQuery<Data>(options: CachedQueryOptions<Data>): CachedQuery<Data> {
  const { queryKey, schema, fetchData, isEnabled = true } = options;
  const userId = useUserId();
  const isOnline = useIsOnline();
  const cacheName = JSON.stringify(queryKey);

  const serverQuery = useQuery({
    queryKey: [...queryKey, userId],
    enabled: isEnabled,
    queryFn: async () => {
      try {
        const data = await fetchData();
        void writeCacheEntry(userId, cacheName, data);
        return data;
      } catch (error) {
        if (getErrorReason(error) === 'not_found') await removeCacheEntry(userId, cacheName);
        throw error;
      }
    },
  });

  const { error } = serverQuery;
  const isRefused = error !== null && !isTransientError(error);
  const isUnreachable = !isRefused && (!isOnline || serverQuery.errorUpdatedAt > serverQuery.dataUpdatedAt);
  const needsStoredCopy = isEnabled && isUnreachable && serverQuery.data === undefined;
  const storedQuery = useCacheEntry(cacheName, schema, needsStoredCopy);

  const data = isRefused ? undefined : (serverQuery.data ?? storedQuery.data ?? undefined);
  const isLoading = data === undefined && (serverQuery.isFetching || storedQuery.isFetching);
  return {
    data,
    isShowingSavedData: data !== undefined && isUnreachable,
    error: isLoading ? null : error,
    isLoading,
    isFetching: serverQuery.isFetching,
    refetch: () => void serverQuery.refetch(),
  };
}
