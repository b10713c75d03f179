import type { Conversation, ConversationSummary } from './conversation';

/** Removes the direct conversations with `hiddenUserIds`, and the previews of their group messages. */
export function filterSummaries(
  summaries: ConversationSummary[],
  hiddenUserIds: string[],
): ConversationSummary[] {
  return summaries
    .filter(({ peerId }) => peerId === null || !hiddenUserIds.includes(peerId))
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
