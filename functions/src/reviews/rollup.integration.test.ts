import { AGE_BANDS, EMPTY_FILTERS } from '@kinroam/domain/places';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { changeReview, createReviewRequest, storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { getPlace } from '../places/getPlace';
import { getPlaceReference } from '../places/placeDocuments';
import { applyPlaceIndexUpdates } from '../places/placeIndex/applyPlaceIndexUpdates';
import { queryMap } from '../places/queryMap';
import { getAmenityVotesReference } from './amenityVotes';
import { deleteReview } from './deleteReview';
import { refreshPlaceCover } from './placeCovers';
import { anonymizeReview, removeReview, setReviewStatus } from './reviewChanges';
import { getReviewsCollection } from './reviewDocuments';
import { saveReview } from './saveReview';
import { voteOnAmenities } from './voteOnAmenities';

const { dependencies, firestore, createUser, callOperation } = setUpTestBackend();

async function readPlace(placeId) {
  return (await getPlaceReference(firestore, placeId).get()).data();
}

async function postReview(placeId, overrides) {
  return callOperation(await createUser(), saveReview, createReviewRequest(placeId, overrides));
}

async function listMapPins({ id, lat, lng }, filters = {}) {
  await applyPlaceIndexUpdates(firestore);
  const bounds = { west: lng - 0.0001, south: lat - 0.0001, east: lng + 0.0001, north: lat + 0.0001 };
  const request = { bounds, zoom: 18, filters: { ...EMPTY_FILTERS, ...filters } };
  return (await callOperation(null, queryMap, request)).pins.filter((pin) => pin.id === id);
}

let placeCount = 0;
function storeIsolatedPlace() {
  placeCount += 1;
  return storePlace(firestore, { lat: 40 + placeCount / 100, lng: 10 });
}

const score = fc.integer({ min: 1, max: 5 });
const step = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'save',
    'hide',
    'restore',
    'delete',
    'anonymize',
    'vote',
    'trigger',
  ),
  memberIndex: fc.nat(3),
  content: fc.record({
    score,
    safety: score,
    cleanliness: score,
    kidFun: score,
    childAgeBands: fc.subarray([...AGE_BANDS]),
  }),
  answer: fc.constantFrom('yes', 'no', 'unsure'),
  attemptCount: fc.integer({ min: 1, max: 2 }),
});

async function runStep(placeId, member, { action, content, answer, attemptCount }) {
  const { reviewId } = member;
  const amenityAnswers = { fenced: answer };
  const request = createReviewRequest(placeId, { reviewId, content, amenityAnswers });
  const actions = {
    save: () => callOperation(member, saveReview, request),
    hide: () => changeReview(dependencies, reviewId, setReviewStatus, 'hidden'),
    restore: () => changeReview(dependencies, reviewId, setReviewStatus, 'visible'),
    delete: () => callOperation(member, deleteReview, { reviewId }),
    // Account deletion keeps only a visible review.
    anonymize: () =>
      changeReview(dependencies, reviewId, (context, transaction, review) =>
        (review.status === 'visible' ? anonymizeReview : removeReview)(context, transaction, review),
      ),
    vote: () => callOperation(member, voteOnAmenities, { placeId, amenityAnswers }),
    trigger: () => applyPlaceIndexUpdates(firestore).then(() => refreshPlaceCover(dependencies, placeId)),
  };
  for (let attempt = 0; attempt < attemptCount; attempt++) await actions[action]();
  if (action === 'anonymize') member.reviewId = randomUUID();
}

async function recountReviews(placeId, members) {
  const snapshot = await getReviewsCollection(firestore).where('placeId', '==', placeId).get();
  const reviews = snapshot.docs
    .map((document) => document.data())
    .filter(({ status }) => status === 'visible');
  const sumField = (name) => reviews.reduce((sum, review) => sum + review[name], 0);
  const votes = await Promise.all(
    members.map(({ id }) => getAmenityVotesReference(firestore, id, placeId).get()),
  );
  const hiddenAuthorIds = snapshot.docs
    .filter((review) => review.get('status') !== 'visible')
    .map((review) => review.get('authorId'));
  const countedVotes = votes.filter((_, index) => !hiddenAuthorIds.includes(members[index].id));
  const countVotes = (answer) => countedVotes.filter((vote) => vote.data()?.answers.fenced === answer).length;
  return {
    totals: {
      reviewCount: reviews.length,
      scoreSum: sumField('score'),
      safetySum: sumField('safety'),
      cleanlinessSum: sumField('cleanliness'),
      kidFunSum: sumField('kidFun'),
    },
    endorsements: AGE_BANDS.map(
      (band) => reviews.filter((review) => review.score >= 4 && review.childAgeBands.includes(band)).length,
    ),
    votes: [countVotes('yes'), countVotes('no')],
    pinScore: reviews.length < 3 ? null : Math.round((sumField('score') * 10) / reviews.length) / 10,
  };
}

test('after any sequence of changes, retries and repeated triggers, the rollup equals a recount', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
    const place = await storeIsolatedPlace();
    const members = await Promise.all(
      [0, 1, 2, 3].map(async () => ({ ...(await createUser()), reviewId: randomUUID() })),
    );
    for (const member of members.slice(1)) {
      await callOperation(member, saveReview, createReviewRequest(place.id, { reviewId: member.reviewId }));
    }

    for (const currentStep of steps) await runStep(place.id, members[currentStep.memberIndex], currentStep);

    const { reviewTotals, ageBandEndorsements, amenityVotes } = await readPlace(place.id);
    expect({
      totals: reviewTotals,
      endorsements: AGE_BANDS.map((band) => ageBandEndorsements[band] ?? 0),
      votes: [amenityVotes.fenced?.yesCount ?? 0, amenityVotes.fenced?.noCount ?? 0],
      pinScore: (await listMapPins(place))[0].score,
    }).toEqual(await recountReviews(place.id, members));
  });
  await fc.assert(property, { numRuns: 10 });
});

test('20 concurrent reviews of one place all land', async () => {
  const place = await storeIsolatedPlace();

  await Promise.all(
    Array.from({ length: 20 }, () => postReview(place.id, { amenityAnswers: { cafe: 'yes' } })),
  );

  expect(await readPlace(place.id)).toMatchObject({
    reviewTotals: { reviewCount: 20, scoreSum: 100 },
    amenityVotes: { cafe: { yesCount: 20, noCount: 0 } },
  });
});

test('concurrent copies of one request count once', async () => {
  const place = await storeIsolatedPlace();
  const member = await createUser();
  const request = createReviewRequest(place.id);

  await Promise.all([callOperation(member, saveReview, request), callOperation(member, saveReview, request)]);

  expect((await readPlace(place.id)).reviewTotals.reviewCount).toBe(1);
});

test('the score and sub-scores appear with the third review', async () => {
  const { id: placeId } = await storeIsolatedPlace();
  await postReview(placeId, { content: { score: 5 } });
  await postReview(placeId, { content: { score: 4 } });
  expect(await callOperation(null, getPlace, { placeId })).toMatchObject({ score: null, subScores: null });

  await postReview(placeId, { content: { score: 3 } });

  expect(await callOperation(null, getPlace, { placeId })).toMatchObject({
    score: 4,
    subScores: { safety: 4, cleanliness: 3, kidFun: 5 },
  });
});

test('an amenity vote reaches the map filters', async () => {
  const place = await storeIsolatedPlace();
  const amenityAnswers = { quiet_space: 'yes' };

  await callOperation(await createUser(), voteOnAmenities, { placeId: place.id, amenityAnswers });

  expect(await listMapPins(place, { needs: ['quiet_space'] })).toHaveLength(1);
});
