import { resetProfileContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { defineMemberOperation } from '../core/operation';
import { getUserReference } from '../core/users';
import { getPublicProfileReference } from './profiles';
import { requireRecentSignIn } from './recentSignIn';
import { updateUser } from './updateUser';

const PROFILE_COLLECTION_NAMES = ['profiles', 'savedPlaces', 'trips', 'settings'];

export const resetProfile = defineMemberOperation(resetProfileContract, async (context) => {
  const { firestore, user } = context;
  requireRecentSignIn(context);
  // Any other status is a moderator's decision, which a reset must not undo.
  if (user.memberStatus !== null && user.memberStatus !== 'pending') {
    throw new OperationError('member_not_pending', `User ${user.id} has status "${user.memberStatus}".`);
  }

  const userReference = getUserReference(firestore, user.id);
  await Promise.all(
    PROFILE_COLLECTION_NAMES.map((name) => firestore.recursiveDelete(userReference.collection(name))),
  );
  return updateUser(firestore, user.id, async ({ memberStatus }, transaction) => {
    if (memberStatus !== user.memberStatus) return {};
    transaction.delete(getPublicProfileReference(firestore, user.id));
    return { displayName: null, memberStatus: null, rulesAcceptedAt: null, createdAt: context.clock.now() };
  });
});
