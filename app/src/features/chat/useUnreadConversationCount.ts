import { conversationSummarySchema, filterSummaries } from '@kinroam/domain/chat';
import { useLiveList } from '../../services/useLiveList';
import { useAccess } from '../auth/useAccess';
import { useHiddenUserIds } from '../safety/useHiddenUserIds';
import { createRequestSummariesQuery, createUnreadSummariesQuery } from './chatQueries';

/** The badge shows "99+" from here on. */
const MAX_SUMMARY_COUNT = 100;

/** Counts the unanswered requests and the conversations with unread messages, however old they are. */
export function useUnreadConversationCount(): number {
  const hiddenUserIds = useHiddenUserIds();
  // A suspended member can neither answer a request nor mark a conversation as read.
  const isEnabled = useAccess('writer').isAllowed;
  const options = { schema: conversationSummarySchema, pageSize: MAX_SUMMARY_COUNT, isEnabled };
  const unread = useLiveList({
    ...options,
    name: 'unreadSummaries',
    createQuery: createUnreadSummariesQuery,
  });
  const requests = useLiveList({
    ...options,
    name: 'requestSummaries',
    createQuery: createRequestSummariesQuery,
  });

  const summaries = [unread, requests].flatMap(({ items }) => items ?? []);
  return new Set(filterSummaries(summaries, hiddenUserIds).map(({ id }) => id)).size;
}
