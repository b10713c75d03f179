import type { Message } from '@kinroam/domain/chat';
import type { ContextMessage } from '@kinroam/domain/moderation';
import type { Firestore } from 'firebase-admin/firestore';
import {
  getConversationsCollection,
  getMessagesCollection,
  getSummaryReference,
} from '../../chat/conversationDocuments';
import { createSnapshot, type TargetLoader } from './loadedTarget';

/** On each side of the reported message. */
const CONTEXT_MESSAGE_COUNT = 2;

async function readContextMessages(firestore: Firestore, message: Message): Promise<ContextMessage[]> {
  const query = getMessagesCollection(firestore, message.conversationId).limit(CONTEXT_MESSAGE_COUNT);
  const [earlier, later] = await Promise.all([
    query.orderBy('sentAt', 'desc').startAfter(message.sentAt).get(),
    query.orderBy('sentAt').startAfter(message.sentAt).get(),
  ]);
  return [...earlier.docs.reverse(), ...later.docs]
    .map((document) => document.data())
    .map(({ text, senderId, sentAt }) => ({
      text,
      isFromAuthor: senderId === message.senderId,
      isBefore: sentAt < message.sentAt,
    }));
}

export const loadMessage: TargetLoader = async ({ firestore }, transaction, { id, parentId }) => {
  if (parentId === null) return null;
  const reference = getMessagesCollection(firestore, parentId).doc(id);
  const message = (await transaction.get(reference)).data();
  if (message === undefined) return null;

  const conversation = (await transaction.get(getConversationsCollection(firestore).doc(parentId))).data();
  const memberIds = conversation?.memberIds ?? [];
  const summaries = await Promise.all(
    memberIds.map((memberId) => transaction.get(getSummaryReference(firestore, memberId, parentId))),
  );

  return {
    authorId: message.senderId,
    status: message.status === 'sent' ? 'visible' : 'hidden',
    version: message.sentAt,
    snapshot: createSnapshot({ text: message.text }),
    isAccessibleTo: (userId) => memberIds.includes(userId),
    readContextMessages: () => readContextMessages(firestore, message),
    setStatus(status) {
      transaction.update(reference, { status: status === 'visible' ? 'sent' : 'hidden' });
      if (status === 'visible') return;
      for (const summary of summaries) {
        if (summary.data()?.lastMessage?.id === id) transaction.update(summary.ref, { lastMessage: null });
      }
    },
  };
};
