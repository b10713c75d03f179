import type { Review } from '@kinroam/domain/reviews';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { getUserReference } from '../core/users';

/** The document `users/{userId}/reviewedPlaces/{placeId}`. It keeps a review unique while its id stays opaque. */
interface ReviewedPlace {
  reviewId: string;
  reviewedAt: number;
}

export function getReviewsCollection(firestore: Firestore): CollectionReference<Review, Review> {
  return getCollection<Review>(firestore, 'reviews');
}

export function getReviewedPlacesCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<ReviewedPlace, ReviewedPlace> {
  return getCollection<ReviewedPlace>(getUserReference(firestore, userId), 'reviewedPlaces');
}

export async function readMemberReview(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  placeId: string,
): Promise<Review | null> {
  const reviewedPlace = (
    await transaction.get(getReviewedPlacesCollection(firestore, userId).doc(placeId))
  ).data();
  if (reviewedPlace === undefined) return null;
  return (await transaction.get(getReviewsCollection(firestore).doc(reviewedPlace.reviewId))).data() ?? null;
}
