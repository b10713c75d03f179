import { AMENITIES } from '@kinroam/domain/places';
import type { AmenityAnswers } from '@kinroam/domain/reviews';
import { FieldValue, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { MemberContext } from '../core/operation';
import { getUserReference } from '../core/users';
import { updatePlaceFields } from './placeCounters';

/** One member's votes on one place, whether they came from a review or from "Tell us". */
interface AmenityVotes {
  answers: AmenityAnswers;
  updatedAt: number;
}

export function getAmenityVotesReference(
  firestore: Firestore,
  userId: string,
  placeId: string,
): DocumentReference<AmenityVotes, AmenityVotes> {
  return getCollection<AmenityVotes>(getUserReference(firestore, userId), 'amenityVotes').doc(placeId);
}

function getCountChanges(before: AmenityAnswers, after: AmenityAnswers, now: number): Record<string, FieldValue | number> {
  const changes: Record<string, FieldValue | number> = {};
  for (const amenity of AMENITIES) {
    const yesDelta = Number(after[amenity] === 'yes') - Number(before[amenity] === 'yes');
    const noDelta = Number(after[amenity] === 'no') - Number(before[amenity] === 'no');
    if (yesDelta === 0 && noDelta === 0) continue;
    changes[`amenityVotes.${amenity}.yesCount`] = FieldValue.increment(yesDelta);
    changes[`amenityVotes.${amenity}.noCount`] = FieldValue.increment(noDelta);
    if (after[amenity] !== 'unsure') changes[`amenityVotes.${amenity}.lastVotedAt`] = now;
  }
  return changes;
}

/** Reads the caller's votes, and returns a function that merges `answers` into them and the place's counts. */
export async function prepareAmenityVotes(
  context: MemberContext,
  transaction: Transaction,
  placeId: string,
  answers: AmenityAnswers,
): Promise<() => void> {
  const now = context.clock.now();
  const reference = getAmenityVotesReference(context.firestore, context.user.id, placeId);
  const before = (await transaction.get(reference)).data()?.answers ?? {};
  const after = { ...before, ...answers };

  return () => {
    if (Object.keys(answers).length > 0) transaction.set(reference, { answers: after, updatedAt: now });
    const countChanges = getCountChanges(before, after, now);
    if (Object.keys(countChanges).length > 0) updatePlaceFields(context, transaction, placeId, countChanges);
  };
}
