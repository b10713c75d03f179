import { voteOnAmenitiesContract } from '@kinroam/domain/reviews';
import { DAY_MS } from '@kinroam/domain/time';
import { defineMemberOperation } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { prepareAmenityVotes } from './amenityVotes';
import { readMemberReview } from './reviewDocuments';

const AMENITY_VOTE_LIMIT: RateLimit = { name: 'amenityVotes', maxCount: 300, windowMs: DAY_MS };

export const voteOnAmenities = defineMemberOperation(
  voteOnAmenitiesContract,
  async (context, { placeId, amenityAnswers }) => {
    await requireVisiblePlace(context.firestore, placeId);
    await context.firestore.runTransaction(async (transaction) => {
      const review = await readMemberReview(context.firestore, transaction, context.user.id, placeId);
      const recordVote = await checkRateLimit(context, transaction, AMENITY_VOTE_LIMIT, context.user.id);
      const writeVotes = await prepareAmenityVotes(context, transaction, placeId, amenityAnswers);
      recordVote();
      writeVotes(review, review);
    });
    return {};
  },
);
