import { randomUUID } from 'node:crypto';
import { createTestPlace } from '../../packages/domain/test/placeFixtures';
import { getPlaceReference } from '../src/places/placeDocuments';
import { getReviewsCollection } from '../src/reviews/reviewDocuments';

export async function storePlace(firestore, overrides = {}) {
  const place = createTestPlace({ id: randomUUID(), ...overrides });
  await getPlaceReference(firestore, place.id).set(place);
  return place;
}

/** A `saveReview` request whose text is unique, so that screening does not hold it as repeated. */
export function createReviewRequest(placeId, { content, ...overrides } = {}) {
  const text = `A lovely morning out, visit ${randomUUID().replace(/\D/g, '')}.`;
  return {
    reviewId: randomUUID(),
    placeId,
    content: { score: 5, safety: 4, cleanliness: 3, kidFun: 5, text, childAgeBands: ['3-5'], ...content },
    photoIds: [],
    amenityAnswers: {},
    ...overrides,
  };
}

/** Calls `writeChange(dependencies, transaction, review, ...rest)` in a transaction, if the review exists. */
export function changeReview(dependencies, reviewId, writeChange, ...rest) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const review = (await transaction.get(getReviewsCollection(dependencies.firestore).doc(reviewId))).data();
    if (review !== undefined) writeChange(dependencies, transaction, review, ...rest);
  });
}
