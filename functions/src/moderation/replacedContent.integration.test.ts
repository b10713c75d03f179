import { DAY_MS } from '@kinroam/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import { createModerationFixtures } from '../../test/moderationFixtures';
import { storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { deleteComment } from '../community/deleteComment';
import { deletePost } from '../community/deletePost';
import { deleteReview } from '../reviews/deleteReview';

const backend = setUpTestBackend();
const { firestore, clock, createUser, callOperation } = backend;
const {
  writePost,
  writeComment,
  writeReview,
  uploadDraft,
  fileReport,
  fileThreeReports,
  decideTarget,
  readTarget,
} = createModerationFixtures(backend);

const HELD = { status: 'pending_review', holdReason: 'previously_hidden' };
const VISIBLE = { status: 'visible' };

let author;
beforeEach(async () => {
  author = await createUser();
});

describe('reviews', () => {
  let place, review;
  beforeEach(async () => {
    place = await storePlace(firestore);
    review = await writeReview(author, place);
  });

  async function replaceReview({ id }) {
    await callOperation(author, deleteReview, { reviewId: id });
    return writeReview(author, place);
  }

  test('the replacement of a visible review is visible', async () => {
    expect(await readTarget(await replaceReview(review))).toMatchObject(VISIBLE);
  });

  test('the replacement of a hidden review is held', async () => {
    await decideTarget(review, 'hide');
    expect(await readTarget(await replaceReview(review))).toMatchObject(HELD);
  });

  test('the replacement of an automatically hidden review is held', async () => {
    await fileThreeReports(review);
    expect(await readTarget(await replaceReview(review))).toMatchObject(HELD);
  });

  test('the replacement of a hidden review that has no fingerprints is held', async () => {
    await firestore.doc(`reviews/${review.id}`).update({ status: 'hidden' });
    expect(await readTarget(await replaceReview(review))).toMatchObject(HELD);
  });

  test('an edit does not release the replacement', async () => {
    await decideTarget(review, 'hide');
    const { id: reviewId } = await replaceReview(review);
    expect(await readTarget(await writeReview(author, place, { reviewId }))).toMatchObject(HELD);
  });

  test('the replacement of the replacement is held', async () => {
    await decideTarget(review, 'hide');
    expect(await readTarget(await replaceReview(await replaceReview(review)))).toMatchObject(HELD);
  });

  test('a released replacement stays visible after an edit', async () => {
    await decideTarget(review, 'hide');
    const replacement = await replaceReview(review);
    await decideTarget(replacement, 'release');
    await writeReview(author, place, { reviewId: replacement.id });
    expect(await readTarget(replacement)).toMatchObject(VISIBLE);
  });

  test('a review of another place is visible', async () => {
    await decideTarget(review, 'hide');
    expect(await readTarget(await writeReview(author, await storePlace(firestore)))).toMatchObject(VISIBLE);
  });
});

describe('text', () => {
  test('the text of a deleted hidden post is held, in any case and days later', async () => {
    const post = await writePost(author, { text: 'You are all wrong' });
    await decideTarget(post, 'hide');
    await callOperation(author, deletePost, { postId: post.id });
    clock.advanceBy(2 * DAY_MS);
    expect(await readTarget(await writePost(author, { text: 'YOU ARE ALL WRONG' }))).toMatchObject(HELD);
  });

  test('the text of a deleted hidden comment is held', async () => {
    const post = await writePost(await createUser());
    const comment = await writeComment(author, post);
    await decideTarget(comment, 'hide');
    await callOperation(author, deleteComment, { postId: post.id, commentId: comment.id });
    expect(await readTarget(await writeComment(author, post))).toMatchObject(HELD);
  });

  test('text that "Hide everything" hid is held after a reinstatement', async () => {
    const member = { type: 'user', id: author.id, parentId: null };
    await writePost(author);
    await decideTarget(member, 'suspend', { shouldHideAllContent: true });
    await decideTarget(member, 'reinstate');
    expect(await readTarget(await writePost(author))).toMatchObject(HELD);
  });

  test('the text of a restored post is visible', async () => {
    const post = await writePost(author);
    await decideTarget(post, 'hide');
    await decideTarget(post, 'restore');
    expect(await readTarget(await writePost(author))).toMatchObject(VISIBLE);
  });

  test('the same text from another member is visible', async () => {
    await decideTarget(await writePost(author), 'hide');
    expect(await readTarget(await writePost(await createUser()))).toMatchObject(VISIBLE);
  });
});

describe('photos', () => {
  let photo, post;
  beforeEach(async () => {
    photo = await uploadDraft(author);
    post = await writePost(author, { photoIds: [photo.id] });
  });

  async function postCopy(postFields, uploadOverrides) {
    const photoIds = [(await uploadDraft(author, uploadOverrides)).id];
    return readTarget(await writePost(author, { ...postFields, photoIds }));
  }

  test('a copy of a hidden photo holds the post to which an edit adds it', async () => {
    await fileReport(photo, 'child_privacy');
    expect(await postCopy({ postId: post.id })).toMatchObject(HELD);
  });

  test('removing the copy releases the post', async () => {
    await fileReport(photo, 'child_privacy');
    await postCopy({ postId: post.id });
    expect(await readTarget(await writePost(author, { postId: post.id }))).toMatchObject(VISIBLE);
  });

  test('a copy of the photo of a deleted hidden post is held', async () => {
    await decideTarget(post, 'hide');
    await callOperation(author, deletePost, { postId: post.id });
    expect(await postCopy({ text: 'Other words' })).toMatchObject(HELD);
  });

  test('a copy with a further blur box is visible', async () => {
    await fileReport(photo, 'child_privacy');
    const blurBoxes = [{ x: 0, y: 0, w: 0.2, h: 0.2 }];
    expect(await postCopy({ postId: post.id }, { blurBoxes })).toMatchObject(VISIBLE);
  });

  test('a copy of a restored photo is visible', async () => {
    await fileReport(post, 'child_privacy');
    await decideTarget(post, 'dismiss');
    expect(await postCopy({ text: 'Other words' })).toMatchObject(VISIBLE);
  });

  test('a stored photo without imageHash can be hidden', async () => {
    await firestore.doc(`photos/${photo.id}`).update({ imageHash: FieldValue.delete() });
    await fileReport(photo, 'child_privacy');
    expect(await readTarget(photo)).toMatchObject({ isHidden: true });
  });
});
