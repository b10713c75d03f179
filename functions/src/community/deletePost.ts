import { deletePostContract } from '@kinroam/domain/community';
import type { Firestore } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
import { deletePhotos } from '../photos/attachments';
import { getPostsCollection, requireAuthor } from './postDocuments';

/** Deletes a post of `authorId` with its photos, comments and reactions. Safe to repeat after an interruption. */
export async function deletePostOfAuthor(
  firestore: Firestore,
  postId: string,
  authorId: string,
): Promise<void> {
  const reference = getPostsCollection(firestore).doc(postId);
  // The post is hidden first and deleted last, so that nothing is added meanwhile and a repeat still finds it.
  await firestore.runTransaction(async (transaction) => {
    const post = (await transaction.get(reference)).data();
    requireAuthor(post, authorId);
    if (post === undefined) return;
    transaction.update(reference, { status: 'hidden', photoIds: [], hiddenPhotoIds: [] });
    deletePhotos(firestore, transaction, post.photoIds);
  });
  await firestore.recursiveDelete(reference);
  // A comment or reaction that was already under way can be committed until the post itself is deleted.
  await firestore.recursiveDelete(reference);
}

export const deletePost = defineMemberOperation(
  deletePostContract,
  async ({ firestore, user }, { postId }) => {
    await deletePostOfAuthor(firestore, postId, user.id);
    return {};
  },
);
