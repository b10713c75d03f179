import { createGroupConversationContract, type Conversation } from '@kinroam/domain/chat';
import { defineMemberOperation } from '../core/operation';
import { checkDailyLimit } from '../safety/checkDailyLimit';
import { createSummary, getConversationsCollection, getSummaryReference } from './conversationDocuments';
import { notifyRecipients } from './notifyRecipients';
import { requireContactableMembers } from './requireContactableMembers';

export const createGroupConversation = defineMemberOperation(
  createGroupConversationContract,
  async (context, request) => {
    const { firestore, clock, user } = context;
    const invitedIds = [...new Set(request.invitedIds)];
    await requireContactableMembers(context, invitedIds);

    const conversation: Conversation = {
      id: request.conversationId,
      kind: 'group',
      title: request.title,
      memberIds: [user.id, ...invitedIds],
      pendingMemberIds: invitedIds,
      requestMessageCount: 0,
      createdAt: clock.now(),
    };
    const reference = getConversationsCollection(firestore).doc(conversation.id);

    const isCreated = await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) return false;
      const recordCreation = await checkDailyLimit(context, transaction, 'conversation');
      transaction.set(reference, conversation);
      for (const memberId of conversation.memberIds) {
        const summary = createSummary(conversation, memberId, conversation.createdAt);
        transaction.set(getSummaryReference(firestore, memberId, conversation.id), summary);
      }
      recordCreation();
      return true;
    });

    if (isCreated) await notifyRecipients(context, conversation, invitedIds);
    return {};
  },
);
