import { savePostContract, type Post } from '@kinroam/domain/community';
import { toPlaceSnapshot } from '@kinroam/domain/places';
import { getScreenedStatus } from '@kinroam/domain/safety';
import { defineMemberOperation } from '../core/operation';
import { NO_ATTACHMENTS, prepareAttachmentChange } from '../photos/attachments';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { getScreeningId, screenContent } from '../safety/screenContent';
import { checkSaveLimit } from './checkSaveLimit';
import { getPostsCollection, requireAuthor } from './postDocuments';

export const savePost = defineMemberOperation(savePostContract, async (context, request) => {
  const { firestore, clock, user } = context;
  const { postId, text, groupId, placeId } = request;
  const reference = getPostsCollection(firestore).doc(postId);
  const place = placeId === null ? null : toPlaceSnapshot(await requireVisiblePlace(firestore, placeId));

  return firestore.runTransaction(async (transaction) => {
    const storedPost = (await transaction.get(reference)).data();
    requireAuthor(storedPost, user.id);
    const now = clock.now();
    const recordSave = await checkSaveLimit(context, transaction, 'post', storedPost !== undefined);
    const id = getScreeningId(reference.path, storedPost?.createdAt ?? now);
    const screening = await screenContent(context, transaction, { id, text, photoIds: request.photoIds });
    const { attachments, writePhotos } = await prepareAttachmentChange(firestore, transaction, {
      ownerId: user.id,
      parent: { collection: 'posts', id: postId },
      placeId: null,
      current: storedPost ?? NO_ATTACHMENTS,
      photoIds: request.photoIds,
    });

    const newPost = {
      id: postId,
      authorId: user.id,
      createdAt: now,
      editedAt: null,
      reactionCount: 0,
      commentCount: 0,
    };
    // Unchanged text keeps its status, or a change of group would hold again what a moderator released.
    // Only `previously_hidden` can result from a change of photos alone.
    const dependsOnPhotos = [storedPost?.holdReason, screening.holdReason].includes('previously_hidden');
    const { status, holdReason } =
      storedPost?.text === text && !dependsOnPhotos
        ? storedPost
        : getScreenedStatus(storedPost?.status, screening.holdReason);
    const post: Post = {
      ...(storedPost ?? newPost),
      status,
      holdReason,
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
    screening.recordText();
    recordSave();
    return { status: post.status };
  });
});
