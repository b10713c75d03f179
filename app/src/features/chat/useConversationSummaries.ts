import {
  conversationSummarySchema,
  filterSummaries,
  isPeerHidden,
  type ConversationSummary,
} from '@kinroam/domain/chat';
import { useLiveList, type LiveListResult } from '../../services/useLiveList';
import { useAccess } from '../auth/useAccess';
import { useHiddenUserIds } from '../safety/useHiddenUserIds';
import { createSummariesQuery } from './chatQueries';

const SUMMARY_PAGE_SIZE = 30;

interface ConversationSummaries extends LiveListResult<ConversationSummary> {
  /** The loaded direct conversations that a block excludes from `items`. */
  hiddenItems: ConversationSummary[] | undefined;
}

export function useConversationSummaries(): ConversationSummaries {
  const hiddenUserIds = useHiddenUserIds();
  const list = useLiveList({
    name: 'conversationSummaries',
    createQuery: createSummariesQuery,
    schema: conversationSummarySchema,
    pageSize: SUMMARY_PAGE_SIZE,
    isEnabled: useAccess('reader').isAllowed,
  });
  return {
    ...list,
    items: list.items && filterSummaries(list.items, hiddenUserIds),
    hiddenItems: list.items?.filter((summary) => isPeerHidden(summary, hiddenUserIds)),
  };
}
