import type { User } from '@kinroam/domain/membership';
import { listVisiblePhotoIds } from '@kinroam/domain/photos';
import type { Review, ReviewAuthor, ReviewView } from '@kinroam/domain/reviews';
import type { Firestore } from 'firebase-admin/firestore';
import { getUserReference } from '../core/users';

function toReviewView(review: Review, author: ReviewAuthor): ReviewView {
  const { id, placeId, score, safety, cleanliness, kidFun, text, status, createdAt, editedAt } = review;
  return {
    id,
    placeId,
    author,
    score,
    safety,
    cleanliness,
    kidFun,
    text,
    childAgeBands: author.type === 'member' ? review.childAgeBands : [],
    photoIds: listVisiblePhotoIds(review),
    status,
    createdAt,
    editedAt,
  };
}

export function toGuestView(review: Review): ReviewView {
  return toReviewView(review, { type: review.authorId === null ? 'former_member' : 'withheld' });
}

export function toMemberView(review: Review, author: User | undefined): ReviewView {
  if (!author?.displayName) return toReviewView(review, { type: 'former_member' });
  return toReviewView(review, { type: 'member', id: author.id, displayName: author.displayName });
}

/** Reads the author's name each time, so that a changed name shows on old reviews. */
export async function readMemberView(firestore: Firestore, review: Review): Promise<ReviewView> {
  const author =
    review.authorId === null ? undefined : (await getUserReference(firestore, review.authorId).get()).data();
  return toMemberView(review, author);
}
