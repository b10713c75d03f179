import { approveMemberContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { defineMemberOperation } from '../core/operation';
import { notifyUser } from '../notifications/notifyUser';
import { findAuthAccount } from './authAccounts';
import { updateUser } from './updateUser';

export const approveMember = defineMemberOperation(approveMemberContract, async (context, { userId }) => {
  const { auth, firestore } = context;
  const account = await findAuthAccount(auth, { uid: userId });
  await updateUser(firestore, userId, async ({ memberStatus }) => {
    // A retry, or a second moderator's approval.
    if (memberStatus === 'active') return {};
    if (memberStatus !== 'pending') {
      throw new OperationError('member_not_pending', `User ${userId} has status "${memberStatus}".`);
    }
    if (!account?.emailVerified) {
      throw new OperationError('email_unverified', `User ${userId} has not verified the email address.`);
    }
    return { memberStatus: 'active' };
  });
  await notifyUser(context, userId, { id: 'approval', event: { type: 'approval' } });
  return {};
});
