import { isTransientError, type ResponseOf } from '@kinroam/domain/callable';
import {
  countModerationQueuesContract,
  getModerationCaseContract,
  listModerationQueueContract,
  type CaseDetail,
  type QueueCursor,
  type QueueEntry,
  type QueueName,
} from '@kinroam/domain/moderation';
import type { ReportTarget } from '@kinroam/domain/safety';
import { MINUTE_MS } from '@kinroam/domain/time';
import { useInfiniteQuery, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../../services/connectivity';
import { useUserId } from '../../services/currentUser';
import { useServices } from '../../services/services';
import type { LiveListResult } from '../../services/useLiveList';
import { useAccess } from '../auth/useAccess';

// Nothing here uses the offline cache: evidence must not be stored on a volunteer's phone.

export const MODERATION_KEY = 'moderation';
const COUNT_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const FIRST_CURSOR = null as QueueCursor | null;

/** Empty while it loads, and for anybody but a moderator. */
export function useQueueCounts(): Partial<Record<QueueName, number>> {
  const { callFunction } = useServices();
  const { isAllowed } = useAccess('moderator');
  const { data } = useQuery<ResponseOf<typeof countModerationQueuesContract>>({
    queryKey: [MODERATION_KEY, 'counts', useUserId()],
    queryFn: () => callFunction(countModerationQueuesContract, {}),
    enabled: isAllowed,
    staleTime: 0,
    refetchInterval: COUNT_REFRESH_INTERVAL_MS,
  });
  return (isAllowed && data) || {};
}

export function useQueue(queue: QueueName): LiveListResult<QueueEntry> {
  const { callFunction } = useServices();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: [MODERATION_KEY, 'queue', queue, useUserId()],
    queryFn: ({ pageParam }) => callFunction(listModerationQueueContract, { queue, cursor: pageParam }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
  const items = query.data?.pages.flatMap((page) => page.entries);

  return {
    items,
    error: items === undefined || !isTransientError(query.error) ? query.error : null,
    hasMore: query.hasNextPage,
    isDisconnected: !isOnline || (isTransientError(query.error) && query.isError),
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    retry: () => void query.refetch(),
  };
}

export function useCase(target: ReportTarget): UseQueryResult<CaseDetail> {
  const { callFunction } = useServices();
  return useQuery({
    queryKey: [MODERATION_KEY, 'case', target, useUserId()],
    queryFn: () => callFunction(getModerationCaseContract, { target }),
    gcTime: 0,
  });
}

/** Returns a function that reloads the queues, their counts and any open case. */
export function useRefreshModeration(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [MODERATION_KEY] });
}
