import { DAY_MS } from '@kinroam/domain/time';
import { randomUUID } from 'node:crypto';
import { setUpTestBackend } from '../../test/testBackend';
import { getInboxCollection } from '../notifications/notifyUser';
import { setBlock } from '../safety/setBlock';
import { deleteComment } from './deleteComment';
import { deletePost } from './deletePost';
import { getCommentsCollection, getPostsCollection } from './postDocuments';
import { saveComment } from './saveComment';
import { savePost } from './savePost';
import { setReaction } from './setReaction';

const { firestore, clock, createUser, callOperation } = setUpTestBackend();

const LONG_TEXT = 'Come to my shop for the cheapest buggies in town';

let author;
let reader;
beforeEach(async () => {
  [author, reader] = [await createUser(), await createUser()];
});

function createNewUser() {
  return createUser({ createdAt: clock.now() });
}

async function writePost(user, overrides = {}) {
  const request = {
    postId: randomUUID(),
    text: 'Any tips?',
    groupId: null,
    photoIds: [],
    placeId: null,
    ...overrides,
  };
  await callOperation(user, savePost, request);
  return request.postId;
}

async function writeComment(user, postId, overrides = {}) {
  const request = { postId, commentId: randomUUID(), text: 'Try the park', ...overrides };
  await callOperation(user, saveComment, request);
  return request.commentId;
}

async function readPost(postId) {
  return (await getPostsCollection(firestore).doc(postId).get()).data();
}

describe('posts', () => {
  test('ten concurrent posts from a new account create exactly five', async () => {
    const user = await createNewUser();
    const results = await Promise.allSettled(Array.from({ length: 10 }, () => writePost(user)));

    const refusals = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.reason);
    expect(refusals).toEqual(Array(5).fill('new_account_post_limit'));
    expect((await getPostsCollection(firestore).where('authorId', '==', user.id).get()).size).toBe(5);
  });

  test('the limit says when it resets', async () => {
    const user = await createNewUser();
    for (let index = 0; index < 5; index++) await writePost(user);
    await expect(writePost(user)).rejects.toMatchObject({ retryAt: clock.now() + DAY_MS });
  });

  test('a retried post is not marked as edited', async () => {
    const postId = await writePost(author);
    await writePost(author, { postId });
    expect((await readPost(postId)).editedAt).toBeNull();
  });

  test('an edit that adds a link holds the post of a new account', async () => {
    const user = await createNewUser();
    const postId = await writePost(user);
    await writePost(user, { postId, text: 'See example.com' });
    expect(await readPost(postId)).toMatchObject({ status: 'pending_review', holdReason: 'link' });
  });

  test('an edit does not restore a hidden post', async () => {
    const postId = await writePost(author);
    await getPostsCollection(firestore).doc(postId).update({ status: 'hidden' });
    await writePost(author, { postId, text: 'Edited' });
    expect((await readPost(postId)).status).toBe('hidden');
  });

  test('a deleted post that is written again under its id is held', async () => {
    const postId = await writePost(author, { text: LONG_TEXT });
    await callOperation(author, deletePost, { postId });
    clock.advanceBy(1);
    await writePost(author, { postId, text: LONG_TEXT });
    expect((await readPost(postId)).holdReason).toBe('repeated_text');
  });

  test('a change of group does not hold a released post again', async () => {
    const postId = await writePost(author, { text: 'Online casino' });
    await getPostsCollection(firestore).doc(postId).update({ status: 'visible', holdReason: null });
    await writePost(author, { postId, text: 'Online casino', groupId: 'budget' });
    expect((await readPost(postId)).status).toBe('visible');
  });

  test('a member can edit a hundred times a day', async () => {
    const postId = await writePost(author);
    for (let index = 0; index < 100; index++) await writePost(author, { postId, text: `Edit ${index}` });
    await expect(writePost(author, { postId })).rejects.toMatchObject({ retryAt: clock.now() + DAY_MS });
  });

  test('another member cannot edit a post', async () => {
    const postId = await writePost(author);
    await expect(writePost(reader, { postId })).rejects.toMatchObject({ reason: 'not_owner' });
  });

  test('another member cannot delete a post', async () => {
    const postId = await writePost(author);
    await expect(callOperation(reader, deletePost, { postId })).rejects.toMatchObject({
      reason: 'not_owner',
    });
  });

  test('deleting a post deletes its comments', async () => {
    const postId = await writePost(author);
    await writeComment(reader, postId);
    await callOperation(author, deletePost, { postId });
    expect((await getCommentsCollection(firestore, postId).get()).size).toBe(0);
  });
});

describe('comments', () => {
  test('the count follows creation and deletion, with retries', async () => {
    const postId = await writePost(author);
    const commentId = await writeComment(reader, postId);
    await writeComment(reader, postId, { commentId });
    await writeComment(author, postId);
    await callOperation(reader, deleteComment, { postId, commentId });
    await callOperation(reader, deleteComment, { postId, commentId });
    expect((await readPost(postId)).commentCount).toBe(1);
  });

  test('a comment notifies the author of the post', async () => {
    const postId = await writePost(author);
    await writeComment(reader, postId);
    const { docs } = await getInboxCollection(firestore, author.id).get();
    expect(docs.map((document) => document.data().event)).toEqual([
      { type: 'comment', actorId: reader.id, postId },
    ]);
  });

  test('a held comment is not counted', async () => {
    const postId = await writePost(author);
    await writeComment(await createNewUser(), postId, { text: 'example.com' });
    expect((await readPost(postId)).commentCount).toBe(0);
  });

  test('a text that is repeated on another post under the same comment id is held', async () => {
    const [firstPostId, secondPostId] = [await writePost(author), await writePost(author)];
    const commentId = await writeComment(reader, firstPostId, { text: LONG_TEXT });
    await writeComment(reader, secondPostId, { commentId, text: LONG_TEXT });
    expect((await readPost(secondPostId)).commentCount).toBe(0);
  });

  test('an edit that releases a held comment notifies the author of the post', async () => {
    const postId = await writePost(author);
    const commentId = await writeComment(reader, postId, { text: 'Online casino' });
    await writeComment(reader, postId, { commentId });
    expect((await getInboxCollection(firestore, author.id).get()).size).toBe(1);
  });

  test('a new account can write twenty a day', async () => {
    const [user, postId] = [await createNewUser(), await writePost(author)];
    for (let index = 0; index < 20; index++) await writeComment(user, postId);
    await expect(writeComment(user, postId)).rejects.toMatchObject({ reason: 'new_account_comment_limit' });
  });

  test('a blocked member cannot comment', async () => {
    const postId = await writePost(author);
    await callOperation(author, setBlock, { userId: reader.id, isBlocked: true });
    await expect(writeComment(reader, postId)).rejects.toMatchObject({ reason: 'not_found' });
  });
});

test('a blocked member cannot react', async () => {
  const postId = await writePost(author);
  await callOperation(author, setBlock, { userId: reader.id, isBlocked: true });
  await expect(callOperation(reader, setReaction, { postId, hasReacted: true })).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test('a member reacts once however often the request repeats', async () => {
  const postId = await writePost(author);
  for (const user of [reader, reader, author])
    await callOperation(user, setReaction, { postId, hasReacted: true });
  expect((await readPost(postId)).reactionCount).toBe(2);
});

test("a member's own reactions list the posts that they still react to", async () => {
  const [keptPostId, removedPostId] = [await writePost(author), await writePost(author)];
  await callOperation(reader, setReaction, { postId: keptPostId, hasReacted: true });
  await callOperation(reader, setReaction, { postId: removedPostId, hasReacted: true });
  await callOperation(reader, setReaction, { postId: removedPostId, hasReacted: false });
  const snapshot = await firestore.doc(`users/${reader.id}/activity/reactions`).get();
  expect(snapshot.data()).toEqual({ postIds: [keptPostId] });
});
