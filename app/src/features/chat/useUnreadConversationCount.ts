import { useAccess } from '../auth/useAccess';
import { useConversationSummaries } from './useConversationSummaries';

/** Counts the unanswered requests and the conversations with unread messages. */
export function useUnreadConversationCount(): number {
  const { items = [] } = useConversationSummaries();
  // A suspended member can neither answer a request nor mark a conversation as read.
  if (!useAccess('writer').isAllowed) return 0;
  return items.filter(({ isRequest, unreadCount }) => isRequest || unreadCount > 0).length;
}
