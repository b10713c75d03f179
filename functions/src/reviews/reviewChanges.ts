import { getCountedAnswers, type Review } from '@kinroam/domain/reviews';
import type { ContentStatus } from '@kinroam/domain/safety';
import type { Transaction } from 'firebase-admin/firestore';
import { deletePhotos, NO_ATTACHMENTS, setParentVisibility } from '../photos/attachments';
import { getAmenityVotesReference, updateVoteCounts } from './amenityVotes';
import { updateRollup, type WriteContext } from './placeCounters';
import { getReviewedPlacesCollection, getReviewsCollection } from './reviewDocuments';

// These functions only write. `review` must have been read in the same transaction, or the rollup can drift.

/** Replaces `before` with `after`, and keeps the place's rollup in step. */
export function writeReview(
  context: WriteContext,
  transaction: Transaction,
  before: Review | null,
  after: Review,
): void {
  transaction.set(getReviewsCollection(context.firestore).doc(after.id), after);
  updateRollup(context, transaction, after.placeId, before, after);
}

/** Hides, restores or releases a review together with its photos and its author's amenity votes. */
export function setReviewStatus(
  context: WriteContext,
  transaction: Transaction,
  review: Review,
  status: Exclude<ContentStatus, 'pending_review'>,
): void {
  const { placeId, amenityAnswers } = review;
  const changedReview = { ...review, status, holdReason: null };
  writeReview(context, transaction, review, changedReview);
  updateVoteCounts(
    context,
    transaction,
    placeId,
    getCountedAnswers(amenityAnswers, review),
    getCountedAnswers(amenityAnswers, changedReview),
  );
  setParentVisibility(context.firestore, transaction, review.photoIds, status === 'visible');
}

function deleteAuthorData({ firestore }: WriteContext, transaction: Transaction, review: Review): void {
  deletePhotos(firestore, transaction, review.photoIds);
  if (review.authorId === null) return;
  transaction.delete(getReviewedPlacesCollection(firestore, review.authorId).doc(review.placeId));
}

/** Deletes a review with its photos. The author's amenity votes stay only if they were counted. */
export function removeReview(context: WriteContext, transaction: Transaction, review: Review): void {
  transaction.delete(getReviewsCollection(context.firestore).doc(review.id));
  updateRollup(context, transaction, review.placeId, review, null);
  deleteAuthorData(context, transaction, review);
  if (review.status !== 'visible' && review.authorId !== null) {
    transaction.delete(getAmenityVotesReference(context.firestore, review.authorId, review.placeId));
  }
}

/** Leaves the scores and text as a "Former member" review, without author, photos or ages. */
export function anonymizeReview(context: WriteContext, transaction: Transaction, review: Review): void {
  writeReview(context, transaction, review, {
    ...review,
    ...NO_ATTACHMENTS,
    authorId: null,
    childAgeBands: [],
  });
  deleteAuthorData(context, transaction, review);
}
