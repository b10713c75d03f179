import {
  applyReaction,
  setReactionContract,
  type OwnReactions,
  type Reaction,
} from '@kinroam/domain/community';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { defineMemberOperation } from '../core/operation';
import { getUserReference } from '../core/users';
import { getPostsCollection, getReactionsCollection, requireVisiblePost } from './postDocuments';

/** Adds or removes `reaction` and keeps the post's count in step. Idempotent. */
export async function writeReaction(
  firestore: Firestore,
  reaction: Reaction,
  hasReacted: boolean,
): Promise<void> {
  const reference = getReactionsCollection(firestore, reaction.postId).doc(reaction.userId);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists === hasReacted) return;
    if (hasReacted) transaction.set(reference, reaction);
    else transaction.delete(reference);
    const reactionCount = FieldValue.increment(hasReacted ? 1 : -1);
    transaction.update(getPostsCollection(firestore).doc(reaction.postId), { reactionCount });
  });
}

async function recordOwnReaction(
  firestore: Firestore,
  { postId, userId }: Reaction,
  hasReacted: boolean,
): Promise<void> {
  const reference = getCollection<OwnReactions>(getUserReference(firestore, userId), 'activity').doc(
    'reactions',
  );
  await firestore.runTransaction(async (transaction) => {
    const ownReactions = (await transaction.get(reference)).data() ?? { postIds: [] };
    transaction.set(reference, applyReaction(ownReactions, postId, hasReacted));
  });
}

export const setReaction = defineMemberOperation(
  setReactionContract,
  async (context, { postId, hasReacted }) => {
    await requireVisiblePost(context, postId);
    const reaction = { postId, userId: context.user.id };
    await writeReaction(context.firestore, reaction, hasReacted);
    await recordOwnReaction(context.firestore, reaction, hasReacted);
    return {};
  },
);
