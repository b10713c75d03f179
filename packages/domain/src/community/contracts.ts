import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';
import { photoIdListSchema } from '../photos';
import { contentStatusSchema } from '../safety';
import { MAX_COMMENT_LENGTH, MAX_POST_LENGTH } from './post';
import { topicGroupIdSchema } from './topicGroups';

export const postTextSchema = z.string().trim().min(1).max(MAX_POST_LENGTH);
export const commentTextSchema = z.string().trim().min(1).max(MAX_COMMENT_LENGTH);

const savedContentSchema = z.object({ status: contentStatusSchema });

/** Creates the post, or edits it when the caller already has one with `postId`. */
export const savePostContract = defineContract({
  name: 'savePost',
  access: 'poster',
  request: z.object({
    postId: documentIdSchema,
    text: postTextSchema,
    groupId: topicGroupIdSchema.nullable(),
    photoIds: photoIdListSchema,
    placeId: documentIdSchema.nullable(),
  }),
  response: savedContentSchema,
});

export const deletePostContract = defineContract({
  name: 'deletePost',
  access: 'writer',
  request: z.object({ postId: documentIdSchema }),
  response: emptyPayloadSchema,
});

/** Creates the comment, or edits it when the caller already has one with `commentId`. */
export const saveCommentContract = defineContract({
  name: 'saveComment',
  access: 'poster',
  request: z.object({ postId: documentIdSchema, commentId: documentIdSchema, text: commentTextSchema }),
  response: savedContentSchema,
});

export const deleteCommentContract = defineContract({
  name: 'deleteComment',
  access: 'writer',
  request: z.object({ postId: documentIdSchema, commentId: documentIdSchema }),
  response: emptyPayloadSchema,
});

export const setReactionContract = defineContract({
  name: 'setReaction',
  access: 'poster',
  request: z.object({ postId: documentIdSchema, hasReacted: z.boolean() }),
  response: emptyPayloadSchema,
});

export const setGroupMembershipContract = defineContract({
  name: 'setGroupMembership',
  access: 'writer',
  request: z.object({ groupId: topicGroupIdSchema, isMember: z.boolean() }),
  response: emptyPayloadSchema,
});
