import { getErrorReason, OperationError } from '@kinroam/domain/callable';
import { sendMessageContract } from '@kinroam/domain/chat';
import { SECOND_MS } from '@kinroam/domain/time';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../services/connectivity';
import { useServices } from '../../services/services';
import { useReportUnsyncedEdits } from '../auth/unsyncedEdits';
import type { OutboxEntry } from './outboxEntry';
import { useOutbox } from './useOutbox';

/** The reply can arrive before the listener's snapshot, so a sent entry stays this long to keep its bubble. */
const SENT_ENTRY_RETENTION_MS = 10 * SECOND_MS;

/** Sends the outbox one message at a time, on every screen. */
export function useOutboxSender(): void {
  const { callFunction } = useServices();
  const isOnline = useIsOnline();
  const { entries, settleEntry, removeEntries } = useOutbox();
  useReportUnsyncedEdits(entries.filter(({ status }) => status !== 'sent').length);

  const sendEntry = useEffectEvent(async ({ id, conversationId, text }: OutboxEntry) => {
    try {
      await callFunction(sendMessageContract, { conversationId, messageId: id, text });
      settleEntry(id, null);
    } catch (error) {
      const retryAt = error instanceof OperationError ? error.retryAt : null;
      settleEntry(id, { reason: getErrorReason(error), retryAt });
    }
  });
  const nextEntry = isOnline ? entries.find(({ status }) => status === 'sending') : undefined;
  useEffect(() => {
    if (nextEntry) void sendEntry(nextEntry);
  }, [nextEntry]);

  const removeSentEntries = useEffectEvent(() => removeEntries(({ status }) => status === 'sent'));
  const lastSentEntry = entries.filter(({ status }) => status === 'sent').at(-1);
  useEffect(() => {
    if (!lastSentEntry) return;
    const timer = setTimeout(() => removeSentEntries(), SENT_ENTRY_RETENTION_MS);
    return () => clearTimeout(timer);
  }, [lastSentEntry]);
}
