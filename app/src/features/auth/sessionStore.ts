import { userSchema, type User } from '@kinroam/domain/membership';
import { signOut, type Auth } from 'firebase/auth';
import { z } from 'zod';
import { create } from 'zustand';
import { useCurrentUserStore } from '../../services/currentUser';
import {
  getDeviceStorageKey,
  getUserStorageKey,
  readStoredValue,
  writeStoredValue,
} from '../../services/storage';
import { clearUserStorage } from '../../services/storedState';

/**
 * Firebase Auth reports a restored session only after a network request, so the app keeps its own record.
 * It is absent until somebody has signed in or chosen to continue as a guest.
 */
const storedSessionSchema = z.object({
  /** The user whose data is on this device. */
  lastUserId: z.string().nullable(),
  isSignedIn: z.boolean(),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

const SESSION_KEY = getDeviceStorageKey('session');
const USER_STORAGE_NAME = 'user';

interface SessionState {
  storedSession: StoredSession | null;
  user: User | null;
  /** Tells a deliberate sign-out from an expired session. */
  isSignOutRequested: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  storedSession: null,
  user: null,
  isSignOutRequested: false,
}));

function storeSession(storedSession: StoredSession): Promise<void> {
  useSessionStore.setState({ storedSession });
  return writeStoredValue(SESSION_KEY, storedSession);
}

/** Reads only local storage. */
export async function restoreSession(): Promise<void> {
  const storedSession = await readStoredValue(SESSION_KEY, storedSessionSchema);
  const userId = storedSession?.isSignedIn ? storedSession.lastUserId : null;
  const user =
    userId === null ? null : await readStoredValue(getUserStorageKey(userId, USER_STORAGE_NAME), userSchema);
  useSessionStore.setState({ storedSession, user });
  useCurrentUserStore.setState({ userId });
}

/** A session that merely expired keeps its data, unsynced edits included, until another user signs in. */
export async function changeSessionUser(userId: string | null): Promise<void> {
  const { storedSession, isSignOutRequested } = useSessionStore.getState();
  const lastUserId = storedSession?.lastUserId ?? null;
  useSessionStore.setState({ user: null, isSignOutRequested: false });
  useCurrentUserStore.setState({ userId });

  const retainedUserId = isSignOutRequested ? userId : (userId ?? lastUserId);
  if (lastUserId !== null && lastUserId !== retainedUserId) {
    await clearUserStorage(lastUserId);
    // The guest's values are this user's too: their searches, position and e-mail address before signing in.
    await clearUserStorage(null);
  }
  await storeSession({ lastUserId: retainedUserId, isSignedIn: userId !== null });
}

/** Signs out and deletes the user's data from this device. */
export function signOutUser(auth: Auth): Promise<void> {
  useSessionStore.setState({ isSignOutRequested: true });
  return signOut(auth);
}

/** Ignores a document that arrives after its user has signed out. */
export function storeUser(user: User): void {
  if (useCurrentUserStore.getState().userId !== user.id) return;
  useSessionStore.setState({ user });
  writeStoredValue(getUserStorageKey(user.id, USER_STORAGE_NAME), user).catch(console.warn);
}

export function isFirstLaunch(): boolean {
  return useSessionStore.getState().storedSession === null;
}

export function recordGuestChoice(): void {
  if (isFirstLaunch()) storeSession({ lastUserId: null, isSignedIn: false }).catch(console.warn);
}
