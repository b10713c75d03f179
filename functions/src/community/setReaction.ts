import { setReactionContract, type Reaction } from '@kinroam/domain/community';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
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

export const setReaction = defineMemberOperation(
  setReactionContract,
  async (context, { postId, hasReacted }) => {
    await requireVisiblePost(context, postId);
    await writeReaction(context.firestore, { postId, userId: context.user.id }, hasReacted);
    return {};
  },
);
