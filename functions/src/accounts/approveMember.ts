import { approveMemberContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { defineMemberOperation } from '../core/operation';
import { findAuthAccount } from './authAccounts';
import { updateUser } from './updateUser';

export const approveMember = defineMemberOperation(
  approveMemberContract,
  async ({ auth, firestore }, { userId }) => {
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
    return {};
  },
);
