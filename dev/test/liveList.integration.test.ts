import { createFeedQuery } from '@kinroam/app/src/features/community/communityQueries';
import { startLiveList } from '@kinroam/app/src/services/liveList';
import { EventEmitter, once } from 'node:events';
import { z } from 'zod';
import { setUpRulesTest } from '../../functions/test/rulesHarness';

const PAGE_SIZE = 2;
const itemSchema = z.object({ createdAt: z.int(), text: z.string() });

const { firestore, getClient } = setUpRulesTest();
const events = new EventEmitter();
let list;
let state;

function writePost(createdAt, overrides = {}) {
  const post = { createdAt, text: '', authorId: 'other', status: 'visible', ...overrides };
  return firestore.doc(`posts/${createdAt}`).set(post);
}

function listTimes() {
  return state?.items?.map(({ createdAt }) => createdAt);
}

async function waitUntil(isSatisfied) {
  while (!isSatisfied()) await once(events, 'change');
}

function waitForTimes(expectedTimes) {
  return waitUntil(() => `${listTimes()}` === `${expectedTimes}`);
}

/** Leaves three full pages: 70 and 60, 50 and 40, 30 and 20. */
beforeEach(async () => {
  await firestore.recursiveDelete(firestore.collection('posts'));
  await Promise.all([70, 60, 50, 40, 30, 20, 10].map((createdAt) => writePost(createdAt)));
  state = undefined;
  list = startLiveList(
    createFeedQuery(getClient('owner'), 'owner', []),
    itemSchema,
    PAGE_SIZE,
    (newState) => {
      state = newState;
      events.emit('change');
    },
  );
  await waitForTimes([70, 60]);
  list.loadMore();
  await waitForTimes([70, 60, 50, 40]);
  list.loadMore();
  await waitForTimes([70, 60, 50, 40, 30, 20]);
});
afterEach(() => list.stop());

test('a short page ends the list', async () => {
  list.loadMore();
  await waitUntil(() => !state.hasMore);
  expect(listTimes()).toEqual([70, 60, 50, 40, 30, 20, 10]);
});

test.each([
  ['the first page', 80, [80, 70, 60, 50, 40, 30, 20]],
  ['a middle page', 45, [70, 60, 50, 45, 40, 30, 20]],
])('an insertion into %s leaves no gap', async (_, createdAt, expectedTimes) => {
  await writePost(createdAt);
  await waitUntil(() => listTimes().includes(createdAt));
  expect(listTimes()).toEqual(expectedTimes);
});

test.each([50, 60])('hiding post %i removes only that post', async (createdAt) => {
  await writePost(createdAt, { status: 'hidden' });
  await waitUntil(() => !listTimes().includes(createdAt));
  expect(listTimes()).toEqual([70, 60, 50, 40, 30, 20].filter((time) => time !== createdAt));
});

test('an edit replaces only the edited item', async () => {
  const previousItems = state.items;
  await writePost(50, { text: 'Edited' });
  await waitUntil(() => state.items[2].text === 'Edited');
  expect(state.items.filter((item) => !previousItems.includes(item))).toEqual([
    { createdAt: 50, text: 'Edited' },
  ]);
});

test('a document that the schema rejects is left out', async () => {
  await writePost(50, { text: null });
  await waitUntil(() => !listTimes().includes(50));
  expect(listTimes()).toEqual([70, 60, 40, 30, 20]);
});
