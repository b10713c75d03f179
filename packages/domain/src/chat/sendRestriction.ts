import { countRemainingRequestMessages, type Conversation } from './conversation';
import { getPeerId } from './visibility';

export type SendRestriction = 'peer_unavailable' | 'own_request_pending' | 'request_limit_reached';

/** Returns why `senderId` cannot write in `conversation`, or null when they can. */
export function getSendRestriction(
  conversation: Conversation,
  senderId: string,
  hiddenUserIds: string[],
): SendRestriction | null {
  const peerId = getPeerId(conversation, senderId);
  const isPeerUnavailable = peerId === null || hiddenUserIds.includes(peerId);
  if (conversation.kind === 'direct' && isPeerUnavailable) return 'peer_unavailable';
  if (conversation.pendingMemberIds.includes(senderId)) return 'own_request_pending';
  return countRemainingRequestMessages(conversation) === 0 ? 'request_limit_reached' : null;
}
