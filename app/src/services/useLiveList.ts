import { OperationError } from '@kinroam/domain/callable';
import { SECOND_MS } from '@kinroam/domain/time';
import type { Firestore, Query } from 'firebase/firestore';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { z } from 'zod';
import { useIsOnline } from './connectivity';
import { useUserId } from './currentUser';
import { startLiveList, type LiveList, type LiveListState } from './liveList';
import { writeCacheEntry } from './offlineCache';
import { useServices } from './services';
import { useCacheEntry } from './useCacheEntry';

/** A healthy listener also answers from cache for a moment, when it starts or a document leaves it. */
const DISCONNECT_DELAY_MS = 3 * SECOND_MS;

export interface LiveListOptions<Item> {
  /** Identifies the query: the list restarts when it changes. */
  name: string;
  /** An ordered query without a limit, for the signed-in `userId`. */
  createQuery(firestore: Firestore, userId: string): Query;
  schema: z.ZodType<Item>;
  pageSize: number;
  isEnabled: boolean;
}

export interface LiveListResult<Item> {
  /** Undefined while loading, and after a failure that leaves nothing to show. */
  items: Item[] | undefined;
  /** The device is offline or the listener has dropped; `items` is the last known copy. */
  isDisconnected: boolean;
  /** Set when there is nothing to show. */
  error: Error | null;
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

/** True once `condition` has held for `delayMs`. */
function useDelayedCondition(condition: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  if (!condition && hasElapsed) setHasElapsed(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [condition, delayMs]);
  return condition && hasElapsed;
}

/** A paged Firestore query in real time. Its first page is stored, for use offline. */
export function useLiveList<Item>(options: LiveListOptions<Item>): LiveListResult<Item> {
  const { name, createQuery, schema, pageSize, isEnabled } = options;
  const { firestore } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const listRef = useRef<LiveList>(null);
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<{ key: string; state: LiveListState<Item> }>();
  const key = `${userId}:${name}:${attempt}`;
  const cacheName = `liveList:${name}`;

  const startList = useEffectEvent((ownerId: string) =>
    startLiveList(createQuery(firestore, ownerId), schema, pageSize, (state) => {
      setLatest({ key, state });
      if (state.items && !state.isFromCache)
        void writeCacheEntry(ownerId, cacheName, state.items.slice(0, pageSize));
    }),
  );
  useEffect(() => {
    if (!isEnabled || userId === null) return;
    const list = startList(userId);
    listRef.current = list;
    return () => {
      list.stop();
      listRef.current = null;
    };
  }, [isEnabled, userId, key]);

  const state = isEnabled && latest?.key === key ? latest.state : undefined;
  const isDropped = useDelayedCondition(state?.isFromCache ?? false, DISCONNECT_DELAY_MS);
  const isDisconnected = !isOnline || isDropped;
  const storedQuery = useCacheEntry(cacheName, z.array(schema), isEnabled && isDisconnected && !state?.items);

  function getError(): Error | null {
    if (state?.error) return state.error;
    const hasNoCopy = isDisconnected && !state?.items && storedQuery.data === null;
    return hasNoCopy ? new OperationError('unreachable', `List "${name}" has no stored copy.`) : null;
  }

  const error = getError();
  return {
    items: error || !isEnabled ? undefined : (state?.items ?? storedQuery.data ?? undefined),
    isDisconnected,
    error,
    hasMore: state?.hasMore ?? false,
    loadMore: () => listRef.current?.loadMore(),
    retry: () => setAttempt(attempt + 1),
  };
}
