import { OperationError } from '@kinroam/domain/callable';
import type { Comment, Post, Reaction } from '@kinroam/domain/community';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { MemberContext } from '../core/operation';
import { getHiddenUserIds } from '../safety/blocks';

export function getPostsCollection(firestore: Firestore): CollectionReference<Post, Post> {
  return getCollection<Post>(firestore, 'posts');
}

export function getCommentsCollection(
  firestore: Firestore,
  postId: string,
): CollectionReference<Comment, Comment> {
  return getCollection<Comment>(getPostsCollection(firestore).doc(postId), 'comments');
}

export function getReactionsCollection(
  firestore: Firestore,
  postId: string,
): CollectionReference<Reaction, Reaction> {
  return getCollection<Reaction>(getPostsCollection(firestore).doc(postId), 'reactions');
}

/** Reads outside any transaction, so that concurrent comments and reactions do not contend for the post. */
export async function requireVisiblePost({ firestore, user }: MemberContext, postId: string): Promise<Post> {
  const [snapshot, hiddenUserIds] = await Promise.all([
    getPostsCollection(firestore).doc(postId).get(),
    getHiddenUserIds(firestore, user.id),
  ]);
  const post = snapshot.data();
  if (post?.status !== 'visible' || hiddenUserIds.includes(post.authorId)) {
    throw new OperationError('not_found', `Post ${postId} is not visible to user ${user.id}.`);
  }
  return post;
}

/** Accepts absent content, which a create has not written yet or a retried delete has already removed. */
export function requireAuthor(content: Post | Comment | undefined, userId: string): void {
  if (content !== undefined && content.authorId !== userId) {
    throw new OperationError('not_owner', `User ${userId} is not the author of ${content.id}.`);
  }
}
