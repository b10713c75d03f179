import { useEffect } from 'react';
import { useSessionStore } from './sessionStore';

/** Calls `deleteFiles` whenever a user's stored data is deleted: at sign-out, or when another user signs in. */
export function useUserDataCleanup(deleteFiles: () => Promise<void>): void {
  useEffect(
    () =>
      useSessionStore.subscribe(({ storedSession }, previous) => {
        const ownerId = previous.storedSession?.lastUserId;
        if (ownerId && ownerId !== storedSession?.lastUserId) deleteFiles().catch(console.warn);
      }),
    [deleteFiles],
  );
}
