import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useUserId } from './currentUser';
import { readCacheEntry } from './offlineCache';

/** The current user's stored copy called `name`, read while `isEnabled`. `data` is null when there is none. */
export function useCacheEntry<Value>(
  name: string,
  schema: z.ZodType<Value>,
  isEnabled: boolean,
): UseQueryResult<Value | null> {
  const userId = useUserId();
  return useQuery({
    queryKey: ['offlineCache', name, userId],
    queryFn: () => readCacheEntry(userId, name, schema),
    enabled: isEnabled,
    // `writeCacheEntry` does not update this query, so each new observer reads storage again.
    gcTime: 0,
  });
}
