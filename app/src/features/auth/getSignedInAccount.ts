import { OperationError } from '@kinroam/domain/callable';
import type { Auth, User as AuthAccount } from 'firebase/auth';

/** Waits for Firebase Auth, which restores its session later than the app does. */
export async function getSignedInAccount(auth: Auth): Promise<AuthAccount> {
  await auth.authStateReady();
  if (auth.currentUser === null) throw new OperationError('session_expired', 'auth.currentUser is null.');
  return auth.currentUser;
}
