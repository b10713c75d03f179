import { getConversationNotificationId, type Conversation } from '@kinroam/domain/chat';
import type { MemberContext } from '../core/operation';
import { notifyUser } from '../notifications/notifyUser';

/** Tells `recipientIds` that the caller wrote in `conversation` or invited them to it. */
export async function notifyRecipients(
  context: MemberContext,
  conversation: Conversation,
  recipientIds: string[],
): Promise<void> {
  await Promise.all(
    recipientIds.map((recipientId) =>
      notifyUser(context, recipientId, {
        id: getConversationNotificationId(conversation.id),
        event: {
          type: conversation.pendingMemberIds.includes(recipientId) ? 'message_request' : 'message',
          actorId: context.user.id,
          conversationId: conversation.id,
        },
      }),
    ),
  );
}
