import { openDirectConversationContract } from '@kinroam/domain/chat';
import { defineMemberOperation } from '../core/operation';
import { checkDailyLimit } from '../safety/checkDailyLimit';
import { acceptRequest } from './acceptConversation';
import { getConversationsCollection, getDirectConversationId } from './conversationDocuments';
import { requireContactableMembers } from './requireContactableMembers';

export const openDirectConversation = defineMemberOperation(
  openDirectConversationContract,
  async (context, { peerId }) => {
    const { firestore, clock, user } = context;
    await requireContactableMembers(context, [peerId]);
    const memberIds = [user.id, peerId].sort();
    const conversationId = getDirectConversationId(memberIds);
    const reference = getConversationsCollection(firestore).doc(conversationId);

    await firestore.runTransaction(async (transaction) => {
      const storedConversation = (await transaction.get(reference)).data();
      if (storedConversation) return acceptRequest(context, transaction, storedConversation);

      const recordCreation = await checkDailyLimit(context, transaction, 'conversation');
      // It appears in the members' lists with its first message.
      transaction.set(reference, {
        id: conversationId,
        kind: 'direct',
        title: null,
        memberIds,
        pendingMemberIds: [peerId],
        requestMessageCount: 0,
        createdAt: clock.now(),
      });
      recordCreation();
    });
    return { conversationId };
  },
);
