import type { AgeBand, ReviewTotals } from '../places';
import type { AmenityAnswers } from './amenityVotes';
import type { Review } from './review';

const MIN_ENDORSING_SCORE = 4;

/** What one review adds to its place. */
interface ReviewContribution {
  totals: ReviewTotals;
  endorsedAgeBands: AgeBand[];
}

/** Only a visible review contributes. Null stands for a review that does not exist. */
export function getReviewContribution(review: Review | null): ReviewContribution {
  if (review?.status !== 'visible') {
    const totals = { reviewCount: 0, scoreSum: 0, safetySum: 0, cleanlinessSum: 0, kidFunSum: 0 };
    return { totals, endorsedAgeBands: [] };
  }
  return {
    totals: {
      reviewCount: 1,
      scoreSum: review.score,
      safetySum: review.safety,
      cleanlinessSum: review.cleanliness,
      kidFunSum: review.kidFun,
    },
    endorsedAgeBands: review.score >= MIN_ENDORSING_SCORE ? review.childAgeBands : [],
  };
}

/** A member's votes on a place count unless their `review` of it is held or hidden. */
export function getCountedAnswers(answers: AmenityAnswers, review: Review | null): AmenityAnswers {
  return review === null || review.status === 'visible' ? answers : {};
}
