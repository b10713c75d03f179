import { voteOnAmenitiesContract, type Review } from '@kinroam/domain/reviews';
import { DAY_MS } from '@kinroam/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { prepareAmenityVotes } from './amenityVotes';
import { getReviewedPlacesCollection, getReviewsCollection } from './reviewDocuments';

const AMENITY_VOTE_LIMIT: RateLimit = { name: 'amenityVotes', maxCount: 300, windowMs: DAY_MS };

async function readOwnReview(
  { firestore, user }: MemberContext,
  transaction: Transaction,
  placeId: string,
): Promise<Review | null> {
  const reviewedPlace = (
    await transaction.get(getReviewedPlacesCollection(firestore, user.id).doc(placeId))
  ).data();
  if (reviewedPlace === undefined) return null;
  return (await transaction.get(getReviewsCollection(firestore).doc(reviewedPlace.reviewId))).data() ?? null;
}

export const voteOnAmenities = defineMemberOperation(
  voteOnAmenitiesContract,
  async (context, { placeId, amenityAnswers }) => {
    await requireVisiblePlace(context.firestore, placeId);
    await context.firestore.runTransaction(async (transaction) => {
      const review = await readOwnReview(context, transaction, placeId);
      const recordVote = await checkRateLimit(context, transaction, AMENITY_VOTE_LIMIT, context.user.id);
      const writeVotes = await prepareAmenityVotes(context, transaction, placeId, amenityAnswers);
      recordVote();
      writeVotes(review, review);
    });
    return {};
  },
);
