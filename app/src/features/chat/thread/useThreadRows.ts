import { getHistoryStartTime, messageSchema, type Conversation } from '@kinroam/domain/chat';
import { useEffect, useEffectEvent } from 'react';
import { useLiveList, type LiveListResult } from '../../../services/useLiveList';
import { useHiddenUserIds } from '../../safety/useHiddenUserIds';
import { createMessagesQuery, MESSAGE_PAGE_SIZE } from '../chatQueries';
import type { OutboxEntry } from '../outboxEntry';
import { useOutbox } from '../useOutbox';
import { buildThreadRows, type ThreadRow } from './threadRows';

interface ThreadRows extends LiveListResult<ThreadRow> {
  /** A block separates the user from the sender of a loaded message. */
  hasHiddenSenders: boolean;
}

/** The live messages of a conversation, merged with its outbox. */
export function useThreadRows(
  conversation: Conversation,
  userId: string,
  showsHiddenSenders: boolean,
): ThreadRows {
  const conversationId = conversation.id;
  const startTime = getHistoryStartTime(conversation, userId);
  const hiddenUserIds = useHiddenUserIds();
  const { entries, removeEntries } = useOutbox();
  const list = useLiveList({
    name: startTime === 0 ? `messages:${conversationId}` : `messages:${conversationId}:${startTime}`,
    createQuery: (firestore) => createMessagesQuery(firestore, conversationId, startTime),
    schema: messageSchema,
    pageSize: MESSAGE_PAGE_SIZE,
    isEnabled: true,
  });
  const { items: messages } = list;
  const outboxEntries = entries.filter((entry) => entry.conversationId === conversationId);

  // A send whose reply was lost is marked as failed, though the server stored the message.
  function isFalseFailure(entry: OutboxEntry): boolean {
    return entry.status === 'failed' && (messages ?? []).some(({ id }) => id === entry.id);
  }
  const hasFalseFailure = outboxEntries.some(isFalseFailure);
  const removeFalseFailures = useEffectEvent(() => removeEntries(isFalseFailure));
  useEffect(() => {
    if (hasFalseFailure) removeFalseFailures();
  }, [hasFalseFailure]);

  const content = { outboxEntries, userId, hiddenUserIds: showsHiddenSenders ? [] : hiddenUserIds };
  return {
    ...list,
    items: messages && buildThreadRows({ ...content, messages }),
    hasHiddenSenders: (messages ?? []).some(({ senderId }) => hiddenUserIds.includes(senderId)),
  };
}
