import { createModerationFixtures } from '../../test/moderationFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { deletePost } from './deletePost';
import { getCommentsCollection, getReactionsCollection } from './postDocuments';
import { saveComment } from './saveComment';
import { setReaction } from './setReaction';

jest.mock('firebase-functions/logger');

const backend = setUpTestBackend();
const { firestore, createUser, callOperation } = backend;
const { writePost } = createModerationFixtures(backend);

afterEach(() => jest.restoreAllMocks());

/** Runs `interleave` before the next call of `methodName` on Firestore. */
function runBeforeNextCall(methodName, interleave) {
  const method = firestore[methodName].bind(firestore);
  jest.spyOn(firestore, methodName).mockImplementationOnce(async (...args) => {
    await interleave();
    return method(...args);
  });
}

test.each([
  ['a comment', saveComment, { commentId: 'late', text: 'Lovely' }],
  ['a reaction', setReaction, { hasReacted: true }],
])(
  '%s on a post that is deleted before the commit is refused as not_found',
  async (_, operation, request) => {
    const [author, member] = await Promise.all([createUser(), createUser()]);
    const { id: postId } = await writePost(author);
    runBeforeNextCall('runTransaction', () => callOperation(author, deletePost, { postId }));

    await expect(callOperation(member, operation, { postId, ...request })).rejects.toMatchObject({
      reason: 'not_found',
    });
  },
);

test('a comment that is committed after the deletion has listed the comments is deleted too', async () => {
  const author = await createUser();
  const { id: postId } = await writePost(author);
  jest.spyOn(firestore, 'recursiveDelete').mockImplementationOnce(async (postReference) => {
    await getCommentsCollection(firestore, postId).doc('late').set({ text: 'Lovely' });
    await postReference.delete();
  });

  await callOperation(author, deletePost, { postId });

  expect((await getCommentsCollection(firestore, postId).get()).size).toBe(0);
});

test('a reaction that overlaps its removal leaves the post and the member’s own list in agreement', async () => {
  const [author, member] = await Promise.all([createUser(), createUser()]);
  const { id: postId } = await writePost(author);
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
    await runTransaction(update);
    await callOperation(member, setReaction, { postId, hasReacted: false });
  });

  await callOperation(member, setReaction, { postId, hasReacted: true });

  expect((await getReactionsCollection(firestore, postId).get()).size).toBe(0);
  expect((await firestore.doc(`users/${member.id}/activity/reactions`).get()).data()).toEqual({
    postIds: [],
  });
});
