import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';

export const ACCOUNT_DELETIONS_COLLECTION = 'accountDeletions';

/** The document `accountDeletions/{userId}`. It exists from the request until the deletion is complete. */
export interface AccountDeletion {
  shouldDeleteReviews: boolean;
}

export function getAccountDeletionsCollection(
  firestore: Firestore,
): CollectionReference<AccountDeletion, AccountDeletion> {
  return getCollection<AccountDeletion>(firestore, ACCOUNT_DELETIONS_COLLECTION);
}
