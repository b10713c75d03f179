import { OperationError } from '@kinroam/domain/callable';
import { getSendRestriction, type Conversation } from '@kinroam/domain/chat';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { MemberContext } from '../core/operation';
import { checkDailyLimit } from '../safety/checkDailyLimit';
import {
  createSummary,
  getConversationsCollection,
  getDirectConversationId,
  getSummaryReference,
} from './conversationDocuments';
import { requireContactableMembers } from './requireContactableMembers';

/** The document `groupInvitations/{inviterId}_{inviteeId}`. Only acceptance deletes it, so it outlives a refusal. */
interface GroupInvitation {
  inviterId: string;
  inviteeId: string;
  conversationId: string;
}

export function getGroupInvitationsCollection(
  firestore: Firestore,
): CollectionReference<GroupInvitation, GroupInvitation> {
  return getCollection<GroupInvitation>(firestore, 'groupInvitations');
}

function getInvitationReference(
  firestore: Firestore,
  inviterId: string,
  inviteeId: string,
): DocumentReference<GroupInvitation, GroupInvitation> {
  return getGroupInvitationsCollection(firestore).doc(`${inviterId}_${inviteeId}`);
}

/** A new invitation must not repeat an earlier one, or a direct request, that `inviteeId` has not accepted. */
async function requireInvitable(
  { firestore, user }: MemberContext,
  transaction: Transaction,
  inviteeId: string,
): Promise<void> {
  const directId = getDirectConversationId([user.id, inviteeId]);
  const direct = (await transaction.get(getConversationsCollection(firestore).doc(directId))).data();
  const isContact = direct !== undefined && !direct.pendingMemberIds.includes(inviteeId);
  if (isContact) return;

  const earlierInvitation = await transaction.get(getInvitationReference(firestore, user.id, inviteeId));
  if (earlierInvitation.exists || (direct && getSendRestriction(direct, user.id, []) !== null)) {
    throw new OperationError(
      'invitee_request_pending',
      `User ${inviteeId} has not accepted the request or invitation of user ${user.id}.`,
    );
  }
}

/** Stores `group`, which already lists `inviteeIds`, and invites them. It reads and then writes. */
export async function inviteToGroup(
  context: MemberContext,
  transaction: Transaction,
  group: Conversation,
  inviteeIds: string[],
): Promise<void> {
  const { firestore, clock, user } = context;
  await requireContactableMembers(context, inviteeIds);
  await Promise.all(inviteeIds.map((inviteeId) => requireInvitable(context, transaction, inviteeId)));
  const recordInvitations = await checkDailyLimit(context, transaction, 'conversation');

  transaction.set(getConversationsCollection(firestore).doc(group.id), group);
  for (const inviteeId of inviteeIds) {
    const invitation = { inviterId: user.id, inviteeId, conversationId: group.id };
    const summary = createSummary(group, inviteeId, clock.now());
    transaction.set(getInvitationReference(firestore, user.id, inviteeId), invitation);
    transaction.set(getSummaryReference(firestore, inviteeId, group.id), summary);
  }
  recordInvitations();
}

/** Lets whoever invited the caller to `conversationId` invite them again. It reads and then writes. */
export async function deleteAcceptedInvitations(
  { firestore, user }: MemberContext,
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const query = getGroupInvitationsCollection(firestore).where('inviteeId', '==', user.id);
  for (const invitation of (await transaction.get(query)).docs) {
    if (invitation.data().conversationId === conversationId) transaction.delete(invitation.ref);
  }
}
