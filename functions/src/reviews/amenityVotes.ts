import { AMENITIES } from '@kinroam/domain/places';
import { getCountedAnswers, type AmenityAnswers, type Review } from '@kinroam/domain/reviews';
import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { drainQueryInTransactions } from '../core/drainQuery';
import type { MemberContext } from '../core/operation';
import { getUserReference } from '../core/users';
import { updatePlaceFields, type WriteContext } from './placeCounters';
import { getReviewsCollection, readMemberReview } from './reviewDocuments';

/** One member's votes on one place, whether they came from a review or from "Tell us". */
interface AmenityVotes {
  answers: AmenityAnswers;
  updatedAt: number;
}

function getAmenityVotesCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<AmenityVotes, AmenityVotes> {
  return getCollection<AmenityVotes>(getUserReference(firestore, userId), 'amenityVotes');
}

export function getAmenityVotesReference(
  firestore: Firestore,
  userId: string,
  placeId: string,
): DocumentReference<AmenityVotes, AmenityVotes> {
  return getAmenityVotesCollection(firestore, userId).doc(placeId);
}

/** Moves the place's vote counts from the answers `before` to the answers `after`. */
export function updateVoteCounts(
  context: WriteContext,
  transaction: Transaction,
  placeId: string,
  before: AmenityAnswers,
  after: AmenityAnswers,
): void {
  const changes: Record<string, FieldValue | number> = {};
  for (const amenity of AMENITIES) {
    const yesDelta = Number(after[amenity] === 'yes') - Number(before[amenity] === 'yes');
    const noDelta = Number(after[amenity] === 'no') - Number(before[amenity] === 'no');
    if (yesDelta === 0 && noDelta === 0) continue;
    changes[`amenityVotes.${amenity}.yesCount`] = FieldValue.increment(yesDelta);
    changes[`amenityVotes.${amenity}.noCount`] = FieldValue.increment(noDelta);
    if (yesDelta > 0 || noDelta > 0) changes[`amenityVotes.${amenity}.lastVotedAt`] = context.clock.now();
  }
  if (Object.keys(changes).length > 0) updatePlaceFields(context, transaction, placeId, changes);
}

/** Takes the caller's review of the place as the transaction read it, and as it leaves it. */
type VoteWriter = (reviewBefore: Review | null, reviewAfter: Review | null) => void;

/** Reads the caller's votes, and returns a function that merges `answers` into them and the place's counts. */
export async function prepareAmenityVotes(
  context: MemberContext,
  transaction: Transaction,
  placeId: string,
  answers: AmenityAnswers,
): Promise<VoteWriter> {
  const { firestore, clock, user } = context;
  const reference = getAmenityVotesReference(firestore, user.id, placeId);
  const before = (await transaction.get(reference)).data()?.answers ?? {};
  const after = { ...before, ...answers };

  return (reviewBefore, reviewAfter) => {
    if (Object.keys(answers).length > 0)
      transaction.set(reference, { answers: after, updatedAt: clock.now() });
    if (reviewAfter !== null) {
      transaction.update(getReviewsCollection(firestore).doc(reviewAfter.id), { amenityAnswers: after });
    }
    updateVoteCounts(
      context,
      transaction,
      placeId,
      getCountedAnswers(before, reviewBefore),
      getCountedAnswers(after, reviewAfter),
    );
  };
}

/** Deletes all the votes of `userId`, and their share of the places' counts. Safe to repeat after an interruption. */
export function withdrawAmenityVotes(context: WriteContext, userId: string): Promise<void> {
  const { firestore } = context;
  const query = getAmenityVotesCollection(firestore, userId);
  return drainQueryInTransactions(query, async (transaction, { answers }, reference) => {
    const placeId = reference.id;
    const review = await readMemberReview(firestore, transaction, userId, placeId);
    transaction.delete(reference);
    if (review !== null)
      transaction.update(getReviewsCollection(firestore).doc(review.id), { amenityAnswers: {} });
    updateVoteCounts(context, transaction, placeId, getCountedAnswers(answers, review), {});
  });
}
