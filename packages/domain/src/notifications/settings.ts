import { z } from 'zod';
import type { NotificationEvent } from './notification';

/** The document `users/{id}/settings/notifications`, written by its owner. */
export const notificationSettingsSchema = z.object({
  comments: z.boolean(),
  messages: z.boolean(),
  messageRequests: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  comments: true,
  messages: true,
  messageRequests: true,
};

/** Decisions about a member's account or content cannot be switched off. */
export function isNotificationEnabled(
  settings: NotificationSettings,
  type: NotificationEvent['type'],
): boolean {
  switch (type) {
    case 'comment':
      return settings.comments;
    case 'message':
      return settings.messages;
    case 'message_request':
      return settings.messageRequests;
    case 'approval':
    case 'moderation':
      return true;
  }
}
