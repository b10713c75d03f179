import { acceptConversationContract, type Conversation } from '@kinroam/domain/chat';
import type { Transaction } from 'firebase-admin/firestore';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import {
  createSummary,
  getConversationsCollection,
  getSummaryReference,
  requireOwnConversation,
} from './conversationDocuments';
import { deleteAcceptedInvitations } from './groupInvitations';

/** Ends the request for the caller, if it is one. It reads and then writes, so call it last in `transaction`. */
export async function acceptRequest(
  context: MemberContext,
  transaction: Transaction,
  conversation: Conversation,
): Promise<void> {
  const { firestore, clock, user } = context;
  if (!conversation.pendingMemberIds.includes(user.id)) return;
  const summaryReference = getSummaryReference(firestore, user.id, conversation.id);
  const storedSummary = (await transaction.get(summaryReference)).data();
  const summary = storedSummary ?? createSummary(conversation, user.id, clock.now());

  if (conversation.kind === 'group') await deleteAcceptedInvitations(context, transaction, conversation.id);
  const pendingMemberIds = conversation.pendingMemberIds.filter((memberId) => memberId !== user.id);
  transaction.update(getConversationsCollection(firestore).doc(conversation.id), { pendingMemberIds });
  transaction.set(summaryReference, { ...summary, isRequest: false });
}

export const acceptConversation = defineMemberOperation(
  acceptConversationContract,
  async (context, request) => {
    await context.firestore.runTransaction(async (transaction) => {
      const conversation = await requireOwnConversation(context, transaction, request.conversationId);
      await acceptRequest(context, transaction, conversation);
    });
    return {};
  },
);
