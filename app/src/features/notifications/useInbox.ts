import { notificationSchema, type Notification } from '@kinroam/domain/notifications';
import { timestampSchema } from '@kinroam/domain/time';
import { collection, orderBy, query } from 'firebase/firestore';
import { z } from 'zod';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { useLiveList, type LiveListResult } from '../../services/useLiveList';
import { useAccess } from '../auth/useAccess';
import { useOwnDocumentSync } from '../auth/useOwnDocumentSync';
import { useWriteOwnDocument } from '../auth/useWriteOwnDocument';
import { useHiddenUserIds } from '../safety/useHiddenUserIds';

const INBOX_PAGE_SIZE = 20;
const READ_MARKER_PATH = 'readMarkers/inbox';

const READ_MARKER_STATE: StoredStateDefinition<{ readAt: number }> = {
  name: 'inboxReadMarker',
  schema: z.object({ readAt: timestampSchema }),
  defaultValue: { readAt: 0 },
  scope: 'user',
};

export interface Inbox extends LiveListResult<Notification> {
  /** Notifications created after this instant are unread. */
  readAt: number;
  unreadCount: number;
  markAllRead(): Promise<void>;
}

export function useInbox(): Inbox {
  const hiddenUserIds = useHiddenUserIds();
  const marker = useStoredState(READ_MARKER_STATE);
  const writeMarker = useWriteOwnDocument(READ_MARKER_PATH);
  const list = useLiveList({
    name: 'inbox',
    createQuery: (firestore, userId) =>
      query(collection(firestore, 'users', userId, 'inbox'), orderBy('createdAt', 'desc')),
    schema: notificationSchema,
    pageSize: INBOX_PAGE_SIZE,
    isEnabled: useAccess('reader').isAllowed,
  });

  const { readAt } = marker.value;
  const items = list.items?.filter(
    ({ event }) => !('actorId' in event && hiddenUserIds.includes(event.actorId)),
  );
  const unreadItems = items?.filter(({ createdAt }) => marker.isLoaded && createdAt > readAt) ?? [];

  async function markAllRead(): Promise<void> {
    const [newestItem] = unreadItems;
    if (newestItem === undefined) return;
    // The server's time, because the phone's clock can differ from it.
    const newMarker = { readAt: newestItem.createdAt };
    await marker.setValue(newMarker);
    await writeMarker(newMarker);
  }

  return { ...list, items, readAt, unreadCount: unreadItems.length, markAllRead };
}

export function useInboxMarkerSync(): void {
  useOwnDocumentSync(READ_MARKER_PATH, READ_MARKER_STATE);
}
