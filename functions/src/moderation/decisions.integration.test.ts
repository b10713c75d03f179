import { randomUUID } from 'node:crypto';
import { createModerationFixtures, createTarget } from '../../test/moderationFixtures';
import { storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { acceptRules } from '../accounts/acceptRules';
import { approveMember } from '../accounts/approveMember';
import { ensureUser } from '../accounts/ensureUser';
import { getFamilyProfileReference } from '../accounts/profiles';
import { setDisplayName } from '../accounts/setDisplayName';
import { getSummaryReference } from '../chat/conversationDocuments';
import { getAuditLogCollection } from '../safety/auditLog';
import { acknowledgeWarning } from './acknowledgeWarning';
import { correctPlace } from './correctPlace';
import { decideCase } from './decideCase';
import { getStanding } from './getStanding';

const backend = setUpTestBackend();
const { auth, firestore, createUser, callOperation } = backend;
const {
  writePost,
  writeComment,
  writeReview,
  writeMessage,
  fileReport,
  readCase,
  createDecision,
  sendDecision,
  decideTarget,
  readTarget,
  listAuditActions,
  listInboxEvents,
} = createModerationFixtures(backend);

const HELD_TEXT = 'Try this online casino';

async function readStatus(member) {
  return (await readTarget(createTarget('user', member.id))).memberStatus;
}

async function acknowledgeLatestWarning(member) {
  const { standing } = await callOperation(member, getStanding, {});
  await callOperation(member, acknowledgeWarning, { decidedAt: standing.decidedAt });
}

async function createReportedPost() {
  const author = await createUser();
  const post = await writePost(author);
  await fileReport(post);
  return { author, post };
}

test('a member goes from sign-up through approval, a post, a report and a warning to suspension', async () => {
  const member = { id: randomUUID() };
  await auth.createUser({ uid: member.id, email: `${member.id}@kinroam.test`, emailVerified: true });
  await callOperation(member, ensureUser, {});
  await callOperation(member, setDisplayName, { displayName: 'Loud Parent' });
  const children = [{ ageBand: '3-5', interests: [], needs: [] }];
  await getFamilyProfileReference(firestore, member.id).set({ home: null, children, savedFilters: null });
  await callOperation(member, acceptRules, {});
  await expect(writePost(member)).rejects.toMatchObject({ reason: 'awaiting_approval' });

  await callOperation(await createUser({ role: 'moderator' }), approveMember, { userId: member.id });
  const firstPost = await writePost(member, { text: 'Buy my tickets' });
  await fileReport(firstPost);
  await decideTarget(firstPost, 'warn', { note: 'No selling, please.' });
  await expect(writePost(member)).rejects.toMatchObject({ reason: 'warning_unacknowledged' });

  await acknowledgeLatestWarning(member);
  const secondPost = await writePost(member, { text: 'Tickets again' });
  await fileReport(secondPost);
  await decideTarget(secondPost, 'suspend', { note: 'Selling after a warning.' });
  await expect(writePost(member)).rejects.toMatchObject({ reason: 'member_suspended' });

  expect(await listAuditActions(member)).toEqual(['approve_member', 'warn', 'suspend']);
  expect(await callOperation(member, getStanding, {})).toMatchObject({
    standing: {
      status: 'suspended',
      reason: 'spam',
      note: 'Selling after a warning.',
      quotedText: 'Tickets again',
    },
    contactEmail: 'help@kinroam.test',
  });
});

describe('a decision', () => {
  test('by two moderators at once has one outcome', async () => {
    const { author, post } = await createReportedPost();
    const decisions = [await createDecision(post, 'dismiss'), await createDecision(post, 'suspend')];
    const results = await Promise.allSettled(decisions.map(sendDecision));

    expect(results.map(({ reason }) => reason?.reason).sort()).toEqual(['case_changed', undefined]);
    const { action } = decisions[results.findIndex(({ status }) => status === 'fulfilled')];
    expect(await listAuditActions(author)).toEqual([action]);
    expect(await readStatus(author)).toBe(action === 'suspend' ? 'suspended' : 'active');
  });

  test('that is retried is applied once', async () => {
    const { author, post } = await createReportedPost();
    const decision = await createDecision(post, 'warn');
    await sendDecision(decision);
    await acknowledgeLatestWarning(author);
    await sendDecision(decision);
    expect([await readStatus(author), await listAuditActions(author)]).toEqual(['active', ['warn']]);
  });

  test('is refused when the content was edited after the moderator read it', async () => {
    const author = await createUser();
    const post = await writePost(author, { text: HELD_TEXT });
    const decision = await createDecision(post, 'release');
    await writePost(author, { postId: post.id, text: `${HELD_TEXT} now` });
    await expect(sendDecision(decision)).rejects.toMatchObject({ reason: 'case_changed' });
  });

  test('on the moderator’s own content is refused', async () => {
    const moderator = await createUser({ role: 'moderator' });
    const post = await writePost(moderator);
    await fileReport(post);
    await expect(
      callOperation(moderator, decideCase, await createDecision(post, 'dismiss')),
    ).rejects.toMatchObject({ reason: 'own_case' });
  });

  test('tells the member what happened and why', async () => {
    const { author, post } = await createReportedPost();
    await decideTarget(post, 'hide', { note: 'No adverts.' });
    expect(await listInboxEvents(author)).toMatchObject([
      { outcome: 'content_hidden', targetType: 'post', reason: 'spam', note: 'No adverts.', postId: post.id },
    ]);
  });

  test('leaves no free text in the audit log', async () => {
    const { post } = await createReportedPost();
    const decision = await createDecision(post, 'warn', { note: 'Dear Alex' });
    await sendDecision(decision);
    const entry = (await getAuditLogCollection(firestore).doc(decision.decisionId).get()).data();
    expect(Object.keys(entry).sort()).toEqual([
      'action',
      'createdAt',
      'id',
      'memberId',
      'moderatorId',
      'reason',
      'target',
    ]);
  });

  test('to hide can be undone', async () => {
    const { post } = await createReportedPost();
    await decideTarget(post, 'hide');
    await decideTarget(post, 'restore');
    expect((await readTarget(post)).status).toBe('visible');
  });

  test('to release a comment counts it and notifies the post’s author', async () => {
    const author = await createUser();
    const post = await writePost(author);
    await decideTarget(await writeComment(await createUser(), post, HELD_TEXT), 'release');
    expect((await readTarget(post)).commentCount).toBe(1);
    expect(await listInboxEvents(author)).toMatchObject([{ type: 'comment', postId: post.id }]);
  });

  test('to hide a message clears it from the conversation list', async () => {
    const recipient = await createUser();
    const message = await writeMessage(await createUser(), recipient);
    await fileReport(message, 'harassment', recipient);
    await decideTarget(message, 'hide');
    expect(
      (await getSummaryReference(firestore, recipient.id, message.parentId).get()).get('lastMessage'),
    ).toBeNull();
  });

  test('to suspend can hide all of the member’s content', async () => {
    const [author, otherMember, place] = [
      await createUser(),
      await createUser(),
      await storePlace(firestore),
    ];
    const otherPost = await writePost(otherMember);
    const targets = [
      await writePost(author),
      await writePost(author, { text: HELD_TEXT }),
      await writeReview(author, place),
      await writeMessage(author, otherMember),
    ];
    for (let index = 0; index < 21; index += 1) targets.push(await writeComment(author, otherPost));
    await decideTarget(createTarget('user', author.id), 'suspend', { shouldHideAllContent: true });

    const contents = await Promise.all(targets.map(readTarget));
    expect(new Set(contents.map(({ status }) => status))).toEqual(new Set(['hidden']));
    expect(await readTarget(otherPost)).toMatchObject({ status: 'visible', commentCount: 0 });
  });
});

describe('the end of a sanction', () => {
  test.each(['active', 'pending', 'declined'])(
    'returns a warned %s member to that status',
    async (memberStatus) => {
      const member = await createUser({ memberStatus });
      const target = createTarget('user', member.id);
      await fileReport(target);
      await decideTarget(target, 'warn');
      await acknowledgeLatestWarning(member);
      expect(await readStatus(member)).toBe(memberStatus);
    },
  );

  test.each([
    ['active', 'suspend'],
    ['pending', 'suspend'],
    ['pending', 'decline'],
  ])('reinstates a member as %s after "%s"', async (memberStatus, action) => {
    const member = await createUser({ memberStatus });
    await decideTarget(createTarget('user', member.id), action);
    await decideTarget(createTarget('user', member.id), 'reinstate');
    expect(await readStatus(member)).toBe(memberStatus);
  });

  test('leaves in force a warning that the member has not read', async () => {
    const { author, post } = await createReportedPost();
    const otherPost = await writePost(author);
    await decideTarget(post, 'warn');
    const { standing } = await callOperation(author, getStanding, {});
    await decideTarget(otherPost, 'warn');
    await callOperation(author, acknowledgeWarning, { decidedAt: standing.decidedAt });
    expect(await readStatus(author)).toBe('warned');
  });
});

describe('a place', () => {
  test('that is approved becomes visible, is queued for the index, and its author is told', async () => {
    const author = await createUser();
    const { id } = await storePlace(firestore, { status: 'pending_review', createdBy: author.id });
    await decideTarget(createTarget('place', id), 'release');

    expect((await readTarget(createTarget('place', id))).status).toBe('visible');
    expect((await firestore.doc(`placeIndexUpdates/${id}`).get()).exists).toBe(true);
    expect(await listInboxEvents(author)).toMatchObject([{ outcome: 'place_approved', placeId: id }]);
  });

  test('that is hidden loses the flag by which an import would show it again', async () => {
    const place = createTarget('place', (await storePlace(firestore)).id);
    await firestore.doc(`places/${place.id}`).update({ isWithdrawn: true });
    await decideTarget(place, 'hide');
    expect(await readTarget(place)).not.toHaveProperty('isWithdrawn');
  });

  test('that is corrected keeps only the changed fields, and is found by its new name only', async () => {
    const { id, category, address } = await storePlace(firestore, { name: 'Wrongname' });
    await firestore.doc(`places/${id}`).update({ searchRanks: { wrong: 1 } });
    const target = createTarget('place', id);
    await callOperation(await createUser({ role: 'moderator' }), correctPlace, {
      decisionId: randomUUID(),
      revision: (await readCase(target)).revision,
      placeId: id,
      correction: { name: 'Zebra Garden', category, address },
    });

    const { corrections, searchRanks } = await readTarget(target);
    expect(corrections).toEqual({ name: 'Zebra Garden', isNameGenerated: false });
    expect(Object.keys(searchRanks).join()).toMatch(/^(?!.*wrong).*zeb/);
  });
});
