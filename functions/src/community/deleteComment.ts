import { deleteCommentContract } from '@kinroam/domain/community';
import { defineMemberOperation } from '../core/operation';
import { getCommentsCollection, requireAuthor } from './postDocuments';
import { removeComment } from './writeComment';

export const deleteComment = defineMemberOperation(
  deleteCommentContract,
  async ({ firestore, user }, { postId, commentId }) => {
    await firestore.runTransaction(async (transaction) => {
      const comment = (await transaction.get(getCommentsCollection(firestore, postId).doc(commentId))).data();
      requireAuthor(comment, user.id);
      if (comment !== undefined) removeComment(firestore, transaction, comment);
    });
    return {};
  },
);
