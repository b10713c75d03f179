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

function subscribeToUser({ auth, firestore, callFunction }: Services, userId: string): () => void {
  /** The rules refuse a revoked session and a deleted account alike, but only the first keeps its local data. */
  async function endRefusedSession(): Promise<void> {
    const reason = await callFunction(ensureUserContract, {}).then(() => null, getErrorReason);
    if (reason === 'not_found') await signOutDeletedUser(auth, userId);
    else if (auth.currentUser?.uid === userId) await signOut(auth);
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

  return onSnapshot(
    doc(firestore, 'users', userId),
    { includeMetadataChanges: true },
    handleSnapshot,
    (error) => (error.code === 'permission-denied' ? void endRefusedSession() : console.warn(error)),
  );
}

/** Keeps role and status live, so that an approval or a suspension shows at once. */
export function useUserDocumentSync(): void {
  const services = useServices();
  const userId = useUserId();
  useEffect(() => (userId === null ? undefined : subscribeToUser(services, userId)), [services, userId]);
}
