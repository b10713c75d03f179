import { messageSchema } from '@kinroam/domain/chat';
import { useEffect, useEffectEvent } from 'react';
import { useLiveList, type LiveListResult } from '../../../services/useLiveList';
import { useHiddenUserIds } from '../../safety/useHiddenUserIds';
import { createMessagesQuery, MESSAGE_PAGE_SIZE } from '../chatQueries';
import type { OutboxEntry } from '../outboxEntry';
import { useOutbox } from '../useOutbox';
import { buildThreadRows, type ThreadRow } from './threadRows';

/** The live messages of a conversation, merged with its outbox. */
export function useThreadRows(conversationId: string, userId: string): LiveListResult<ThreadRow> {
  const hiddenUserIds = useHiddenUserIds();
  const { entries, removeEntries } = useOutbox();
  const list = useLiveList({
    name: `messages:${conversationId}`,
    createQuery: (firestore) => createMessagesQuery(firestore, conversationId),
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

  return { ...list, items: messages && buildThreadRows({ messages, outboxEntries, userId, hiddenUserIds }) };
}
