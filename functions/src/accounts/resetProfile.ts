import { resetProfileContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { leaveConversationAs } from '../chat/leaveConversation';
import type { Dependencies } from '../core/dependencies';
import { drainQuery } from '../core/drainQuery';
import { defineMemberOperation } from '../core/operation';
import { getUserReference } from '../core/users';
import { anonymizeReports } from '../moderation/retention';
import { getBlocksCollection } from '../safety/blocks';
import { writeBlock } from '../safety/setBlock';
import { getPublicProfileReference } from './profiles';
import { requireRecentSignIn } from './recentSignIn';
import { updateUser } from './updateUser';

const PROFILE_COLLECTION_NAMES = [
  'profiles',
  'savedPlaces',
  'trips',
  'settings',
  'memberships',
  'inbox',
  'readMarkers',
];

/** Blocks that other members have placed on the account stay, or a reset would lift them. */
async function discardRegistrantData(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore, pushSender } = dependencies;
  const userReference = getUserReference(firestore, userId);
  await drainQuery(getBlocksCollection(firestore, userId), ({ id }) =>
    writeBlock(dependencies, userId, id, false),
  );
  await drainQuery(userReference.collection('conversationSummaries'), ({ id }) =>
    leaveConversationAs(firestore, userId, id),
  );
  await anonymizeReports(firestore, userId);
  await Promise.all(
    PROFILE_COLLECTION_NAMES.map((name) => firestore.recursiveDelete(userReference.collection(name))),
  );
  await pushSender?.deleteTokens(userId);
}

export const resetProfile = defineMemberOperation(resetProfileContract, async (context) => {
  const { firestore, user } = context;
  requireRecentSignIn(context);
  // Any other status is a moderator's decision, which a reset must not undo.
  if (user.memberStatus !== null && user.memberStatus !== 'pending') {
    throw new OperationError('member_not_pending', `User ${user.id} has status "${user.memberStatus}".`);
  }

  await discardRegistrantData(context, user.id);
  return updateUser(firestore, user.id, async ({ memberStatus }, transaction) => {
    if (memberStatus !== user.memberStatus) return {};
    transaction.delete(getPublicProfileReference(firestore, user.id));
    return { displayName: null, memberStatus: null, rulesAcceptedAt: null, createdAt: context.clock.now() };
  });
});
