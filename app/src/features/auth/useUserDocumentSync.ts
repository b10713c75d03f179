import { ensureUserContract } from '@kinroam/domain/accounts';
import { userSchema } from '@kinroam/domain/membership';
import { signOut } from 'firebase/auth';
import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';
import { useUserId } from '../../services/currentUser';
import { useServices, type Services } from '../../services/services';
import { storeUser, useSessionStore } from './sessionStore';

function subscribeToUser({ auth, firestore, callFunction }: Services, userId: string): () => void {
  function endSession(): void {
    if (auth.currentUser?.uid === userId) void signOut(auth);
  }

  // Read once, because the reply of ensureUser can overtake an older snapshot without the document.
  let hasExisted = useSessionStore.getState().user !== null;

  function handleSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache) return;
    if (snapshot.exists()) {
      hasExisted = true;
      storeUser(userSchema.parse(snapshot.data()));
    } else if (hasExisted) {
      // The account has been deleted.
      endSession();
    } else {
      // The sign-up is under way, or was interrupted.
      callFunction(ensureUserContract, {}).catch(console.warn);
    }
  }

  return onSnapshot(
    doc(firestore, 'users', userId),
    { includeMetadataChanges: true },
    handleSnapshot,
    // The rules refuse a session that was revoked.
    (error) => (error.code === 'permission-denied' ? endSession() : console.warn(error)),
  );
}

/** Keeps role and status live, so that an approval or a suspension shows at once. */
export function useUserDocumentSync(): void {
  const services = useServices();
  const userId = useUserId();
  useEffect(() => (userId === null ? undefined : subscribeToUser(services, userId)), [services, userId]);
}
