import { deleteAccountContract } from '@kinroam/domain/account-data';
import { getAccountDeletionsCollection } from '../accounts/accountDeletions';
import { requireRecentSignIn } from '../accounts/recentSignIn';
import { defineMemberOperation } from '../core/operation';
import { getUserReference } from '../core/users';

/** As `sessionsValidAfter`, it refuses every session, also one that starts before the Auth account is deleted. */
const DISTANT_FUTURE = Date.UTC(9999, 0);

export const deleteAccount = defineMemberOperation(deleteAccountContract, async (context, request) => {
  const { firestore, user } = context;
  requireRecentSignIn(context);
  await firestore
    .batch()
    .update(getUserReference(firestore, user.id), { sessionsValidAfter: DISTANT_FUTURE })
    .set(getAccountDeletionsCollection(firestore).doc(user.id), request)
    .commit();
  return {};
});
