import type { User } from '@kinroam/domain/membership';
import { getReviewOverviewContract, REVIEW_PREVIEW_COUNT, type ReviewView } from '@kinroam/domain/reviews';
import type { Firestore } from 'firebase-admin/firestore';
import { definePublicOperation } from '../core/operation';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { getAmenityVotesReference } from './amenityVotes';
import { readPlacePhotoPage } from './listPlacePhotos';
import { readReviewPage } from './listReviews';
import { findMemberReader } from './readers';
import { getReviewedPlacesCollection, getReviewsCollection } from './reviewDocuments';
import { toMemberView } from './reviewViews';

async function findOwnReview(firestore: Firestore, user: User, placeId: string): Promise<ReviewView | null> {
  const reviewedPlace = (await getReviewedPlacesCollection(firestore, user.id).doc(placeId).get()).data();
  if (reviewedPlace === undefined) return null;
  const review = (await getReviewsCollection(firestore).doc(reviewedPlace.reviewId).get()).data();
  return review === undefined ? null : toMemberView(review, user);
}

export const getReviewOverview = definePublicOperation(
  getReviewOverviewContract,
  async (context, { placeId }) => {
    const { firestore } = context;
    const [reader] = await Promise.all([findMemberReader(context), requireVisiblePlace(firestore, placeId)]);
    const [reviewPage, photoPage, ownReview, ownVotes] = await Promise.all([
      readReviewPage(firestore, reader, { placeId, ageBands: [], cursor: null }, REVIEW_PREVIEW_COUNT),
      readPlacePhotoPage(firestore, reader, { placeId, cursor: null }),
      reader && findOwnReview(firestore, reader.user, placeId),
      reader && getAmenityVotesReference(firestore, reader.user.id, placeId).get(),
    ]);
    return {
      latestReviews: reviewPage.reviews,
      photoPage,
      ownReview,
      ownAmenityAnswers: ownVotes?.data()?.answers ?? {},
    };
  },
);
