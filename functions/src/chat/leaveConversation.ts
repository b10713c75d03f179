import {
  getConversationNotificationId,
  leaveConversationContract,
  MAX_REQUEST_MESSAGE_COUNT,
  type Conversation,
} from '@kinroam/domain/chat';
import { defineMemberOperation } from '../core/operation';
import { getInboxCollection } from '../notifications/notifyUser';
import { getConversationsCollection, getSummaryReference } from './conversationDocuments';

export function removeMember(conversation: Conversation, userId: string): Conversation {
  return {
    ...conversation,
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

export const leaveConversation = defineMemberOperation(
  leaveConversationContract,
  async ({ firestore, user }, { conversationId }) => {
    const reference = getConversationsCollection(firestore).doc(conversationId);
    const isEmpty = await firestore.runTransaction(async (transaction) => {
      const storedConversation = (await transaction.get(reference)).data();
      transaction.delete(getSummaryReference(firestore, user.id, conversationId));
      transaction.delete(
        getInboxCollection(firestore, user.id).doc(getConversationNotificationId(conversationId)),
      );
      if (!storedConversation?.memberIds.includes(user.id)) return false;

      const conversation = applyDeparture(storedConversation, user.id);
      transaction.set(reference, conversation);
      return conversation.memberIds.length === 0;
    });
    if (isEmpty) await firestore.recursiveDelete(reference);
    return {};
  },
);
