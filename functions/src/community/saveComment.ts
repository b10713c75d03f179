import { saveCommentContract, type Comment } from '@kinroam/domain/community';
import { getScreenedStatus } from '@kinroam/domain/safety';
import { defineMemberOperation } from '../core/operation';
import { getScreeningId, screenContent } from '../safety/screenContent';
import { checkSaveLimit } from './checkSaveLimit';
import { notifyPostAuthor } from './notifyPostAuthor';
import { getCommentsCollection, requireAuthor, requireVisiblePost } from './postDocuments';
import { writeComment } from './writeComment';

export const saveComment = defineMemberOperation(saveCommentContract, async (context, request) => {
  const { firestore, clock, user } = context;
  const { postId, commentId, text } = request;
  const post = await requireVisiblePost(context, postId);
  const reference = getCommentsCollection(firestore, postId).doc(commentId);

  const { status, isPublished } = await firestore.runTransaction(async (transaction) => {
    const storedComment = (await transaction.get(reference)).data();
    requireAuthor(storedComment, user.id);
    // A retried request repeats the stored text and is no edit.
    if (storedComment?.text === text) return { status: storedComment.status, isPublished: false };

    const now = clock.now();
    const createdAt = storedComment?.createdAt ?? now;
    const recordSave = await checkSaveLimit(context, transaction, 'comment', storedComment !== undefined);
    const id = getScreeningId(reference.path, createdAt);
    const { holdReason, recordText } = await screenContent(context, transaction, { id, text });
    const comment: Comment = {
      id: commentId,
      postId,
      authorId: user.id,
      text,
      createdAt,
      editedAt: storedComment ? now : null,
      ...getScreenedStatus(storedComment?.status, holdReason),
    };

    writeComment(firestore, transaction, storedComment, comment);
    recordText();
    recordSave();
    return {
      status: comment.status,
      isPublished: comment.status === 'visible' && storedComment?.status !== 'visible',
    };
  });

  if (isPublished) await notifyPostAuthor(context, post, user.id);
  return { status };
});
