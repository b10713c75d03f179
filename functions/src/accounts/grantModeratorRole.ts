import { OperationError } from '@kinroam/domain/callable';
import type { User } from '@kinroam/domain/membership';
import type { Dependencies } from '../core/dependencies';
import { findAuthAccount } from './authAccounts';
import { updateUser } from './updateUser';

/** For the operator, never a callable. It also approves the member, because the first moderator has no approver. */
export async function grantModeratorRole(
  { auth, firestore }: Pick<Dependencies, 'auth' | 'firestore'>,
  email: string,
): Promise<User> {
  const account = await findAuthAccount(auth, { email });
  if (account === null) throw new OperationError('not_found', `No account has the email ${email}.`);
  if (!account.emailVerified) {
    throw new OperationError(
      'email_unverified',
      `${email} is unverified. Open a sign-in link sent to it first.`,
    );
  }
  return updateUser(firestore, account.uid, async ({ memberStatus }) => {
    if (memberStatus === null) {
      throw new OperationError('setup_incomplete', `${email} has not accepted the community rules.`);
    }
    if (memberStatus === 'suspended') throw new OperationError('member_suspended', `${email} is suspended.`);
    return { role: 'moderator', memberStatus: 'active' };
  });
}
