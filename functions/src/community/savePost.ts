import { savePostContract, type Post } from '@kinroam/domain/community';
import { toPlaceSnapshot } from '@kinroam/domain/places';
import { getScreenedStatus } from '@kinroam/domain/safety';
import { defineMemberOperation } from '../core/operation';
import { NO_ATTACHMENTS, prepareAttachmentChange } from '../photos/attachments';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { checkDailyLimit } from '../safety/checkDailyLimit';
import { screenContent } from '../safety/screenContent';
import { getPostsCollection, requireAuthor } from './postDocuments';

export const savePost = defineMemberOperation(savePostContract, async (context, request) => {
  const { firestore, clock, user } = context;
  const { postId, text, groupId, placeId } = request;
  const reference = getPostsCollection(firestore).doc(postId);
  const place = placeId === null ? null : toPlaceSnapshot(await requireVisiblePlace(firestore, placeId));

  return firestore.runTransaction(async (transaction) => {
    const storedPost = (await transaction.get(reference)).data();
    requireAuthor(storedPost, user.id);
    const recordCreation = storedPost ? null : await checkDailyLimit(context, transaction, 'post');
    const { holdReason, recordText } = await screenContent(context, transaction, { id: postId, text });
    const { attachments, writePhotos } = await prepareAttachmentChange(firestore, transaction, {
      ownerId: user.id,
      parent: { collection: 'posts', id: postId },
      placeId: null,
      current: storedPost ?? NO_ATTACHMENTS,
      photoIds: request.photoIds,
    });

    const now = clock.now();
    const newPost = {
      id: postId,
      authorId: user.id,
      createdAt: now,
      editedAt: null,
      reactionCount: 0,
      commentCount: 0,
    };
    const post: Post = {
      ...(storedPost ?? newPost),
      ...getScreenedStatus(storedPost?.status, holdReason),
      ...attachments,
      text,
      groupId,
      place,
    };
    // A retried request repeats the stored content and is no edit.
    const isEdited =
      storedPost && (storedPost.text !== text || `${storedPost.photoIds}` !== `${post.photoIds}`);

    transaction.set(reference, isEdited ? { ...post, editedAt: now } : post);
    writePhotos(post.status === 'visible');
    recordText();
    recordCreation?.();
    return { status: post.status };
  });
});
