import { getPostsCollection } from '../../community/postDocuments';
import { setParentVisibility } from '../../photos/attachments';
import { createSnapshot, type TargetLoader } from './loadedTarget';

export const loadPost: TargetLoader = async ({ firestore }, transaction, { id }) => {
  const reference = getPostsCollection(firestore).doc(id);
  const post = (await transaction.get(reference)).data();
  if (post === undefined) return null;

  return {
    authorId: post.authorId,
    status: post.status,
    version: post.editedAt ?? post.createdAt,
    snapshot: createSnapshot({ text: post.text, photoIds: post.photoIds }),
    holdReason: post.holdReason,
    postId: id,
    isAccessibleTo: () => true,
    setStatus(status) {
      transaction.update(reference, { status, holdReason: null });
      setParentVisibility(firestore, transaction, post.photoIds, status === 'visible');
    },
  };
};
