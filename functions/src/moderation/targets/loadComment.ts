import { notifyPostAuthor } from '../../community/notifyPostAuthor';
import { getCommentsCollection, getPostsCollection } from '../../community/postDocuments';
import { writeComment } from '../../community/writeComment';
import { createSnapshot, type TargetLoader } from './loadedTarget';

export const loadComment: TargetLoader = async (dependencies, transaction, { id, parentId: postId }) => {
  if (postId === null) return null;
  const { firestore } = dependencies;
  const comment = (await transaction.get(getCommentsCollection(firestore, postId).doc(id))).data();
  // Outside the transaction, so that it does not contend with the post's counters.
  const post = (await getPostsCollection(firestore).doc(postId).get()).data();
  if (comment === undefined || post === undefined) return null;

  return {
    authorId: comment.authorId,
    status: comment.status,
    version: comment.editedAt ?? comment.createdAt,
    snapshot: createSnapshot({ text: comment.text }),
    holdReason: comment.holdReason,
    postId,
    isAccessibleTo: (userId) => post.status === 'visible' || post.authorId === userId,
    setStatus: (status) =>
      writeComment(firestore, transaction, comment, { ...comment, status, holdReason: null }),
    announceRelease: () => notifyPostAuthor(dependencies, post, comment.authorId),
  };
};
