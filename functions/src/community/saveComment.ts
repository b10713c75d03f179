import { saveCommentContract, type Comment } from '@kinroam/domain/community';
import { getScreenedStatus } from '@kinroam/domain/safety';
import { defineMemberOperation } from '../core/operation';
import { notifyUser } from '../notifications/notifyUser';
import { checkDailyLimit } from '../safety/checkDailyLimit';
import { screenContent } from '../safety/screenContent';
import { getCommentsCollection, requireAuthor, requireVisiblePost } from './postDocuments';
import { writeComment } from './writeComment';

export const saveComment = defineMemberOperation(saveCommentContract, async (context, request) => {
  const { firestore, clock, user } = context;
  const { postId, commentId, text } = request;
  const post = await requireVisiblePost(context, postId);

  const { status, isCreated } = await firestore.runTransaction(async (transaction) => {
    const storedComment = (
      await transaction.get(getCommentsCollection(firestore, postId).doc(commentId))
    ).data();
    requireAuthor(storedComment, user.id);
    // A retried request repeats the stored text and is no edit.
    if (storedComment?.text === text) return { status: storedComment.status, isCreated: false };

    const recordCreation = storedComment ? null : await checkDailyLimit(context, transaction, 'comment');
    const { holdReason, recordText } = await screenContent(context, transaction, { id: commentId, text });
    const now = clock.now();
    const comment: Comment = {
      id: commentId,
      postId,
      authorId: user.id,
      text,
      createdAt: storedComment?.createdAt ?? now,
      editedAt: storedComment ? now : null,
      ...getScreenedStatus(storedComment?.status, holdReason),
    };

    writeComment(firestore, transaction, storedComment, comment);
    recordText();
    recordCreation?.();
    return { status: comment.status, isCreated: storedComment === undefined };
  });

  if (isCreated && status === 'visible') {
    const event = { type: 'comment', actorId: user.id, postId } as const;
    await notifyUser(context, post.authorId, { id: `comment-${postId}-${user.id}`, event });
  }
  return { status };
});
