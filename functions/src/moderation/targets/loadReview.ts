import { toPlaceSnapshot } from '@kinroam/domain/places';
import { getPlaceReference } from '../../places/placeDocuments';
import { setReviewStatus } from '../../reviews/reviewChanges';
import { getReviewsCollection } from '../../reviews/reviewDocuments';
import { createSnapshot, type TargetLoader } from './loadedTarget';

export const loadReview: TargetLoader = async (dependencies, transaction, { id }) => {
  const { firestore } = dependencies;
  const review = (await transaction.get(getReviewsCollection(firestore).doc(id))).data();
  if (review === undefined) return null;
  // Outside the transaction: a read lock on the place would serialise all of its reviewers.
  const place = (await getPlaceReference(firestore, review.placeId).get()).data();
  const { text, photoIds, score } = review;

  return {
    authorId: review.authorId,
    status: review.status,
    version: review.editedAt ?? review.createdAt,
    snapshot: createSnapshot({ text, photoIds, score, place: place ? toPlaceSnapshot(place) : null }),
    holdReason: review.holdReason,
    placeId: review.placeId,
    isAccessibleTo: () => true,
    setStatus: (status) => setReviewStatus(dependencies, transaction, review, status),
  };
};
