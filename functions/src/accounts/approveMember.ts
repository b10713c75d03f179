import { approveMemberContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { randomUUID } from 'node:crypto';
import { defineMemberOperation } from '../core/operation';
import { notifyUser } from '../notifications/notifyUser';
import { writeAuditEntry } from '../safety/auditLog';
import { findAuthAccount } from './authAccounts';
import { updateUser } from './updateUser';

export const approveMember = defineMemberOperation(approveMemberContract, async (context, { userId }) => {
  const { auth, firestore } = context;
  const account = await findAuthAccount(auth, { uid: userId });
  await updateUser(firestore, userId, async ({ memberStatus }, transaction) => {
    // A retry, or a second moderator's approval.
    if (memberStatus === 'active') return {};
    if (memberStatus !== 'pending') {
      throw new OperationError('member_not_pending', `User ${userId} has status "${memberStatus}".`);
    }
    if (!account?.emailVerified) {
      throw new OperationError('email_unverified', `User ${userId} has not verified the email address.`);
    }
    writeAuditEntry(context, transaction, {
      id: randomUUID(),
      action: 'approve_member',
      moderatorId: context.user.id,
      memberId: userId,
      target: { type: 'user', id: userId, parentId: null },
      reason: null,
    });
    return { memberStatus: 'active' };
  });
  await notifyUser(context, userId, { id: 'approval', event: { type: 'approval' } });
  return {};
});
