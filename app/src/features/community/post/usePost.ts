import { postSchema, type Post } from '@kinroam/domain/community';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { createPostQuery } from '../communityQueries';
import { useAuthoredList } from '../useAuthoredList';

interface LivePost {
  /** Undefined while loading and after a failure. Null when it is deleted, hidden or by a blocked member. */
  post: Post | null | undefined;
  error: Error | null;
  retry(): void;
}

function getFeedCopyKey(postId: string): QueryKey {
  return ['feedPost', postId];
}

/** Opens a post with the feed's copy of it, so that it shows at once and offline too. */
export function useOpenPost(): (post: Post) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (post) => {
      queryClient.setQueryData(getFeedCopyKey(post.id), post);
      navigation.navigate('Post', { postId: post.id });
    },
    [navigation, queryClient],
  );
}

/** Remount the caller when `postId` changes. */
export function usePost(postId: string): LivePost {
  const queryClient = useQueryClient();
  const [feedCopy] = useState(() => queryClient.getQueryData<Post>(getFeedCopyKey(postId)));
  const { items, error, retry } = useAuthoredList({
    name: `post:${postId}`,
    createQuery: (firestore, userId) => createPostQuery(firestore, userId, postId),
    schema: postSchema,
    pageSize: 1,
  });
  return { post: items === undefined ? feedCopy : (items[0] ?? null), error, retry };
}
