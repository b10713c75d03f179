import type { Block, HiddenUsers } from '@kinroam/domain/safety';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { getUserReference } from '../core/users';

export function getBlocksCollection(
  firestore: Firestore,
  blockerId: string,
): CollectionReference<Block, Block> {
  return getCollection<Block>(getUserReference(firestore, blockerId), 'blocks');
}

export function getHiddenUsersReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<HiddenUsers, HiddenUsers> {
  return getCollection<HiddenUsers>(getUserReference(firestore, userId), 'visibility').doc('hiddenUsers');
}

/** The members whom `userId` blocks or is blocked by. */
export async function getHiddenUserIds(firestore: Firestore, userId: string): Promise<string[]> {
  return (await getHiddenUsersReference(firestore, userId).get()).data()?.hiddenUserIds ?? [];
}
