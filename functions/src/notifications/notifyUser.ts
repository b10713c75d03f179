import {
  DEFAULT_NOTIFICATION_SETTINGS,
  isNotificationEnabled,
  type Notification,
  type NotificationEvent,
  type NotificationSettings,
} from '@kinroam/domain/notifications';
import { DAY_MS } from '@kinroam/domain/time';
import { Timestamp, type CollectionReference, type Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { getCollection } from '../core/collections';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/users';
import { getHiddenUserIds } from '../safety/blocks';

const INBOX_RETENTION_MS = 90 * DAY_MS;
const INBOX_URL = 'kinroam://inbox';

const PUSH_BODIES: Record<NotificationEvent['type'], string> = {
  comment: 'Someone commented on your post.',
  message: 'You have a new message.',
  message_request: 'A parent would like to message you.',
  approval: 'Your membership is approved. Welcome!',
  moderation: 'You have a message from the moderators.',
};

type InboxEntry = Notification & { expiresAt: Timestamp };

export function getInboxCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<InboxEntry, InboxEntry> {
  return getCollection<InboxEntry>(getUserReference(firestore, userId), 'inbox');
}

async function isDeliverable(
  firestore: Firestore,
  recipientId: string,
  event: NotificationEvent,
): Promise<boolean> {
  const userReference = getUserReference(firestore, recipientId);
  const [recipient, settings, hiddenUserIds] = await Promise.all([
    userReference.get(),
    getCollection<NotificationSettings>(userReference, 'settings').doc('notifications').get(),
    getHiddenUserIds(firestore, recipientId),
  ]);
  if (!recipient.exists) return false;
  if ('actorId' in event && [recipientId, ...hiddenUserIds].includes(event.actorId)) return false;
  return isNotificationEnabled(settings.data() ?? DEFAULT_NOTIFICATION_SETTINGS, event.type);
}

/**
 * Writes an inbox entry and sends a push, honouring blocks and the recipient's settings. An entry with the same
 * `id` is replaced, so one conversation occupies one row. Call it after the event's transaction has committed.
 */
export async function notifyUser(
  { firestore, clock, pushSender }: Dependencies,
  recipientId: string,
  { id, event }: Pick<Notification, 'id' | 'event'>,
): Promise<void> {
  if (!(await isDeliverable(firestore, recipientId, event))) return;

  const createdAt = clock.now();
  const expiresAt = Timestamp.fromMillis(createdAt + INBOX_RETENTION_MS);
  await getInboxCollection(firestore, recipientId).doc(id).set({ id, event, createdAt, expiresAt });

  // The event is committed and in the inbox, so a vendor's failure must not fail the request.
  await pushSender
    ?.sendToUser(recipientId, { body: PUSH_BODIES[event.type], url: INBOX_URL })
    .catch((error: unknown) => logError(`PushSender.sendToUser failed for user ${recipientId}.`, error));
}
