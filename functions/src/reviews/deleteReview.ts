import { OperationError } from '@kinroam/domain/callable';
import { deleteReviewContract } from '@kinroam/domain/reviews';
import { defineMemberOperation } from '../core/operation';
import { setFingerprintsHidden } from '../safety/fingerprints';
import { removeReview } from './reviewChanges';
import { getReviewsCollection } from './reviewDocuments';

export const deleteReview = defineMemberOperation(deleteReviewContract, async (context, { reviewId }) => {
  const { firestore, user } = context;
  await firestore.runTransaction(async (transaction) => {
    const review = (await transaction.get(getReviewsCollection(firestore).doc(reviewId))).data();
    if (review === undefined) return;
    if (review.authorId !== user.id) {
      throw new OperationError('not_owner', `Review ${reviewId} belongs to another user.`);
    }
    removeReview(context, transaction, review);
    // A stored review can be hidden without having fingerprints.
    if (review.status === 'hidden') setFingerprintsHidden(firestore, transaction, user.id, review, true);
  });
  return {};
});
