import {
  applyReaction,
  setReactionContract,
  type OwnReactions,
  type Reaction,
} from '@kinroam/domain/community';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { defineMemberOperation } from '../core/operation';
import { getUserReference } from '../core/users';
import { getPostsCollection, getReactionsCollection, requireVisiblePost } from './postDocuments';

/** Keeps the post's count in step. It reads and then writes, so call it after the other reads of `transaction`. */
async function changeReaction(
  firestore: Firestore,
  transaction: Transaction,
  reaction: Reaction,
  hasReacted: boolean,
): Promise<void> {
  const reference = getReactionsCollection(firestore, reaction.postId).doc(reaction.userId);
  if ((await transaction.get(reference)).exists === hasReacted) return;
  if (hasReacted) transaction.set(reference, reaction);
  else transaction.delete(reference);
  const reactionCount = FieldValue.increment(hasReacted ? 1 : -1);
  transaction.update(getPostsCollection(firestore).doc(reaction.postId), { reactionCount });
}

/** Adds or removes `reaction`, and leaves the member's own list as it is. Idempotent. */
export function writeReaction(firestore: Firestore, reaction: Reaction, hasReacted: boolean): Promise<void> {
  return firestore.runTransaction((transaction) =>
    changeReaction(firestore, transaction, reaction, hasReacted),
  );
}

export const setReaction = defineMemberOperation(
  setReactionContract,
  async (context, { postId, hasReacted }) => {
    const { firestore, user } = context;
    await requireVisiblePost(context, postId);
    const reference = getCollection<OwnReactions>(getUserReference(firestore, user.id), 'activity').doc(
      'reactions',
    );
    await firestore.runTransaction(async (transaction) => {
      const ownReactions = (await transaction.get(reference)).data() ?? { postIds: [] };
      await changeReaction(firestore, transaction, { postId, userId: user.id }, hasReacted);
      transaction.set(reference, applyReaction(ownReactions, postId, hasReacted));
    });
    return {};
  },
);
