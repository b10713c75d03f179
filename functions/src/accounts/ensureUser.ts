import { ensureUserContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import type { User } from '@kinroam/domain/membership';
import type { Dependencies } from '../core/dependencies';
import { authorizeUser } from '../core/guard';
import { defineAuthenticatedOperation } from '../core/operation';
import { getUserReference } from '../core/users';
import { getAccountDeletionsCollection } from './accountDeletions';
import { findAuthAccount } from './authAccounts';

export async function createUserIfMissing(
  { firestore, clock }: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const reference = getUserReference(firestore, userId);
  const user: User = {
    id: userId,
    email,
    displayName: null,
    role: 'member',
    memberStatus: null,
    rulesAcceptedAt: null,
    createdAt: clock.now(),
    sessionsValidAfter: 0,
  };
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) transaction.create(reference, user);
  });
}

export const ensureUser = defineAuthenticatedOperation(ensureUserContract, async (context) => {
  const { auth, firestore, identity } = context;
  // An ID token outlives a deleted account by up to an hour. On `not_found` the app clears the user's data.
  const deletion = await getAccountDeletionsCollection(firestore).doc(identity.userId).get();
  const account = await findAuthAccount(auth, { uid: identity.userId });
  if (deletion.exists || account?.email === undefined) {
    throw new OperationError('not_found', `The account of user ${identity.userId} has been deleted.`);
  }
  await createUserIfMissing(context, account.uid, account.email);
  return authorizeUser(firestore, identity, 'account');
});
