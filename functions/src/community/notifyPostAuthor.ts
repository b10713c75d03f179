import type { Post } from '@kinroam/domain/community';
import type { Dependencies } from '../core/dependencies';
import { notifyUser } from '../notifications/notifyUser';

/** One commenter occupies one inbox entry for each post. Call it after the comment has become visible. */
export function notifyPostAuthor(dependencies: Dependencies, post: Post, commenterId: string): Promise<void> {
  return notifyUser(dependencies, post.authorId, {
    id: `comment-${post.id}-${commenterId}`,
    event: { type: 'comment', actorId: commenterId, postId: post.id },
  });
}
