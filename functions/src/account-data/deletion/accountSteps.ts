import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { findAuthAccount } from '../../accounts/authAccounts';
import { getPublicProfileReference } from '../../accounts/profiles';
import { getSignInLinksCollection } from '../../accounts/signInLinks';
import { computeHash } from '../../core/computeHash';
import { deleteMatches } from '../../core/drainQuery';
import { getRateCountersCollection } from '../../core/rateLimits';
import { getUserReference } from '../../core/users';
import { getBlocksCollection, getHiddenUserIds, getHiddenUsersReference } from '../../safety/blocks';
import type { DeletionContext } from './deletionContext';

function deleteRateCounters(firestore: Firestore, subjectId: string): Promise<void> {
  return deleteMatches(getRateCountersCollection(firestore).where('subjectId', '==', subjectId));
}

export async function deleteAuthAccount({ auth, firestore, userId }: DeletionContext): Promise<void> {
  const account = await findAuthAccount(auth, { uid: userId });
  if (account === null) return;
  // An unverified address can be another person's, whose limit on e-mails must stay. Those documents expire by TTL.
  if (account.emailVerified && account.email !== undefined) {
    const emailHash = computeHash(account.email);
    await deleteMatches(getSignInLinksCollection(firestore).where('emailHash', '==', emailHash));
    await deleteRateCounters(firestore, emailHash);
  }
  await auth.deleteUser(userId);
}

/** Without the user document, nobody can message, notify or block the member, and the name is "Former member". */
export async function deleteUserDocuments({ firestore, userId }: DeletionContext): Promise<void> {
  await firestore
    .batch()
    .delete(getUserReference(firestore, userId))
    .delete(getPublicProfileReference(firestore, userId))
    .commit();
}

export async function deletePushTokens({ pushSender, userId }: DeletionContext): Promise<void> {
  await pushSender?.deleteTokens(userId);
}

/** The member's `hiddenUserIds` lists blocks in both directions, so it names everybody who stores the id. */
export async function deleteBlocks({ firestore, userId }: DeletionContext): Promise<void> {
  for (const otherUserId of await getHiddenUserIds(firestore, userId)) {
    await firestore.runTransaction(async (transaction) => {
      const { exists, ref } = await transaction.get(getHiddenUsersReference(firestore, otherUserId));
      if (exists) transaction.update(ref, { hiddenUserIds: FieldValue.arrayRemove(userId) });
      transaction.delete(getBlocksCollection(firestore, otherUserId).doc(userId));
    });
  }
}

export async function deletePrivateData({ firestore, userId }: DeletionContext): Promise<void> {
  await deleteRateCounters(firestore, userId);
  await firestore.recursiveDelete(getUserReference(firestore, userId));
}
