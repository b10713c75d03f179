import { collection, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

export const MESSAGE_PAGE_SIZE = 30;

function getSummariesCollection(firestore: Firestore, userId: string): Query {
  return collection(firestore, 'users', userId, 'conversationSummaries');
}

/** Newest first. */
export function createSummariesQuery(firestore: Firestore, userId: string): Query {
  return query(getSummariesCollection(firestore, userId), orderBy('updatedAt', 'desc'));
}

export function createUnreadSummariesQuery(firestore: Firestore, userId: string): Query {
  return query(getSummariesCollection(firestore, userId), where('unreadCount', '>', 0));
}

export function createRequestSummariesQuery(firestore: Firestore, userId: string): Query {
  return query(getSummariesCollection(firestore, userId), where('isRequest', '==', true));
}

/** Newest first. The rules refuse a query that could return a hidden message, or one before `startTime`. */
export function createMessagesQuery(firestore: Firestore, conversationId: string, startTime = 0): Query {
  const messages = collection(firestore, 'conversations', conversationId, 'messages');
  return query(
    messages,
    where('status', '==', 'sent'),
    where('sentAt', '>=', startTime),
    orderBy('sentAt', 'desc'),
  );
}

export function createRecentPostsQuery(firestore: Firestore): Query {
  return query(
    collection(firestore, 'posts'),
    where('status', '==', 'visible'),
    orderBy('createdAt', 'desc'),
  );
}
