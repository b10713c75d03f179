import { changeReview, createReviewRequest, storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { getPlaceReference } from '../places/placeDocuments';
import { getAmenityVotesReference } from './amenityVotes';
import { deleteReview } from './deleteReview';
import { setReviewStatus } from './reviewChanges';
import { saveReview } from './saveReview';
import { voteOnAmenities } from './voteOnAmenities';

const { dependencies, firestore, clock, createUser, callOperation } = setUpTestBackend();

let author, placeId, request;

beforeEach(async () => {
  author = await createUser({ createdAt: clock.now() });
  placeId = (await storePlace(firestore)).id;
  request = createReviewRequest(placeId, { amenityAnswers: { fenced: 'yes' } });
  await callOperation(author, saveReview, request);
});

const setStatus = (status) => changeReview(dependencies, request.reviewId, setReviewStatus, status);
const readCounts = async () => (await getPlaceReference(firestore, placeId).get()).get('amenityVotes.fenced');

test('votes stop counting when the review is hidden', async () => {
  await setStatus('hidden');

  expect(await readCounts()).toMatchObject({ yesCount: 0, noCount: 0 });
});

test('votes stop counting when an edit is held', async () => {
  const text = 'Cheap tickets for everyone at example.com today';

  await callOperation(author, saveReview, { ...request, content: { ...request.content, text } });

  expect(await readCounts()).toMatchObject({ yesCount: 0, noCount: 0 });
});

test('votes count again, as last given, when the review is restored', async () => {
  await setStatus('hidden');
  await callOperation(author, voteOnAmenities, { placeId, amenityAnswers: { fenced: 'no' } });

  await setStatus('visible');

  expect(await readCounts()).toMatchObject({ yesCount: 0, noCount: 1 });
});

test('votes are deleted with a hidden review', async () => {
  await setStatus('hidden');

  await callOperation(author, deleteReview, request);

  expect((await getAmenityVotesReference(firestore, author.id, placeId).get()).exists).toBe(false);
});

test('votes outlast a visible review', async () => {
  await callOperation(author, deleteReview, request);

  expect(await readCounts()).toMatchObject({ yesCount: 1, noCount: 0 });
});
