import type { Comment } from '@kinroam/domain/community';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getCommentsCollection, getPostsCollection } from './postDocuments';

function adjustCommentCount(
  firestore: Firestore,
  transaction: Transaction,
  postId: string,
  delta: number,
): void {
  if (delta === 0) return;
  transaction.update(getPostsCollection(firestore).doc(postId), {
    commentCount: FieldValue.increment(delta),
  });
}

function countVisible(comment: Comment | undefined): number {
  return comment?.status === 'visible' ? 1 : 0;
}

/** Stores `comment` and keeps the post's count in step. Read `storedComment` in `transaction`. */
export function writeComment(
  firestore: Firestore,
  transaction: Transaction,
  storedComment: Comment | undefined,
  comment: Comment,
): void {
  transaction.set(getCommentsCollection(firestore, comment.postId).doc(comment.id), comment);
  adjustCommentCount(
    firestore,
    transaction,
    comment.postId,
    countVisible(comment) - countVisible(storedComment),
  );
}

/** Deletes `storedComment` and keeps the post's count in step. Read it in `transaction`. */
export function removeComment(firestore: Firestore, transaction: Transaction, storedComment: Comment): void {
  transaction.delete(getCommentsCollection(firestore, storedComment.postId).doc(storedComment.id));
  adjustCommentCount(firestore, transaction, storedComment.postId, -countVisible(storedComment));
}
