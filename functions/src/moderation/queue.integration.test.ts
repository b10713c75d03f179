import { countDocumentReads } from '../../test/countDocumentReads';
import { createModerationFixtures, createTarget } from '../../test/moderationFixtures';
import { storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { acceptConversation } from '../chat/acceptConversation';
import { getCaseId, getCasesCollection, getReportsCollection } from './caseDocuments';
import { countModerationQueues } from './countModerationQueues';
import { listModerationQueue, QUEUE_PAGE_SIZE } from './listModerationQueue';

const backend = setUpTestBackend();
const { auth, firestore, createUser, callOperation } = backend;
const { writePost, writeComment, writeReview, writeMessage, fileReport, readCase, decideTarget } =
  createModerationFixtures(backend);

const HELD_TEXT = 'Try this online casino for parents';
const REPORTS_PER_CASE = 2;
const CASES_PER_BATCH = 250;

let moderator;
beforeEach(async () => {
  await backend.clearFirestore();
  moderator = await createUser({ role: 'moderator' });
});

async function listEntries(queue, cursor = null) {
  const { entries, nextCursor } = await callOperation(moderator, listModerationQueue, { queue, cursor });
  return nextCursor === null ? entries : [...entries, ...(await listEntries(queue, nextCursor))];
}

async function listTargets(queue) {
  return (await listEntries(queue)).map(({ target }) => target);
}

/** Copies the stored case of `target`, with its reports, until `reportCount` reports exist. */
async function copyCase(target, reportCount) {
  const template = (await getCasesCollection(firestore).doc(getCaseId(target)).get()).data();
  const [report] = (await getReportsCollection(firestore).limit(1).get()).docs.map((document) =>
    document.data(),
  );
  const caseCount = reportCount / REPORTS_PER_CASE;
  for (let start = 1; start < caseCount; start += CASES_PER_BATCH) {
    const batch = firestore.batch();
    for (let index = start; index < Math.min(start + CASES_PER_BATCH, caseCount); index += 1) {
      const id = `case-${index}`;
      batch.set(getCasesCollection(firestore).doc(id), {
        ...template,
        id,
        target: createTarget('post', id),
        authorId: `author-${index}`,
        openedAt: template.openedAt + index,
      });
      for (let copy = 0; copy < REPORTS_PER_CASE; copy += 1) {
        batch.set(getReportsCollection(firestore).doc(`${id}-${copy}`), { ...report, caseId: id });
      }
    }
    await batch.commit();
  }
}

test('reports are grouped by target, child privacy first and then oldest first', async () => {
  const author = await createUser();
  const [older, newer, urgent] = [await writePost(author), await writePost(author), await writePost(author)];
  await fileReport(older, 'spam');
  await fileReport(newer, 'spam');
  await fileReport(older, 'harassment');
  await fileReport(urgent, 'child_privacy');

  expect(await listEntries('reports')).toMatchObject([
    { target: urgent, reasons: ['child_privacy'] },
    { target: older, reasons: ['spam', 'harassment'], reporterCount: 2, author: { id: author.id } },
    { target: newer },
  ]);
});

test('a moderator neither sees nor counts reports about themselves', async () => {
  await fileReport(await writePost(moderator));
  expect(await listEntries('reports')).toEqual([]);
  expect((await callOperation(moderator, countModerationQueues, {})).reports).toBe(0);
});

test('held posts, comments and reviews are merged in order across pages', async () => {
  const post = await writePost(await createUser());
  const targets = [
    await writeReview(await createUser(), await storePlace(firestore), { content: { text: HELD_TEXT } }),
  ];
  const author = await createUser();
  while (targets.length <= QUEUE_PAGE_SIZE) {
    targets.push(await writePost(author, { text: HELD_TEXT }), await writeComment(author, post, HELD_TEXT));
  }
  expect(await listTargets('held')).toEqual(targets);
});

test('a pending member shows whether their address is verified', async () => {
  const verified = await createUser({ memberStatus: 'pending', rulesAcceptedAt: 1 });
  await auth.createUser({ uid: verified.id, email: verified.email, emailVerified: true });
  await createUser({ memberStatus: 'pending', rulesAcceptedAt: 2 });
  expect((await listEntries('members')).map(({ author }) => author.isEmailVerified)).toEqual([true, false]);
});

test('a declined member moves to the restricted list', async () => {
  const member = createTarget('user', (await createUser({ memberStatus: 'pending' })).id);
  await decideTarget(member, 'decline');
  expect([await listTargets('members'), await listTargets('restricted')]).toEqual([[], [member]]);
});

test('each queue is counted', async () => {
  const author = await createUser();
  await fileReport(await writePost(author));
  await writePost(author, { text: HELD_TEXT });
  await createUser({ memberStatus: 'pending' });
  await storePlace(firestore, { status: 'pending_review' });
  expect(await callOperation(moderator, countModerationQueues, {})).toEqual({
    reports: 1,
    held: 1,
    members: 1,
    places: 1,
  });
});

test('a reported message comes with two messages on each side', async () => {
  const [sender, recipient] = [await createUser(), await createUser()];
  const messages = [await writeMessage(sender, recipient, '0')];
  await callOperation(recipient, acceptConversation, { conversationId: messages[0].parentId });
  for (let index = 1; index < 7; index += 1) messages.push(await writeMessage(sender, recipient, `${index}`));
  await fileReport(messages[3], 'harassment', recipient);
  expect((await readCase(messages[3])).contextMessages.map(({ text }) => text)).toEqual(['1', '2', '4', '5']);
});

test('a moderator cannot read a message that nobody has reported', async () => {
  const message = await writeMessage(await createUser(), await createUser());
  await expect(readCase(message)).rejects.toMatchObject({ reason: 'not_found' });
});

test('the first page costs the same reads at 100 and 10,000 reports', async () => {
  const post = await writePost(await createUser());
  await fileReport(post);
  await fileReport(post);

  const readCounts = [];
  for (const reportCount of [100, 10_000]) {
    await copyCase(post, reportCount);
    expect((await getReportsCollection(firestore).count().get()).data().count).toBe(reportCount);
    const { readCount } = await countDocumentReads(() =>
      callOperation(moderator, listModerationQueue, { queue: 'reports', cursor: null }),
    );
    readCounts.push(readCount);
  }
  // The moderator, and one case and one author for each row.
  expect(readCounts).toEqual([1 + 2 * QUEUE_PAGE_SIZE, 1 + 2 * QUEUE_PAGE_SIZE]);
}, 120_000);
