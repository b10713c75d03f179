import { OperationError } from '@kinroam/domain/callable';
import { doc, runTransaction, type DocumentData } from 'firebase/firestore';
import { useUserId } from '../../services/currentUser';
import { useServices } from '../../services/services';
import { runFirebaseRequest } from './runFirebaseRequest';

/** Returns a function that replaces the document `users/{userId}/{path}`. It rejects when offline. */
export function useWriteOwnDocument(path: string): (data: DocumentData) => Promise<void> {
  const { firestore } = useServices();
  const userId = useUserId();
  return async (data) => {
    if (userId === null) throw new OperationError('sign_in_required', `A guest cannot write ${path}.`);
    // Unlike setDoc, a transaction fails offline and does not wait in a queue that a restart would lose.
    await runFirebaseRequest(
      runTransaction(firestore, async (transaction) =>
        transaction.set(doc(firestore, 'users', userId, path), data),
      ),
    );
  };
}
