import { OperationError } from '@kinroam/domain/callable';
import {
  getSendRestriction,
  MAX_MESSAGE_PREVIEW_LENGTH,
  MAX_REQUEST_MESSAGE_COUNT,
  sendMessageContract,
  type Conversation,
  type Message,
} from '@kinroam/domain/chat';
import { MINUTE_MS } from '@kinroam/domain/time';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
import { checkRateLimit } from '../core/rateLimits';
import { getHiddenUserIds } from '../safety/blocks';
import {
  createSummary,
  getConversationsCollection,
  getMessagesCollection,
  getSummaryReference,
  requireOwnConversation,
} from './conversationDocuments';
import { notifyRecipients } from './notifyRecipients';

const MESSAGE_RATE_LIMIT = { name: 'message', maxCount: 200, windowMs: 10 * MINUTE_MS };

function requireCanSend(conversation: Conversation, senderId: string, hiddenUserIds: string[]): void {
  const restriction = getSendRestriction(conversation, senderId, hiddenUserIds);
  if (restriction === null) return;
  throw new OperationError(
    restriction === 'peer_unavailable' ? 'member_unavailable' : 'request_not_accepted',
    `User ${senderId} cannot send in conversation ${conversation.id}: ${restriction}.`,
  );
}

function isSentToPendingMembers({ pendingMemberIds, requestMessageCount }: Conversation): boolean {
  return pendingMemberIds.length > 0 && requestMessageCount < MAX_REQUEST_MESSAGE_COUNT;
}

function listRecipientIds(conversation: Conversation, senderId: string, hiddenUserIds: string[]): string[] {
  const skippedPendingIds = isSentToPendingMembers(conversation) ? [] : conversation.pendingMemberIds;
  const excludedIds = [senderId, ...hiddenUserIds, ...skippedPendingIds];
  return conversation.memberIds.filter((memberId) => !excludedIds.includes(memberId));
}

function writeSummaries(
  firestore: Firestore,
  transaction: Transaction,
  conversation: Conversation,
  { id, senderId, text, sentAt }: Message,
  recipientIds: string[],
): void {
  const lastMessage = { id, senderId, text: [...text].slice(0, MAX_MESSAGE_PREVIEW_LENGTH).join('') };
  for (const memberId of [senderId, ...recipientIds]) {
    const unreadCount = memberId === senderId ? 0 : FieldValue.increment(1);
    const summary = { ...createSummary(conversation, memberId, sentAt), lastMessage, unreadCount };
    transaction.set(getSummaryReference(firestore, memberId, conversation.id), summary, { merge: true });
  }
}

export const sendMessage = defineMemberOperation(sendMessageContract, async (context, request) => {
  const { firestore, clock, user } = context;
  const { conversationId, messageId, text } = request;
  const messageReference = getMessagesCollection(firestore, conversationId).doc(messageId);
  const hiddenUserIds = await getHiddenUserIds(firestore, user.id);

  const delivery = await firestore.runTransaction(async (transaction) => {
    const conversation = await requireOwnConversation(context, transaction, conversationId);
    if ((await transaction.get(messageReference)).exists) return null;
    requireCanSend(conversation, user.id, hiddenUserIds);
    const recordMessage = await checkRateLimit(context, transaction, MESSAGE_RATE_LIMIT, user.id);

    const sentAt = clock.now();
    const message: Message = {
      id: messageId,
      conversationId,
      senderId: user.id,
      text,
      status: 'sent',
      sentAt,
    };
    const recipientIds = listRecipientIds(conversation, user.id, hiddenUserIds);
    transaction.set(messageReference, message);
    writeSummaries(firestore, transaction, conversation, message, recipientIds);
    if (isSentToPendingMembers(conversation)) {
      const requestMessageCount = conversation.requestMessageCount + 1;
      transaction.update(getConversationsCollection(firestore).doc(conversationId), { requestMessageCount });
    }
    recordMessage();
    return { conversation, recipientIds };
  });

  if (delivery !== null) await notifyRecipients(context, delivery.conversation, delivery.recipientIds);
  return {};
});
