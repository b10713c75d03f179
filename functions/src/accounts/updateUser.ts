import { OperationError } from '@kinroam/domain/callable';
import type { User } from '@kinroam/domain/membership';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getUserReference } from '../core/users';

/** Applies the changes that `getChanges` derives from the current user document, in one transaction. */
export function updateUser(
  firestore: Firestore,
  userId: string,
  getChanges: (user: User, transaction: Transaction) => Promise<Partial<User>>,
): Promise<User> {
  const reference = getUserReference(firestore, userId);
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (user === undefined) throw new OperationError('not_found', `User ${userId} has no user document.`);
    const changes = await getChanges(user, transaction);
    transaction.set(reference, { ...user, ...changes });
    return { ...user, ...changes };
  });
}
