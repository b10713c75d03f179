import { error as logError } from 'firebase-functions/logger';
import { getAccountDeletionsCollection } from '../../accounts/accountDeletions';
import type { Dependencies } from '../../core/dependencies';
import { anonymizeReports } from '../../moderation/retention';
import { createMemberQueries } from '../memberQueries';
import {
  deleteAuthAccount,
  deleteBlocks,
  deletePrivateData,
  deletePushTokens,
  deleteUserDocuments,
} from './accountSteps';
import {
  clearConversationSummaries,
  deleteGroupInvitations,
  deleteMessages,
  deleteSentNotifications,
  leaveConversations,
} from './chatSteps';
import {
  deleteComments,
  deleteOwnPhotos,
  deletePosts,
  deleteReactions,
  detachPlaces,
  detachReviews,
} from './contentSteps';
import type { DeletionContext } from './deletionContext';

/** Every step is idempotent, so an interrupted deletion starts again from the first. */
const DELETION_STEPS: ((context: DeletionContext) => Promise<void>)[] = [
  // Before the user document, which `ensureUser` would otherwise create again.
  deleteAuthAccount,
  deleteUserDocuments,
  deleteOwnPhotos,
  deletePosts,
  deleteComments,
  deleteReactions,
  detachReviews,
  detachPlaces,
  deleteMessages,
  leaveConversations,
  deleteGroupInvitations,
  clearConversationSummaries,
  deleteSentNotifications,
  ({ firestore, userId }) => anonymizeReports(firestore, userId),
  // After the content, which a lifted block would show again.
  deleteBlocks,
  deletePrivateData,
  // Last, so that an outage of the push vendor delays no other step.
  deletePushTokens,
];

/** The second pass removes what requests that were already running wrote during the first. */
const PASS_COUNT = 2;

/** Carries out the deletion that is requested for `userId`, if there is one. */
export async function runAccountDeletion(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  const reference = getAccountDeletionsCollection(firestore).doc(userId);
  const deletion = (await reference.get()).data();
  if (deletion === undefined) return;

  const context = { ...dependencies, ...deletion, userId, queries: createMemberQueries(firestore, userId) };
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    for (const runStep of DELETION_STEPS) await runStep(context);
  }
  await reference.delete();
}

/** Runs every unfinished deletion. One that fails does not stop the others. */
export async function resumeAccountDeletions(dependencies: Dependencies): Promise<void> {
  for (const { id } of (await getAccountDeletionsCollection(dependencies.firestore).get()).docs) {
    await runAccountDeletion(dependencies, id).catch((error: unknown) =>
      logError(`The deletion of user ${id} failed.`, error),
    );
  }
}
