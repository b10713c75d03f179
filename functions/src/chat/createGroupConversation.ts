import { OperationError } from '@kinroam/domain/callable';
import { createGroupConversationContract, getSendRestriction, type Conversation } from '@kinroam/domain/chat';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { checkDailyLimit } from '../safety/checkDailyLimit';
import { containsLink, containsListedWord, normalizeText } from '../safety/textRules';
import {
  createSummary,
  getConversationsCollection,
  getDirectConversationId,
  getSummaryReference,
} from './conversationDocuments';
import { notifyRecipients } from './notifyRecipients';
import { requireContactableMembers } from './requireContactableMembers';

/** Invited strangers read the title, and no moderator can hold or hide it. */
function requireAllowedTitle(title: string): void {
  const text = normalizeText(title);
  if (containsLink(text) || containsListedWord(text)) {
    throw new OperationError('group_title_not_allowed', 'title contains a link or a listed word.');
  }
}

/** An invitation would otherwise bypass a direct request that was declined or has reached its message limit. */
async function requireNoExhaustedRequest(
  { firestore, user }: MemberContext,
  invitedId: string,
): Promise<void> {
  const reference = getConversationsCollection(firestore).doc(getDirectConversationId([user.id, invitedId]));
  const conversation = (await reference.get()).data();
  if (conversation && getSendRestriction(conversation, user.id, []) === 'request_limit_reached') {
    throw new OperationError(
      'invitee_request_pending',
      `User ${invitedId} has not accepted the request of user ${user.id}.`,
    );
  }
}

export const createGroupConversation = defineMemberOperation(
  createGroupConversationContract,
  async (context, request) => {
    const { firestore, clock, user } = context;
    const invitedIds = [...new Set(request.invitedIds)];
    requireAllowedTitle(request.title);
    await requireContactableMembers(context, invitedIds);
    await Promise.all(invitedIds.map((invitedId) => requireNoExhaustedRequest(context, invitedId)));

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
