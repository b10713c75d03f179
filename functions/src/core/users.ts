import type { User } from '@kinroam/domain/membership';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from './collections';

export function getUsersCollection(firestore: Firestore): CollectionReference<User, User> {
  return getCollection<User>(firestore, 'users');
}

export function getUserReference(firestore: Firestore, userId: string): DocumentReference<User, User> {
  return getUsersCollection(firestore).doc(userId);
}
