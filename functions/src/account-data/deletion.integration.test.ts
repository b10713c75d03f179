import { EVIDENCE_RETENTION_MS } from '@kinroam/domain/moderation';
import { WriteBatch } from 'firebase-admin/firestore';
import { createAccount, createMemberHistory, FRIEND_MESSAGE } from '../../test/memberHistory';
import { listCollectionsContaining } from '../../test/scanDatabase';
import { setUpTestBackend } from '../../test/testBackend';
import { findAuthAccount } from '../accounts/authAccounts';
import { ensureUser } from '../accounts/ensureUser';
import { RECENT_SIGN_IN_MS } from '../accounts/recentSignIn';
import { computeHash } from '../core/computeHash';
import { purgeEvidence } from '../moderation/retention';
import { listReviews } from '../reviews/listReviews';
import { deleteAccount } from './deleteAccount';
import { resumeAccountDeletions, runAccountDeletion } from './deletion/runAccountDeletion';
import { exportAccountData } from './exportAccountData';

const backend = setUpTestBackend();
const { dependencies, firestore, auth, clock, callOperation } = backend;

const KEEP_REVIEWS = { shouldDeleteReviews: false };
const EVIDENCE_COLLECTIONS = ['moderationCases', 'reports'];

const readDocument = async (path) => (await firestore.doc(path).get()).data();
const readReviewTotals = async (placeReference) => (await placeReference.get()).get('reviewTotals');

/** The collections, other than report evidence, that contain `text`. */
async function listTraces(text) {
  return (await listCollectionsContaining(backend, text)).filter(
    (name) => !EVIDENCE_COLLECTIONS.includes(name),
  );
}

async function completeDeletion(member, request = KEEP_REVIEWS) {
  await callOperation(member, deleteAccount, request);
  await runAccountDeletion(dependencies, member.id);
}

describe('the request', () => {
  afterAll(backend.clearFirestore);

  test('needs a recent sign-in', async () => {
    const identity = {
      userId: (await createAccount(backend)).id,
      signedInAt: clock.now() - RECENT_SIGN_IN_MS - 1,
    };
    await expect(deleteAccount.execute(dependencies, identity, KEEP_REVIEWS)).rejects.toMatchObject({
      reason: 'recent_sign_in_required',
    });
  });

  test('ends even a later session before any data is deleted', async () => {
    const member = await createAccount(backend);
    await callOperation(member, deleteAccount, KEEP_REVIEWS);
    clock.advanceBy(1_000);
    await expect(callOperation(member, exportAccountData, { cursor: null })).rejects.toMatchObject({
      reason: 'session_expired',
    });
  });

  test('makes ensureUser report the account as deleted', async () => {
    const member = await createAccount(backend);
    await callOperation(member, deleteAccount, KEEP_REVIEWS);
    await expect(callOperation(member, ensureUser, {})).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('with shouldDeleteReviews leaves only the other review in the totals', async () => {
    const { member, placeReference } = await createMemberHistory(backend);
    await completeDeletion(member, { shouldDeleteReviews: true });
    expect(await readReviewTotals(placeReference)).toMatchObject({ reviewCount: 1, scoreSum: 2 });
  });
});

describe('a completed deletion', () => {
  let history, member, totalsBefore, tracesBefore;

  beforeAll(async () => {
    history = await createMemberHistory(backend);
    member = history.member;
    totalsBefore = await readReviewTotals(history.placeReference);
    tracesBefore = await listTraces(member.id);
    await completeDeletion(member);
  });
  afterAll(backend.clearFirestore);

  test('leaves the id only in report evidence and the audit log', async () => {
    expect(tracesBefore).toEqual(expect.arrayContaining(['comments', 'inbox', 'tripPlaces', 'visibility']));
    expect(await listTraces(member.id)).toEqual(['auditLog']);
  });

  test('leaves the address, its hash and the display name nowhere outside report evidence', async () => {
    for (const text of [member.email, computeHash(member.email), member.displayName]) {
      expect(await listTraces(text)).toEqual([]);
    }
  });

  test('deletes the Auth account and the push tokens', async () => {
    expect(await findAuthAccount(auth, { uid: member.id })).toBeNull();
    expect(backend.pushSender.deleteTokens).toHaveBeenCalledWith(member.id);
  });

  test('deletes the bytes of published and draft photos', async () => {
    expect((await firestore.collection('photoBytes').get()).size).toBe(0);
  });

  test('is not undone by ensureUser', async () => {
    await expect(callOperation(member, ensureUser, {})).rejects.toMatchObject({ reason: 'not_found' });
    expect(await readDocument(`users/${member.id}`)).toBeUndefined();
  });

  test('keeps the scores', async () => {
    expect(await readReviewTotals(history.placeReference)).toEqual(totalsBefore);
  });

  test('shows the review as a former member’s, without photos or ages', async () => {
    const request = { placeId: history.placeReference.id, ageBands: [], cursor: null };
    const { reviews } = await callOperation(history.friend, listReviews, request);
    expect(reviews.find(({ id }) => id === history.reviewId)).toMatchObject({
      author: { type: 'former_member' },
      photoIds: [],
      childAgeBands: [],
    });
  });

  test('keeps an approved place', async () => {
    expect((await history.approvedPlaceReference.get()).data()).toMatchObject({
      status: 'visible',
      createdBy: null,
    });
  });

  test('corrects the counts on the post of another member', async () => {
    expect(await readDocument(`posts/${history.friendPostId}`)).toMatchObject({
      commentCount: 1,
      reactionCount: 1,
    });
  });

  test('leaves the other member of a conversation their own messages', async () => {
    const { conversationId, friend } = history;
    const messages = await firestore.collection(`conversations/${conversationId}/messages`).get();
    expect(messages.docs.map((message) => message.get('text'))).toEqual([FRIEND_MESSAGE]);
    expect(await readDocument(`users/${friend.id}/conversationSummaries/${conversationId}`)).toMatchObject({
      peerId: null,
      lastMessage: null,
    });
  });

  test('leaves nothing of two members who were in a conversation once both have left', async () => {
    await completeDeletion(history.friend);
    expect(await listCollectionsContaining(backend, history.conversationId)).toEqual([]);
  });

  test('leaves only the id in the audit log once the evidence is purged', async () => {
    await purgeEvidence({ ...dependencies, clock: { now: () => clock.now() + EVIDENCE_RETENTION_MS } });
    expect(await listCollectionsContaining(backend, member.id)).toEqual(['auditLog']);
    expect(await listCollectionsContaining(backend, member.displayName)).toEqual([]);
  });
});

describe('an interrupted deletion', () => {
  afterEach(async () => {
    jest.restoreAllMocks();
    await backend.clearFirestore();
  });

  /** Runs the deletion with every commit after the first `commitCount` failing. Resolves to whether it completed. */
  async function runWithFailure(userId, commitCount) {
    const commitBatch = WriteBatch.prototype._commit;
    let remainingCount = commitCount;
    const spy = jest.spyOn(WriteBatch.prototype, '_commit').mockImplementation(function (...parameters) {
      return remainingCount-- > 0
        ? commitBatch.apply(this, parameters)
        : Promise.reject(new Error('Interrupted.'));
    });
    const isComplete = await runAccountDeletion(dependencies, userId).then(
      () => true,
      () => false,
    );
    spy.mockRestore();
    return isComplete;
  }

  async function storeDocuments(count, getPath, getData) {
    const writer = firestore.bulkWriter({ throttling: false });
    for (let index = 0; index < count; index++)
      void writer.set(firestore.doc(getPath(index)), getData(index));
    await writer.close();
  }

  test('completes after repeated interruptions, and changes each counter once', async () => {
    const { member, friendPostId, placeReference } = await createMemberHistory(backend);
    await callOperation(member, deleteAccount, { shouldDeleteReviews: true });
    let commitCount = 0;
    while (!(await runWithFailure(member.id, commitCount))) commitCount++;

    expect(commitCount).toBeGreaterThan(3);
    expect(await listTraces(member.id)).toEqual(['auditLog']);
    expect(await readDocument(`posts/${friendPostId}`)).toMatchObject({ commentCount: 1, reactionCount: 1 });
    expect(await readReviewTotals(placeReference)).toMatchObject({ reviewCount: 1, scoreSum: 2 });
  });

  test('of a member with 5,000 documents is completed by the schedule', async () => {
    const member = await createAccount(backend);
    await firestore.doc('posts/post').set({ commentCount: 100 });
    const createComment = (index) => ({
      id: `${index}`,
      postId: 'post',
      authorId: member.id,
      status: 'visible',
    });
    await storeDocuments(100, (index) => `posts/post/comments/${index}`, createComment);
    await storeDocuments(
      3_900,
      (index) => `conversations/group/messages/${index}`,
      () => ({ senderId: member.id }),
    );
    await storeDocuments(
      1_000,
      (index) => `users/${member.id}/savedPlaces/${index}`,
      () => ({ savedAt: 1 }),
    );
    await callOperation(member, deleteAccount, KEEP_REVIEWS);

    await runWithFailure(member.id, 107);
    const { count } = (await firestore.collectionGroup('messages').count().get()).data();
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThan(3_900);

    await resumeAccountDeletions(dependencies);
    expect(await listTraces(member.id)).toEqual([]);
    expect(await readDocument('posts/post')).toEqual({ commentCount: 0 });
  });

  test('is not blocked by a comment or a reaction whose post is gone', async () => {
    const member = await createAccount(backend);
    const postId = 'gone';
    await firestore
      .doc('posts/gone/comments/a')
      .set({ id: 'a', postId, authorId: member.id, status: 'visible' });
    await firestore.doc(`posts/gone/reactions/${member.id}`).set({ postId, userId: member.id });
    await completeDeletion(member);
    expect(await listTraces(member.id)).toEqual([]);
  });
});
