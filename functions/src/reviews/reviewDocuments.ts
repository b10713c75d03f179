import type { Review } from '@kinroam/domain/reviews';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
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
