import { OperationError } from '@kinroam/domain/callable';
import { inviteGroupMembersContract, MAX_GROUP_MEMBER_COUNT, type Conversation } from '@kinroam/domain/chat';
import { defineMemberOperation } from '../core/operation';
import { requireOwnConversation } from './conversationDocuments';
import { inviteToGroup } from './groupInvitations';
import { notifyRecipients } from './notifyRecipients';

function requireJoinedGroup({ id, kind, pendingMemberIds }: Conversation, userId: string): void {
  if (kind !== 'group' || pendingMemberIds.includes(userId)) {
    throw new OperationError(
      'not_found',
      `Conversation ${id} is not a group that user ${userId} has joined.`,
    );
  }
}

function addPendingMembers(group: Conversation, inviteeIds: string[], invitedAt: number): Conversation {
  const memberIds = [...group.memberIds, ...inviteeIds];
  if (memberIds.length > MAX_GROUP_MEMBER_COUNT) {
    throw new OperationError('group_full', `Group ${group.id} would have ${memberIds.length} members.`);
  }
  return {
    ...group,
    memberIds,
    pendingMemberIds: [...group.pendingMemberIds, ...inviteeIds],
    // A reset would send further messages to the members who are already pending.
    requestMessageCount: group.pendingMemberIds.length === 0 ? 0 : group.requestMessageCount,
    historyStartTimes: {
      ...group.historyStartTimes,
      ...Object.fromEntries(inviteeIds.map((inviteeId) => [inviteeId, invitedAt])),
    },
  };
}

export const inviteGroupMembers = defineMemberOperation(
  inviteGroupMembersContract,
  async (context, request) => {
    const { firestore, clock, user } = context;
    const delivery = await firestore.runTransaction(async (transaction) => {
      const storedGroup = await requireOwnConversation(context, transaction, request.conversationId);
      requireJoinedGroup(storedGroup, user.id);
      const inviteeIds = [...new Set(request.invitedIds)].filter((id) => !storedGroup.memberIds.includes(id));
      if (inviteeIds.length === 0) return null;

      const group = addPendingMembers(storedGroup, inviteeIds, clock.now());
      await inviteToGroup(context, transaction, group, inviteeIds);
      return { group, inviteeIds };
    });

    if (delivery !== null) await notifyRecipients(context, delivery.group, delivery.inviteeIds);
    return {};
  },
);
