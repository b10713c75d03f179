import { collection, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

export const MESSAGE_PAGE_SIZE = 30;

/** Newest first. */
export function createSummariesQuery(firestore: Firestore, userId: string): Query {
  return query(collection(firestore, 'users', userId, 'conversationSummaries'), orderBy('updatedAt', 'desc'));
}

/** Newest first. The rules refuse a query that could return a hidden message. */
export function createMessagesQuery(firestore: Firestore, conversationId: string): Query {
  const messages = collection(firestore, 'conversations', conversationId, 'messages');
  return query(messages, where('status', '==', 'sent'), orderBy('sentAt', 'desc'));
}

export function createRecentPostsQuery(firestore: Firestore): Query {
  return query(
    collection(firestore, 'posts'),
    where('status', '==', 'visible'),
    orderBy('createdAt', 'desc'),
  );
}
