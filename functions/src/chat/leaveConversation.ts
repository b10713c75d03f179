import {
  getConversationNotificationId,
  leaveConversationContract,
  MAX_REQUEST_MESSAGE_COUNT,
  type Conversation,
} from '@kinroam/domain/chat';
import type { Firestore } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
import { getInboxCollection } from '../notifications/notifyUser';
import { getConversationsCollection, getSummaryReference } from './conversationDocuments';

export function removeMember(conversation: Conversation, userId: string): Conversation {
  const { [userId]: _removedTime, ...historyStartTimes } = conversation.historyStartTimes ?? {};
  return {
    ...conversation,
    historyStartTimes,
    memberIds: conversation.memberIds.filter((memberId) => memberId !== userId),
    pendingMemberIds: conversation.pendingMemberIds.filter((memberId) => memberId !== userId),
  };
}

function applyDeparture(conversation: Conversation, userId: string): Conversation {
  if (conversation.kind === 'group') return removeMember(conversation, userId);
  // A declined request stays pending with no message left, so it cannot be sent again.
  const isRequest = conversation.pendingMemberIds.includes(userId);
  return isRequest ? { ...conversation, requestMessageCount: MAX_REQUEST_MESSAGE_COUNT } : conversation;
}

/** Leaves a group, declines a request, or removes a direct conversation from the list of `userId`. Idempotent. */
export async function leaveConversationAs(
  firestore: Firestore,
  userId: string,
  conversationId: string,
): Promise<void> {
  const reference = getConversationsCollection(firestore).doc(conversationId);
  const isEmpty = await firestore.runTransaction(async (transaction) => {
    const storedConversation = (await transaction.get(reference)).data();
    transaction.delete(getSummaryReference(firestore, userId, conversationId));
    transaction.delete(
      getInboxCollection(firestore, userId).doc(getConversationNotificationId(conversationId)),
    );
    if (!storedConversation?.memberIds.includes(userId)) return false;

    const conversation = applyDeparture(storedConversation, userId);
    transaction.set(reference, conversation);
    return conversation.memberIds.length === 0;
  });
  if (isEmpty) await firestore.recursiveDelete(reference);
}

export const leaveConversation = defineMemberOperation(
  leaveConversationContract,
  async ({ firestore, user }, { conversationId }) => {
    await leaveConversationAs(firestore, user.id, conversationId);
    return {};
  },
);
