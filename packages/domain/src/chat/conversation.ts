import { z } from 'zod';
import { timestampSchema } from '../time';

export const MAX_MESSAGE_LENGTH = 2_000;
export const MAX_MESSAGE_PREVIEW_LENGTH = 120;
export const MAX_GROUP_MEMBER_COUNT = 20;
export const MAX_GROUP_TITLE_LENGTH = 60;
/** How many messages reach a member who has not accepted the conversation. */
export const MAX_REQUEST_MESSAGE_COUNT = 3;

/** The document `conversations/{id}`. An ordinary message does not change it. */
export const conversationSchema = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'group']),
  /** Null for a direct conversation. */
  title: z.string().nullable(),
  /** Includes `pendingMemberIds`. */
  memberIds: z.array(z.string()),
  /** The members for whom it is still a request. */
  pendingMemberIds: z.array(z.string()),
  /** The messages that pending members have been sent. */
  requestMessageCount: z.int(),
  /** By user id, when each member who was added to an existing group was invited. They read no earlier message. */
  historyStartTimes: z.record(z.string(), timestampSchema).optional(),
  createdAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

/** The document `conversations/{conversationId}/messages/{id}`. */
export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  text: z.string(),
  status: z.enum(['sent', 'hidden']),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The document `users/{userId}/conversationSummaries/{id}`: one row of that member's conversation list. */
export const conversationSummarySchema = conversationSchema
  .pick({ id: true, kind: true, title: true })
  .extend({
    /** The other member of a direct conversation. */
    peerId: z.string().nullable(),
    isRequest: z.boolean(),
    /** The owner may set it to 0, and write nothing else. */
    unreadCount: z.int(),
    lastMessage: messageSchema.pick({ id: true, senderId: true, text: true }).nullable(),
    updatedAt: timestampSchema,
  });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

/** The id of a conversation's one entry in a member's inbox. */
export function getConversationNotificationId(conversationId: string): string {
  return `conversation-${conversationId}`;
}

/** How many more messages can be sent while nobody else has accepted; null when there is no such limit. */
export function countRemainingRequestMessages(conversation: Conversation): number | null {
  const { memberIds, pendingMemberIds, requestMessageCount } = conversation;
  const isUnanswered = pendingMemberIds.length > 0 && memberIds.length - pendingMemberIds.length <= 1;
  return isUnanswered ? MAX_REQUEST_MESSAGE_COUNT - requestMessageCount : null;
}
