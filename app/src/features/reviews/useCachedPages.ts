import { isTransientError } from '@kinroam/domain/callable';
import type { PageCursor } from '@kinroam/domain/reviews';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { useIsOnline } from '../../services/connectivity';
import { useUserId } from '../../services/currentUser';
import { readCacheEntry, writeCacheEntry } from '../../services/offlineCache';
import { getRecoveryInterval, RECOVERY_INTERVAL_MS } from '../../services/queryClient';
import type { LiveListResult } from '../../services/useLiveList';

interface CachedPagesOptions<Page, Item> {
  /** The user id is appended, so invalidating this prefix works. */
  queryKey: QueryKey;
  schema: z.ZodType<Page>;
  fetchPage(cursor: PageCursor | null): Promise<Page>;
  getItems(page: Page): Item[];
}

const FIRST_CURSOR = null as PageCursor | null;

function hasStoredCopy(data: { pages: { isStoredCopy: boolean }[] } | undefined): boolean {
  return data?.pages.some(({ isStoredCopy }) => isStoredCopy) ?? false;
}

/** A paged list from a callable. When the server cannot be reached, each page falls back to its stored copy. */
export function useCachedPages<Page extends { nextCursor: PageCursor | null }, Item>(
  options: CachedPagesOptions<Page, Item>,
): LiveListResult<Item> {
  const { queryKey, schema, fetchPage, getItems } = options;
  const userId = useUserId();
  const isOnline = useIsOnline();

  async function loadPage(cursor: PageCursor | null): Promise<{ page: Page; isStoredCopy: boolean }> {
    const cacheName = JSON.stringify([...queryKey, cursor]);
    try {
      const page = await fetchPage(cursor);
      void writeCacheEntry(userId, cacheName, page);
      return { page, isStoredCopy: false };
    } catch (error) {
      const page = isTransientError(error) ? await readCacheEntry(userId, cacheName, schema) : null;
      if (page === null) throw error;
      return { page, isStoredCopy: true };
    }
  }

  const query = useInfiniteQuery({
    queryKey: [...queryKey, userId],
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: ({ page }) => page.nextCursor,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) =>
      isOnline && hasStoredCopy(state.data) ? RECOVERY_INTERVAL_MS : getRecoveryInterval({ state }),
  });
  const pages = query.data?.pages;

  return {
    items: pages?.flatMap(({ page }) => getItems(page)),
    error: pages === undefined || !isTransientError(query.error) ? query.error : null,
    hasMore: query.hasNextPage,
    isDisconnected: !isOnline || hasStoredCopy(query.data) || query.isError,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    retry: () => void query.refetch(),
  };
}
