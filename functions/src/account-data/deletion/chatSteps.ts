import type { ConversationSummary } from '@kinroam/domain/chat';
import { getConversationsCollection, getMessagesCollection } from '../../chat/conversationDocuments';
import { getGroupInvitationsCollection } from '../../chat/groupInvitations';
import { removeMember } from '../../chat/leaveConversation';
import { deleteMatches, drainQueryInTransactions } from '../../core/drainQuery';
import { getCollectionGroup } from '../memberQueries';
import type { DeletionContext } from './deletionContext';

export function deleteMessages({ queries }: DeletionContext): Promise<void> {
  return deleteMatches(queries.messages);
}

/** The other members keep their own messages. The last member takes the conversation with them. */
export function leaveConversations({ firestore, userId }: DeletionContext): Promise<void> {
  const query = getConversationsCollection(firestore).where('memberIds', 'array-contains', userId);
  return drainQueryInTransactions(query, async (transaction, storedConversation, reference) => {
    const conversation = removeMember(storedConversation, userId);
    if (conversation.memberIds.length > 0) {
      transaction.set(reference, conversation);
    } else {
      await deleteMatches(getMessagesCollection(firestore, conversation.id));
      transaction.delete(reference);
    }
  });
}

export async function deleteGroupInvitations({ firestore, userId }: DeletionContext): Promise<void> {
  for (const fieldName of ['inviterId', 'inviteeId']) {
    await deleteMatches(getGroupInvitationsCollection(firestore).where(fieldName, '==', userId));
  }
}

/** Removes the member's id and last message from the conversation lists of other members. */
export async function clearConversationSummaries({ firestore, userId }: DeletionContext): Promise<void> {
  const summaries = getCollectionGroup<ConversationSummary>(firestore, 'conversationSummaries');
  await drainQueryInTransactions(
    summaries.where('peerId', '==', userId),
    (transaction, summary, reference) => {
      // An unaccepted request held only the member's messages.
      if (summary.isRequest) transaction.delete(reference);
      else transaction.update(reference, { peerId: null, unreadCount: 0 });
    },
  );
  await drainQueryInTransactions(
    summaries.where('lastMessage.senderId', '==', userId),
    (transaction, { lastMessage }, reference) => {
      if (lastMessage?.senderId === userId) transaction.update(reference, { lastMessage: null });
    },
  );
}

export function deleteSentNotifications({ firestore, userId }: DeletionContext): Promise<void> {
  return deleteMatches(firestore.collectionGroup('inbox').where('event.actorId', '==', userId));
}
