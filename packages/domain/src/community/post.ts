import { z } from 'zod';
import { placeSnapshotSchema } from '../places';
import { contentStatusSchema, holdReasonSchema } from '../safety';
import { timestampSchema } from '../time';
import { topicGroupIdSchema } from './topicGroups';

export const MAX_POST_LENGTH = 3_000;
export const MAX_COMMENT_LENGTH = 1_000;

const authoredContentSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  text: z.string(),
  status: contentStatusSchema,
  holdReason: holdReasonSchema.nullable(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});

/** The document `posts/{id}`. */
export const postSchema = authoredContentSchema.extend({
  groupId: topicGroupIdSchema.nullable(),
  photoIds: z.array(z.string()),
  hiddenPhotoIds: z.array(z.string()),
  place: placeSnapshotSchema.nullable(),
  reactionCount: z.int(),
  /** Counts visible comments. */
  commentCount: z.int(),
});
export type Post = z.infer<typeof postSchema>;

/** The document `posts/{postId}/comments/{id}`. */
export const commentSchema = authoredContentSchema.extend({ postId: z.string() });
export type Comment = z.infer<typeof commentSchema>;
