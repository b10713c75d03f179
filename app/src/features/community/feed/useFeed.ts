import {
  FEED_PAGE_SIZE,
  getFeedCutoff,
  postSchema,
  type Post,
  type TopicGroupId,
} from '@kinroam/domain/community';
import { useState } from 'react';
import { useUserId } from '../../../services/currentUser';
import type { LiveListResult } from '../../../services/useLiveList';
import { createFeedQuery } from '../communityQueries';
import { usePostedDraftCleanup } from '../composer/usePostedDraftCleanup';
import { useAuthoredList } from '../useAuthoredList';

interface FeedState extends LiveListResult<Post> {
  /** Changes whenever posts are revealed at the top. */
  cutoff: number;
  hasNewPosts: boolean;
  revealNewPosts(): void;
}

/** An empty `groupIds` selects every post. Remount the caller when it changes. */
export function useFeed(groupIds: TopicGroupId[]): FeedState {
  const list = useAuthoredList({
    name: `feed:${groupIds}`,
    createQuery: (firestore, userId) => createFeedQuery(firestore, userId, groupIds),
    schema: postSchema,
    pageSize: FEED_PAGE_SIZE,
  });
  usePostedDraftCleanup(list.items ?? []);

  const [previousCutoff, setCutoff] = useState(0);
  const cutoff = getFeedCutoff(list.items ?? [], previousCutoff, useUserId());
  if (cutoff !== previousCutoff) setCutoff(cutoff);

  const newestCreatedAt = list.items?.[0]?.createdAt ?? 0;
  return {
    ...list,
    items: list.items?.filter(({ createdAt }) => createdAt <= cutoff),
    cutoff,
    hasNewPosts: newestCreatedAt > cutoff,
    revealNewPosts: () => setCutoff(newestCreatedAt),
  };
}
