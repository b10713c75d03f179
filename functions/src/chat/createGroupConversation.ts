import { OperationError } from '@kinroam/domain/callable';
import { createGroupConversationContract, type Conversation } from '@kinroam/domain/chat';
import { defineMemberOperation } from '../core/operation';
import { containsLink, containsListedWord, normalizeText } from '../safety/textRules';
import { createSummary, getConversationsCollection, getSummaryReference } from './conversationDocuments';
import { inviteToGroup } from './groupInvitations';
import { notifyRecipients } from './notifyRecipients';

/** Invited strangers read the title, and no moderator can hold or hide it. */
function requireAllowedTitle(title: string): void {
  const text = normalizeText(title);
  if (containsLink(text) || containsListedWord(text)) {
    throw new OperationError('group_title_not_allowed', 'title contains a link or a listed word.');
  }
}

export const createGroupConversation = defineMemberOperation(
  createGroupConversationContract,
  async (context, request) => {
    const { firestore, clock, user } = context;
    const invitedIds = [...new Set(request.invitedIds)];
    requireAllowedTitle(request.title);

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
      await inviteToGroup(context, transaction, conversation, invitedIds);
      const summary = createSummary(conversation, user.id, conversation.createdAt);
      transaction.set(getSummaryReference(firestore, user.id, conversation.id), summary);
      return true;
    });

    if (isCreated) await notifyRecipients(context, conversation, invitedIds);
    return {};
  },
);
