import type { Conversation, ConversationSummary } from './conversation';

export function isPeerHidden(
  { peerId }: Pick<ConversationSummary, 'peerId'>,
  hiddenUserIds: string[],
): boolean {
  return peerId !== null && hiddenUserIds.includes(peerId);
}

/** Removes the direct conversations with `hiddenUserIds`, and the previews of their group messages. */
export function filterSummaries(
  summaries: ConversationSummary[],
  hiddenUserIds: string[],
): ConversationSummary[] {
  return summaries
    .filter((summary) => !isPeerHidden(summary, hiddenUserIds))
    .map((summary) =>
      summary.lastMessage && hiddenUserIds.includes(summary.lastMessage.senderId)
        ? { ...summary, lastMessage: null }
        : summary,
    );
}

/** The other member of a direct conversation. Null for a group, and after that member's account is deleted. */
export function getPeerId({ kind, memberIds }: Conversation, userId: string | null): string | null {
  return kind === 'direct' ? (memberIds.find((memberId) => memberId !== userId) ?? null) : null;
}

/** The earliest `sentAt` that `userId` may read. */
export function getHistoryStartTime({ historyStartTimes }: Conversation, userId: string): number {
  return historyStartTimes?.[userId] ?? 0;
}
