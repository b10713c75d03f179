import { EVIDENCE_RETENTION_MS } from '@kinroam/domain/moderation';
import { createModerationFixtures, createTarget } from '../../test/moderationFixtures';
import { storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { deletePost } from '../community/deletePost';
import { readServedPhoto } from '../photos/servePhoto';
import { refreshPlaceCover } from '../reviews/placeCovers';
import { setBlock } from '../safety/setBlock';
import { getCasesCollection, getReportsCollection } from './caseDocuments';
import { listOwnReports } from './listOwnReports';
import { anonymizeReports, purgeEvidence } from './retention';

const backend = setUpTestBackend();
const { dependencies, firestore, clock, createUser, callOperation } = backend;
const {
  writePost,
  writeComment,
  writeReview,
  writeMessage,
  uploadDraft,
  fileReport,
  fileThreeReports,
  readCase,
  decideTarget,
  readTarget,
  listAuditActions,
} = createModerationFixtures(backend);

async function createReviewWithPhoto() {
  const [author, place] = [await createUser(), await storePlace(firestore)];
  const photo = await uploadDraft(author);
  return { place, photo, review: await writeReview(author, place, { photoIds: [photo.id] }) };
}

async function isPhotoServed(photo, user = null) {
  const identity = user && { userId: user.id, signedInAt: clock.now() };
  return (await readServedPhoto(dependencies, identity, photo.id, 'full')) !== null;
}

test('twenty members can report one post at the same time', async () => {
  const post = await writePost(await createUser());
  await Promise.all(Array.from({ length: 20 }, () => fileReport(post)));

  expect(await readCase(post)).toMatchObject({ reporterCount: 20 });
});

describe('automatic hiding', () => {
  test('three concurrent reports hide a review once', async () => {
    const [author, place] = [await createUser(), await storePlace(firestore)];
    const review = await writeReview(author, place);
    await Promise.all([fileReport(review), fileReport(review), fileReport(review)]);

    expect(await readCase(review)).toMatchObject({ reporterCount: 3, current: { status: 'hidden' } });
    expect((await readTarget(createTarget('place', place.id))).reviewTotals).toMatchObject({
      reviewCount: 0,
      scoreSum: 0,
    });
    expect(await listAuditActions(author)).toEqual(['auto_hide']);
  });

  test('one member who reports three times counts once', async () => {
    const [post, reporter] = [await writePost(await createUser()), await createUser()];
    for (const reason of ['spam', 'harassment', 'child_privacy']) await fileReport(post, reason, reporter);
    expect(await readCase(post)).toMatchObject({ reporterCount: 1, current: { status: 'visible' } });
  });

  test('a hidden comment leaves its post’s count', async () => {
    const post = await writePost(await createUser());
    await fileThreeReports(await writeComment(await createUser(), post));
    expect((await readTarget(post)).commentCount).toBe(0);
  });

  test('restored content is not hidden again', async () => {
    const post = await writePost(await createUser());
    await fileThreeReports(post);
    await decideTarget(post, 'dismiss');
    await fileThreeReports(post);
    expect(await readCase(post)).toMatchObject({ reporterCount: 3, current: { status: 'visible' } });
  });

  test('restored content is hidden again after an edit', async () => {
    const author = await createUser();
    const post = await writePost(author);
    await fileThreeReports(post);
    await decideTarget(post, 'dismiss');
    await writePost(author, { postId: post.id, text: 'Something else' });
    await fileThreeReports(post);
    expect((await readTarget(post)).status).toBe('hidden');
  });

  test('a reported member and place are only queued', async () => {
    const member = createTarget('user', (await createUser()).id);
    const place = createTarget('place', (await storePlace(firestore)).id);
    await fileThreeReports(member);
    await fileThreeReports(place);
    expect([(await readTarget(member)).memberStatus, (await readTarget(place)).status]).toEqual([
      'active',
      'visible',
    ]);
  });
});

describe('a child privacy report', () => {
  test('hides a photo at its URL, in its review and as the cover', async () => {
    const { place, photo, review } = await createReviewWithPhoto();
    await refreshPlaceCover(dependencies, place.id);
    await fileReport(photo, 'child_privacy');
    await refreshPlaceCover(dependencies, place.id);

    expect(await isPhotoServed(photo)).toBe(false);
    expect((await readTarget(review)).hiddenPhotoIds).toEqual([photo.id]);
    expect((await readTarget(createTarget('place', place.id))).coverPhotoId).toBeNull();
  });

  test('on a review hides its photos from everybody but moderators', async () => {
    const { photo, review } = await createReviewWithPhoto();
    await fileReport(review, 'child_privacy');
    expect((await readTarget(review)).status).toBe('visible');
    expect(await isPhotoServed(photo, await createUser())).toBe(false);
    expect(await isPhotoServed(photo, await createUser({ role: 'moderator' }))).toBe(true);
  });

  test('that also hides the review is undone by a dismissal', async () => {
    const { photo, review } = await createReviewWithPhoto();
    for (const reason of ['spam', 'spam', 'child_privacy']) await fileReport(review, reason);
    expect(await readTarget(review)).toMatchObject({ status: 'hidden', hiddenPhotoIds: [photo.id] });

    await decideTarget(review, 'dismiss');
    expect(await readTarget(review)).toMatchObject({ status: 'visible', hiddenPhotoIds: [] });
    expect(await isPhotoServed(photo)).toBe(true);
  });

  test('on a review is dismissed without restoring a photo that was hidden in its own case', async () => {
    const { photo, review } = await createReviewWithPhoto();
    await fileReport(photo);
    await fileReport(review, 'child_privacy');
    await decideTarget(photo, 'hide');
    await decideTarget(review, 'dismiss');
    expect(await isPhotoServed(photo)).toBe(false);
  });

  test('from the same reporter hides a photo that an edit has added', async () => {
    const [author, reporter] = [await createUser(), await createUser()];
    const post = await writePost(author, { photoIds: [(await uploadDraft(author)).id] });
    await fileReport(post, 'child_privacy', reporter);
    const addedPhoto = await uploadDraft(author, { blurBoxes: [{ x: 0, y: 0, w: 0.2, h: 0.2 }] });
    await writePost(author, { postId: post.id, photoIds: [addedPhoto.id] });
    await fileReport(post, 'child_privacy', reporter);
    expect(await isPhotoServed(addedPhoto, reporter)).toBe(false);
  });

  test('hides a restored photo again only when it comes from a new reporter', async () => {
    const [{ photo }, reporter] = [await createReviewWithPhoto(), await createUser()];
    await fileReport(photo, 'child_privacy', reporter);
    await decideTarget(photo, 'dismiss');
    await fileReport(photo, 'child_privacy', reporter);
    expect(await isPhotoServed(photo)).toBe(true);

    await fileReport(photo, 'child_privacy');
    expect(await isPhotoServed(photo)).toBe(false);
  });
});

describe('createReport', () => {
  test('refuses the reporter’s own content', async () => {
    const author = await createUser();
    await expect(fileReport(await writePost(author), 'spam', author)).rejects.toMatchObject({
      reason: 'own_content',
    });
  });

  test('refuses a message from somebody else’s conversation', async () => {
    const message = await writeMessage(await createUser(), await createUser());
    await expect(fileReport(message)).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('refuses held content, which the reporter cannot have seen', async () => {
    const post = await writePost(await createUser(), { text: 'Try this online casino' });
    await expect(fileReport(post)).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('refuses a parentId on a post, which would open a second case', async () => {
    const post = await writePost(await createUser());
    await expect(fileReport({ ...post, parentId: 'other' })).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test('accepts a report from a member whom the author has blocked', async () => {
    const [author, reporter] = [await createUser(), await createUser()];
    const message = await writeMessage(author, reporter);
    await callOperation(author, setBlock, { userId: reporter.id, isBlocked: true });
    await fileReport(message, 'harassment', reporter);
    expect((await readCase(message)).reporterCount).toBe(1);
  });

  test('allows a pending member five reports a day', async () => {
    const reporter = await createUser({ memberStatus: 'pending' });
    const reportMember = async () =>
      fileReport(createTarget('user', (await createUser()).id), 'spam', reporter);
    for (let index = 0; index < 5; index += 1) await reportMember();
    await expect(reportMember()).rejects.toMatchObject({ reason: 'report_limit_reached' });
  });
});

describe('evidence', () => {
  test('keeps the text as reported after an edit and a deletion', async () => {
    const author = await createUser();
    const post = await writePost(author, { text: 'As reported' });
    await fileReport(post);
    await writePost(author, { postId: post.id, text: 'Tidied up' });
    await callOperation(author, deletePost, { postId: post.id });
    expect(await readCase(post)).toMatchObject({ snapshot: { text: 'As reported' }, current: null });
  });

  test('still counts a report after its reporter is anonymised', async () => {
    const [post, reporter] = [await writePost(await createUser()), await createUser()];
    await fileReport(post, 'spam', reporter);
    await anonymizeReports(firestore, reporter.id);
    expect(await listOwnReports(firestore, reporter.id)).toEqual([]);
    expect((await readCase(post)).reports).toHaveLength(1);
  });

  test('is purged after 90 days, and not before', async () => {
    await backend.clearFirestore();
    await fileReport(await writePost(await createUser()));
    const countEvidence = async () =>
      (await getCasesCollection(firestore).get()).size + (await getReportsCollection(firestore).get()).size;

    clock.advanceBy(EVIDENCE_RETENTION_MS - 1);
    await purgeEvidence(dependencies);
    expect(await countEvidence()).toBe(2);
    clock.advanceBy(1);
    await purgeEvidence(dependencies);
    expect(await countEvidence()).toBe(0);
  });

  test('of an undecided case that hides content is replaced, and the case can still be dismissed', async () => {
    const author = await createUser();
    const post = await writePost(author, { text: 'As reported' });
    await fileThreeReports(post);
    await writePost(author, { postId: post.id, text: 'Tidied up' });
    clock.advanceBy(EVIDENCE_RETENTION_MS);
    await purgeEvidence(dependencies);
    expect(await readCase(post)).toMatchObject({ snapshot: { text: 'Tidied up' }, reports: [] });

    await decideTarget(post, 'dismiss');
    expect((await readTarget(post)).status).toBe('visible');
  });

  test('of an undecided case is purged when the hidden content has been deleted', async () => {
    const author = await createUser();
    const post = await writePost(author);
    await fileThreeReports(post);
    await callOperation(author, deletePost, { postId: post.id });
    clock.advanceBy(EVIDENCE_RETENTION_MS);
    await purgeEvidence(dependencies);
    await expect(readCase(post)).rejects.toMatchObject({ reason: 'not_found' });
  });
});
