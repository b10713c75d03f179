import type { Post } from './post';

export const FEED_PAGE_SIZE = 20;

/**
 * The creation time of the newest post that the feed shows. Later posts wait behind "New posts", so that the feed
 * does not move while it is read. The member's own post reveals the feed up to itself.
 *
 * @param posts Newest first.
 * @param previousCutoff The previous result, or 0 at first.
 */
export function getFeedCutoff(
  posts: readonly Pick<Post, 'authorId' | 'createdAt'>[],
  previousCutoff: number,
  userId: string | null,
): number {
  const hasShownPost = posts.some(({ createdAt }) => createdAt <= previousCutoff);
  const revealedPost = hasShownPost ? posts.find(({ authorId }) => authorId === userId) : posts[0];
  return Math.max(previousCutoff, revealedPost?.createdAt ?? 0);
}
