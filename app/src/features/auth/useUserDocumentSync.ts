import { ensureUserContract } from '@kinroam/domain/accounts';
import { getErrorReason } from '@kinroam/domain/callable';
import { userSchema } from '@kinroam/domain/membership';
import { signOut } from 'firebase/auth';
import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import { useEffect } from 'react';
import { useUserId } from '../../services/currentUser';
import { useServices, type Services } from '../../services/services';
import { storeUser, useSessionStore } from './sessionStore';
import { signOutDeletedUser } from './signOutDeletedUser';
import { verifySession } from './verifySession';

function subscribeToUser({ auth, firestore, callFunction }: Services, userId: string): () => void {
  let isSubscribed = true;

  /** A revoked session keeps its local data, and a deleted account does not. */
  async function endRefusedSession(): Promise<void> {
    const reason = await verifySession(callFunction, () => isSubscribed).then(() => null, getErrorReason);
    if (!isSubscribed) return;
    await (reason === 'not_found' ? signOutDeletedUser(auth, userId) : signOut(auth));
  }

  // Read once, because the reply of ensureUser can overtake an older snapshot without the document.
  let hasExisted = useSessionStore.getState().user !== null;

  function handleSnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache) return;
    if (snapshot.exists()) {
      hasExisted = true;
      storeUser(userSchema.parse(snapshot.data()));
    } else if (hasExisted) {
      void signOutDeletedUser(auth, userId);
    } else {
      // The sign-up is under way, or was interrupted.
      callFunction(ensureUserContract, {}).catch(console.warn);
    }
  }

  const unsubscribe = onSnapshot(
    doc(firestore, 'users', userId),
    { includeMetadataChanges: true },
    handleSnapshot,
    (error) => (error.code === 'permission-denied' ? void endRefusedSession() : console.warn(error)),
  );
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

/** Keeps role and status live, so that an approval or a suspension shows at once. */
export function useUserDocumentSync(): void {
  const services = useServices();
  const userId = useUserId();
  useEffect(() => (userId === null ? undefined : subscribeToUser(services, userId)), [services, userId]);
}
