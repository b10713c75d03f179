import { z } from 'zod';
import { reportReasonSchema, reportTargetTypeSchema } from '../safety';
import { timestampSchema } from '../time';

export const moderationOutcomeSchema = z.enum([
  'content_hidden',
  'content_restored',
  'content_released',
  'place_approved',
  'place_declined',
  'member_warned',
  'member_suspended',
  'member_reinstated',
  'member_declined',
]);
export type ModerationOutcome = z.infer<typeof moderationOutcomeSchema>;

/** What happened. It holds ids and never a member's name or text, which can be hidden or deleted later. */
export const notificationEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('comment'), actorId: z.string(), postId: z.string() }),
  z.object({ type: z.literal('message'), actorId: z.string(), conversationId: z.string() }),
  z.object({ type: z.literal('message_request'), actorId: z.string(), conversationId: z.string() }),
  z.object({ type: z.literal('approval') }),
  z.object({
    type: z.literal('moderation'),
    outcome: moderationOutcomeSchema,
    targetType: reportTargetTypeSchema,
    reason: reportReasonSchema.nullable(),
    /** The moderator's explanation. */
    note: z.string(),
    /** The post or place on which the content appears, if any. */
    postId: z.string().nullable(),
    placeId: z.string().nullable(),
  }),
]);
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

/** The document `users/{id}/inbox/{id}`. It is unread while `createdAt` is after the inbox read marker. */
export const notificationSchema = z.object({
  id: z.string(),
  event: notificationEventSchema,
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
