import { OperationError } from '@kinroam/domain/callable';
import { getPeerId, type Conversation, type ConversationSummary, type Message } from '@kinroam/domain/chat';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { computeHash } from '../core/computeHash';
import type { MemberContext } from '../core/operation';
import { getUserReference } from '../core/users';

export function getConversationsCollection(
  firestore: Firestore,
): CollectionReference<Conversation, Conversation> {
  return getCollection<Conversation>(firestore, 'conversations');
}

/** The same for either order of `memberIds`. */
export function getDirectConversationId(memberIds: string[]): string {
  return computeHash([...memberIds].sort().join('/'));
}

export function getMessagesCollection(
  firestore: Firestore,
  conversationId: string,
): CollectionReference<Message, Message> {
  return getCollection<Message>(getConversationsCollection(firestore).doc(conversationId), 'messages');
}

export function getSummaryReference(
  firestore: Firestore,
  userId: string,
  conversationId: string,
): DocumentReference<ConversationSummary, ConversationSummary> {
  const userReference = getUserReference(firestore, userId);
  return getCollection<ConversationSummary>(userReference, 'conversationSummaries').doc(conversationId);
}

/** The row that `userId` sees for `conversation` before any message. */
export function createSummary(
  conversation: Conversation,
  userId: string,
  updatedAt: number,
): ConversationSummary {
  const { id, kind, title, pendingMemberIds } = conversation;
  const peerId = getPeerId(conversation, userId);
  const isRequest = pendingMemberIds.includes(userId);
  return { id, kind, title, peerId, isRequest, unreadCount: 0, lastMessage: null, updatedAt };
}

export async function requireOwnConversation(
  { firestore, user }: MemberContext,
  transaction: Transaction,
  conversationId: string,
): Promise<Conversation> {
  const conversation = (
    await transaction.get(getConversationsCollection(firestore).doc(conversationId))
  ).data();
  if (!conversation?.memberIds.includes(user.id)) {
    throw new OperationError('not_found', `User ${user.id} is not in conversation ${conversationId}.`);
  }
  return conversation;
}
