import { useEffect } from 'react';
import { useServices } from '../../services/services';
import { useSessionStore } from '../auth/sessionStore';

/** Deletes the draft files whenever their owner's stored data is deleted: at sign-out, or for another user. */
export function useDraftPhotoCleanup(): void {
  const { photos } = useServices().platform;
  useEffect(
    () =>
      useSessionStore.subscribe(({ storedSession }, previous) => {
        const ownerId = previous.storedSession?.lastUserId;
        if (ownerId && ownerId !== storedSession?.lastUserId)
          photos.deleteAllDraftFiles().catch(console.warn);
      }),
    [photos],
  );
}
