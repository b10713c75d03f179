import { postSchema, postTextSchema, type Post, type TopicGroupId } from '@kinroam/domain/community';
import { randomUUID } from 'expo-crypto';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useStoredState, type StoredState } from '../../../services/storedState';

/** The id is kept in the draft, so that a retry after a restart is the same request. */
const postDraftSchema = postSchema
  .pick({ text: true, groupId: true, place: true })
  .extend({ postId: z.string() });

export const postFormSchema = postDraftSchema.extend({ text: postTextSchema });
export type PostFormValues = z.infer<typeof postFormSchema>;
export type PostFormControl = Control<PostFormValues>;

export function createFormValues(post: Post | null, groupId: TopicGroupId | null): PostFormValues {
  return { postId: post?.id ?? randomUUID(), text: post?.text ?? '', groupId, place: post?.place ?? null };
}

export function getDraftName(post: Post | null): string {
  return `post:${post?.id ?? 'new'}`;
}

/** The unsaved form for `post` or for a new post, or null. It survives a restart. */
export function usePostDraft(post: Post | null): StoredState<PostFormValues | null> {
  return useStoredState<PostFormValues | null>({
    name: `draft:${getDraftName(post)}`,
    schema: postDraftSchema,
    defaultValue: null,
    scope: 'user',
  });
}
