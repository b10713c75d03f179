import { REVIEW_PAGE_SIZE } from '@kinroam/domain/reviews';
import { changeReview, createReviewRequest, storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { createUploadRequest } from '../../test/testImages';
import { setPhotoHidden } from '../photos/attachments';
import { getPhotosCollection } from '../photos/photoDocuments';
import { readServedPhoto } from '../photos/servePhoto';
import { uploadPhoto } from '../photos/uploadPhoto';
import { getPlaceReference } from '../places/placeDocuments';
import { setBlock } from '../safety/setBlock';
import { deleteReview } from './deleteReview';
import { getReviewOverview } from './getReviewOverview';
import { listOwnReviews } from './listOwnReviews';
import { listReviews } from './listReviews';
import { refreshPlaceCover } from './placeCovers';
import { anonymizeReview, setReviewStatus } from './reviewChanges';
import { saveReview } from './saveReview';

const { dependencies, firestore, clock, createUser, callOperation } = setUpTestBackend();

let author, placeId, request, photoId;

beforeEach(async () => {
  author = await createUser();
  placeId = (await storePlace(firestore)).id;
  const uploadRequest = await createUploadRequest();
  await callOperation(author, uploadPhoto, uploadRequest);
  photoId = uploadRequest.photoId;
  request = createReviewRequest(placeId, { photoIds: [photoId] });
  await callOperation(author, saveReview, request);
});

const readOverview = (user) => callOperation(user, getReviewOverview, { placeId });
const readPhoto = async () => (await getPhotosCollection(firestore).doc(photoId).get()).data();
const isPhotoPublic = async () => (await readServedPhoto(dependencies, null, photoId, 'thumbnail')) !== null;
const editReview = (content, overrides) =>
  callOperation(author, saveReview, {
    ...request,
    content: { ...request.content, ...content },
    ...overrides,
  });

async function hidePhoto() {
  const photo = await readPhoto();
  await firestore.runTransaction(async (transaction) => setPhotoHidden(firestore, transaction, photo, true));
}

describe('writing', () => {
  test('a second review of the same place is refused', async () => {
    await expect(callOperation(author, saveReview, createReviewRequest(placeId))).rejects.toMatchObject({
      reason: 'review_exists',
    });
  });

  test('the creator of a place cannot review it', async () => {
    const place = await storePlace(firestore, { createdBy: author.id });

    await expect(callOperation(author, saveReview, createReviewRequest(place.id))).rejects.toMatchObject({
      reason: 'review_of_own_place',
    });
  });

  test('a place that awaits approval cannot be reviewed', async () => {
    const place = await storePlace(firestore, { status: 'pending_review' });

    await expect(callOperation(author, saveReview, createReviewRequest(place.id))).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  test('a pending member cannot review', async () => {
    const member = await createUser({ memberStatus: 'pending' });

    await expect(callOperation(member, saveReview, createReviewRequest(placeId))).rejects.toMatchObject({
      reason: 'awaiting_approval',
    });
  });

  test.each([
    ['edit', saveReview],
    ['delete', deleteReview],
  ])('not even a moderator can %s the review of another member', async (_name, operation) => {
    const moderator = await createUser({ role: 'moderator' });

    await expect(callOperation(moderator, operation, request)).rejects.toMatchObject({ reason: 'not_owner' });
  });

  test('a review cannot move to another place', async () => {
    const otherPlace = await storePlace(firestore);

    await expect(editReview({}, { placeId: otherPlace.id })).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test('a photo that was never uploaded and confirmed blocks the review', async () => {
    await expect(editReview({}, { photoIds: ['unconfirmed'] })).rejects.toMatchObject({
      reason: 'photo_unavailable',
    });
  });

  test('a retry does not mark the review as edited', async () => {
    await callOperation(author, saveReview, request);

    expect((await readOverview(author)).ownReview.editedAt).toBeNull();
  });

  test('an edit that removes a photo deletes it', async () => {
    await editReview({}, { photoIds: [] });

    expect(await readPhoto()).toBeUndefined();
  });

  test('deleting a review deletes its photo and frees the place for a new review', async () => {
    await callOperation(author, deleteReview, request);

    expect(await readPhoto()).toBeUndefined();
    expect(await callOperation(author, saveReview, createReviewRequest(placeId))).toEqual({
      status: 'visible',
    });
  });
});

describe('moderation', () => {
  test('an edit by a new account that adds a link holds the review and its photo', async () => {
    await createUser({ id: author.id, createdAt: clock.now() });

    await editReview({ text: 'Cheap tickets for everyone at example.com today' });

    expect((await readOverview(author)).ownReview.status).toBe('pending_review');
    expect(await readOverview(null)).toMatchObject({ latestReviews: [], photoPage: { photos: [] } });
  });

  test('an edit does not bring back a hidden review or its photo', async () => {
    await changeReview(dependencies, request.reviewId, setReviewStatus, 'hidden');

    expect(await editReview({ score: 1 })).toEqual({ status: 'hidden' });
    expect(await isPhotoPublic()).toBe(false);
  });

  test('restoring a review restores its photo', async () => {
    await changeReview(dependencies, request.reviewId, setReviewStatus, 'hidden');

    await changeReview(dependencies, request.reviewId, setReviewStatus, 'visible');

    expect(await isPhotoPublic()).toBe(true);
  });

  test('a hidden photo leaves the review and the gallery', async () => {
    await hidePhoto();

    expect(await readOverview(null)).toMatchObject({
      latestReviews: [{ photoIds: [] }],
      photoPage: { photos: [] },
    });
  });

  test.each([[[]], [['own']]])(
    'a hidden photo stays stored and hidden through an edit with photos %j',
    async (photos) => {
      await hidePhoto();

      await editReview({ score: 2 }, { photoIds: photos.map(() => photoId) });

      expect(await readPhoto()).toMatchObject({ isHidden: true });
    },
  );

  test('the cover follows the newest visible photo', async () => {
    const readCover = async () => {
      await refreshPlaceCover(dependencies, placeId);
      return (await getPlaceReference(firestore, placeId).get()).data().coverPhotoId;
    };
    expect(await readCover()).toBe(photoId);

    await hidePhoto();

    expect(await readCover()).toBeNull();
  });

  test('an anonymised review keeps its score and loses its author, ages and photos', async () => {
    await changeReview(dependencies, request.reviewId, anonymizeReview);

    expect((await readOverview(await createUser())).latestReviews).toMatchObject([
      { score: 5, author: { type: 'former_member' }, childAgeBands: [], photoIds: [] },
    ]);
    expect(await readPhoto()).toBeUndefined();
  });
});

describe('reading', () => {
  test("a member sees the author's name and the children's ages", async () => {
    expect((await readOverview(await createUser())).latestReviews).toMatchObject([
      { author: { id: author.id, displayName: author.displayName }, childAgeBands: ['3-5'] },
    ]);
  });

  test.each([
    ['a guest', async () => null],
    ['an account that has not accepted the rules', () => createUser({ memberStatus: null })],
  ])('%s sees text and photos, but no author or ages', async (_name, createReader) => {
    const overview = await readOverview(await createReader());

    expect(overview.latestReviews).toMatchObject([
      { text: request.content.text, photoIds: [photoId], childAgeBands: [] },
    ]);
    expect(JSON.stringify(overview)).not.toContain(author.id.slice(0, 6));
  });

  test('a guest cannot narrow by age', async () => {
    await expect(
      callOperation(null, listReviews, { placeId, ageBands: ['3-5'], cursor: null }),
    ).rejects.toMatchObject({ reason: 'sign_in_required' });
  });

  test('narrowing keeps the visits with a child in any of the bands', async () => {
    for (const childAgeBands of [['0-2', '13+'], ['10-12']]) {
      await callOperation(
        await createUser(),
        saveReview,
        createReviewRequest(placeId, { content: { childAgeBands } }),
      );
    }

    const { reviews } = await callOperation(author, listReviews, {
      placeId,
      ageBands: ['0-2', '3-5'],
      cursor: null,
    });

    expect(reviews.map(({ childAgeBands }) => childAgeBands[0]).sort()).toEqual(['0-2', '3-5']);
  });

  test('a block hides the review and its photos from the blocked member', async () => {
    const member = await createUser();
    await callOperation(author, setBlock, { userId: member.id, isBlocked: true });

    expect(await readOverview(member)).toMatchObject({ latestReviews: [], photoPage: { photos: [] } });
  });

  test('pages list each review once, also when they share a timestamp', async () => {
    await Promise.all(
      Array.from({ length: REVIEW_PAGE_SIZE }, async () =>
        callOperation(await createUser(), saveReview, createReviewRequest(placeId)),
      ),
    );

    const first = await callOperation(null, listReviews, { placeId, ageBands: [], cursor: null });
    const second = await callOperation(null, listReviews, {
      placeId,
      ageBands: [],
      cursor: first.nextCursor,
    });

    expect(new Set([...first.reviews, ...second.reviews].map(({ id }) => id)).size).toBe(
      REVIEW_PAGE_SIZE + 1,
    );
    expect(second.nextCursor).toBeNull();
  });

  test("the author's list includes a hidden review, with its place", async () => {
    await changeReview(dependencies, request.reviewId, setReviewStatus, 'hidden');

    const { entries } = await callOperation(author, listOwnReviews, { cursor: null });

    expect(entries).toMatchObject([{ review: { status: 'hidden' }, place: { id: placeId } }]);
  });
});
