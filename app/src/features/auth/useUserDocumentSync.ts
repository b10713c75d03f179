import { ensureUserContract } from '@kinroam/domain/accounts';
import { userSchema } from '@kinroam/domain/membership';
import { signOut } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';
import { useUserId } from '../../services/currentUser';
import { useServices, type Services } from '../../services/services';
import { storeUser, useSessionStore } from './sessionStore';

function subscribeToUser({ auth, firestore, callFunction }: Services, userId: string): () => void {
  function endSession(): void {
    if (auth.currentUser?.uid === userId) void signOut(auth);
  }

  return onSnapshot(
    doc(firestore, 'users', userId),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      if (snapshot.exists()) storeUser(userSchema.parse(snapshot.data()));
      // A document that existed has been deleted with its account. Otherwise a sign-up was interrupted.
      else if (useSessionStore.getState().user !== null) endSession();
      else callFunction(ensureUserContract, {}).catch(console.warn);
    },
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
