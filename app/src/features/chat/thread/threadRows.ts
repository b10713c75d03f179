import type { Message } from '@kinroam/domain/chat';
import { MINUTE_MS } from '@kinroam/domain/time';
import dayjs from 'dayjs';
import type { OutboxEntry } from '../outboxEntry';

/** A longer pause between one sender's messages starts a new run. */
const MAX_RUN_GAP_MS = 10 * MINUTE_MS;

interface ThreadMessage extends Pick<Message, 'id' | 'senderId' | 'text' | 'sentAt'> {
  deliveryStatus: OutboxEntry['status'];
}

/** Primitives only, and independent of later messages, so that a memoised row does not render again for a new one. */
export interface ThreadRow extends ThreadMessage {
  isOwn: boolean;
  startsDay: boolean;
  /** The first of one sender's consecutive messages. */
  startsRun: boolean;
}

interface ThreadContent {
  /** Newest first. */
  messages: Message[];
  outboxEntries: OutboxEntry[];
  userId: string;
  hiddenUserIds: string[];
}

function listThreadMessages({
  messages,
  outboxEntries,
  userId,
  hiddenUserIds,
}: ThreadContent): ThreadMessage[] {
  const deliveredMessages = messages
    .filter(({ senderId }) => !hiddenUserIds.includes(senderId))
    .map(({ id, senderId, text, sentAt }) => ({
      id,
      senderId,
      text,
      sentAt,
      deliveryStatus: 'sent' as const,
    }))
    .reverse();
  const queuedMessages = outboxEntries
    .filter((entry) => !messages.some(({ id }) => id === entry.id))
    .map(({ id, text, queuedAt, status }) => ({
      id,
      senderId: userId,
      text,
      sentAt: queuedAt,
      deliveryStatus: status,
    }));
  return [...deliveredMessages, ...queuedMessages];
}

/** Oldest first, followed by the undelivered messages. */
export function buildThreadRows(content: ThreadContent): ThreadRow[] {
  return listThreadMessages(content).map((message, index, threadMessages) => {
    const previous = threadMessages[index - 1];
    const startsDay = previous === undefined || dayjs(message.sentAt).isAfter(previous.sentAt, 'day');
    const startsRun =
      startsDay ||
      previous.senderId !== message.senderId ||
      message.sentAt - previous.sentAt > MAX_RUN_GAP_MS;
    return { ...message, isOwn: message.senderId === content.userId, startsDay, startsRun };
  });
}
