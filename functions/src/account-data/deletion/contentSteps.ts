import type { Firestore } from 'firebase-admin/firestore';
import { deletePostOfAuthor } from '../../community/deletePost';
import { getPostsCollection } from '../../community/postDocuments';
import { writeReaction } from '../../community/setReaction';
import { removeComment } from '../../community/writeComment';
import { drainQuery, drainQueryInTransactions } from '../../core/drainQuery';
import { deletePhotos } from '../../photos/attachments';
import { anonymizeReview, removeReview } from '../../reviews/reviewChanges';
import type { DeletionContext } from './deletionContext';

export function deleteOwnPhotos({ firestore, queries }: DeletionContext): Promise<void> {
  return drainQueryInTransactions(queries.photos, (transaction, { id }) =>
    deletePhotos(firestore, transaction, [id]),
  );
}

/** A held or hidden review counts towards no score, so nothing is lost by deleting it. */
export function detachReviews(context: DeletionContext): Promise<void> {
  return drainQueryInTransactions(context.queries.reviews, (transaction, review) => {
    const isKept = review.status === 'visible' && !context.shouldDeleteReviews;
    if (isKept) anonymizeReview(context, transaction, review);
    else removeReview(context, transaction, review);
  });
}

export function detachPlaces({ queries }: DeletionContext): Promise<void> {
  return drainQueryInTransactions(queries.places, (transaction, { status }, reference) => {
    if (status === 'pending_review') transaction.delete(reference);
    else transaction.update(reference, { createdBy: null });
  });
}

export function deletePosts({ firestore, userId, queries }: DeletionContext): Promise<void> {
  return drainQuery(queries.posts, ({ id }) => deletePostOfAuthor(firestore, id, userId));
}

/** A failed deletion of a post can leave comments and reactions that have no counter to update. */
async function isPostStored(firestore: Firestore, postId: string): Promise<boolean> {
  return (await getPostsCollection(firestore).doc(postId).get()).exists;
}

export function deleteComments({ firestore, queries }: DeletionContext): Promise<void> {
  return drainQueryInTransactions(queries.comments, async (transaction, comment, reference) => {
    if (await isPostStored(firestore, comment.postId)) removeComment(firestore, transaction, comment);
    else transaction.delete(reference);
  });
}

export function deleteReactions({ firestore, queries }: DeletionContext): Promise<void> {
  return drainQuery(queries.reactions, async (document) => {
    const reaction = document.data();
    if (await isPostStored(firestore, reaction.postId)) await writeReaction(firestore, reaction, false);
    else await document.ref.delete();
  });
}
