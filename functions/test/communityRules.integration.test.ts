import { DEFAULT_NOTIFICATION_SETTINGS } from '@kinroam/domain/notifications';
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  or,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { isAllowed, setUpRulesTest } from './rulesHarness';

const { firestore, getClient, listAllowedOperations, testAccess } = setUpRulesTest();

const READERS = ['owner', 'other', 'pending', 'suspended', 'moderator'];
const READERS_CAN_GET = Object.fromEntries(READERS.map((actor) => [actor, ['get']]));
const OWNER_CAN_READ = { owner: ['get', 'list'] };

beforeAll(async () => {
  await firestore.doc('posts/visible').set({ authorId: 'moderator', status: 'visible' });
  await firestore.doc('posts/hidden').set({ authorId: 'owner', status: 'hidden' });
  await firestore.doc('conversations/thread').set({ memberIds: ['owner', 'suspended'] });
});

function canList(actor, path, ...constraints) {
  return isAllowed(getDocs(query(collection(getClient(actor), path), ...constraints)));
}

function createVisibilityFilter(actor) {
  return or(where('status', '==', 'visible'), where('authorId', '==', actor));
}

describe('posts and comments', () => {
  testAccess('posts/shown', { authorId: 'owner', status: 'visible' }, READERS_CAN_GET);
  testAccess('posts/held', { authorId: 'owner', status: 'pending_review' }, { owner: ['get'] });
  testAccess('posts/removed', { authorId: 'owner', status: 'hidden' }, { owner: ['get'] });
  testAccess('posts/visible/comments/shown', { authorId: 'owner', status: 'visible' }, READERS_CAN_GET);
  testAccess(
    'posts/visible/comments/held',
    { authorId: 'owner', status: 'pending_review' },
    { owner: ['get'] },
  );
  testAccess('posts/hidden/comments/shown', { authorId: 'other', status: 'visible' }, { owner: ['get'] });
  testAccess('posts/visible/reactions/owner', { userId: 'owner' }, {});
  testAccess('users/owner/activity/reactions', { postIds: [] }, { owner: ['get'] });

  test.each([
    ['guest', false],
    ['unregistered', false],
    ['revoked', false],
    ['pending', true],
  ])('%s lists the posts that are visible or their own: %s', async (actor, expected) => {
    expect(await canList(actor, 'posts', createVisibilityFilter(actor))).toBe(expected);
  });

  test.each([
    ['guest', 'visible', false],
    ['unregistered', 'visible', false],
    ['revoked', 'visible', false],
    ['pending', 'visible', true],
    ['other', 'hidden', false],
    ['owner', 'hidden', true],
  ])('%s lists the comments of a %s post: %s', async (actor, postId, expected) => {
    expect(await canList(actor, `posts/${postId}/comments`, createVisibilityFilter(actor))).toBe(expected);
  });

  test("a member cannot list all of another member's posts", async () => {
    expect(await canList('other', 'posts', where('authorId', '==', 'owner'))).toBe(false);
  });
});

describe('content across a block', () => {
  const hiddenUsers = firestore.doc('users/other/visibility/hiddenUsers');
  const READERS_BUT_OTHER_CAN_GET = { ...READERS_CAN_GET, other: [] };
  beforeAll(async () => {
    await hiddenUsers.set({ hiddenUserIds: ['owner'] });
    await firestore.doc('posts/blocked').set({ authorId: 'owner', status: 'visible' });
    await firestore.doc('conversations/blocked').set({ memberIds: ['owner', 'other'] });
  });
  afterAll(() => hiddenUsers.delete());

  testAccess('posts/separated', { authorId: 'owner', status: 'visible' }, READERS_BUT_OTHER_CAN_GET);
  testAccess(
    'posts/visible/comments/blocked',
    { authorId: 'owner', status: 'visible' },
    READERS_BUT_OTHER_CAN_GET,
  );

  test('the post of a third member can be read', async () => {
    expect(await isAllowed(getDoc(doc(getClient('other'), 'posts/visible')))).toBe(true);
  });

  test.each([
    ['posts', true],
    ['posts/visible/comments', true],
    ['posts/blocked/comments', false],
  ])('%s can be listed: %s', async (path, expected) => {
    expect(await canList('other', path, createVisibilityFilter('other'))).toBe(expected);
  });

  test('messages can be listed, so that they can be reported', async () => {
    expect(await canList('other', 'conversations/blocked/messages', where('status', '==', 'sent'))).toBe(
      true,
    );
  });
});

describe('a group with an added member', () => {
  const PATH = 'conversations/group/messages';
  beforeAll(() =>
    firestore
      .doc('conversations/group')
      .set({ memberIds: ['owner', 'other'], historyStartTimes: { other: 10 } }),
  );

  testAccess(`${PATH}/earlier`, { status: 'sent', sentAt: 9 }, { owner: ['get'] });
  testAccess(`${PATH}/later`, { status: 'sent', sentAt: 10 }, { owner: ['get'], other: ['get'] });

  test.each([
    ['owner', 0, true],
    ['other', 10, true],
    ['other', 9, false],
  ])('%s lists the messages from %d: %s', async (actor, startTime, expected) => {
    const constraints = [
      where('status', '==', 'sent'),
      where('sentAt', '>=', startTime),
      orderBy('sentAt', 'desc'),
    ];
    expect(await canList(actor, PATH, ...constraints)).toBe(expected);
  });

  test('the added member cannot list messages without a start time', async () => {
    expect(await canList('other', PATH, where('status', '==', 'sent'))).toBe(false);
  });
});

describe('conversations', () => {
  const participantsCanGet = { owner: ['get'], suspended: ['get'] };
  testAccess('conversations/direct', { memberIds: ['owner', 'suspended'] }, participantsCanGet);
  testAccess('conversations/thread/messages/sent', { senderId: 'owner', status: 'sent' }, participantsCanGet);
  testAccess('conversations/thread/messages/hidden', { senderId: 'owner', status: 'hidden' }, {});
  testAccess(
    'users/owner/conversationSummaries/thread',
    { unreadCount: 0 },
    { owner: ['get', 'list', 'update'] },
  );

  test.each([
    ['owner', true],
    ['other', false],
    ['moderator', false],
  ])('%s lists the sent messages: %s', async (actor, expected) => {
    expect(await canList(actor, 'conversations/thread/messages', where('status', '==', 'sent'))).toBe(
      expected,
    );
  });

  test('a member cannot list conversations, even their own', async () => {
    expect(await canList('owner', 'conversations', where('memberIds', 'array-contains', 'owner'))).toBe(
      false,
    );
  });

  test.each([
    [{ unreadCount: 0 }, true],
    [{ unreadCount: 1 }, false],
    [{ unreadCount: 0, isRequest: false }, false],
  ])('the owner updates a summary with %j: %s', async (change, expected) => {
    const path = 'users/owner/conversationSummaries/request';
    await firestore.doc(path).set({ unreadCount: 2, isRequest: true });
    expect(await isAllowed(updateDoc(doc(getClient('owner'), path), change))).toBe(expected);
  });
});

describe('blocks, memberships and notifications', () => {
  testAccess('users/owner/blocks/other', { blockedId: 'other' }, OWNER_CAN_READ);
  testAccess('users/owner/visibility/hiddenUsers', { hiddenUserIds: [] }, { owner: ['get'] });
  testAccess('users/owner/hiddenFingerprints/text', {}, {});
  testAccess('groupInvitations/owner_other', { inviterId: 'owner', inviteeId: 'other' }, {});
  testAccess('users/owner/screening/recentTexts', { recentTexts: [] }, {});
  testAccess('users/owner/memberships/topicGroups', { groupIds: [] }, { owner: ['get'] });
  testAccess('users/owner/inbox/approval', { createdAt: 0 }, OWNER_CAN_READ);
  testAccess('users/owner/inbox/conversation-thread', { createdAt: 0 }, { owner: ['get', 'list', 'delete'] });
  testAccess('users/owner/readMarkers/inbox', { readAt: 1 }, { owner: ['get', 'create', 'update'] });
  testAccess('users/owner/readMarkers/inbox', { readAt: 1, note: 'extra' }, { owner: ['get'] });
  testAccess('users/owner/readMarkers/other', { readAt: 1 }, {});
  testAccess('users/owner/settings/notifications', DEFAULT_NOTIFICATION_SETTINGS, {
    owner: ['get', 'create', 'update'],
  });
  testAccess('users/owner/settings/notifications', { comments: 'yes' }, { owner: ['get'] });
});

describe.each([
  ['trips/trip', {}, ['get', 'list']],
  ['amenityVotes/place', {}, ['get', 'list']],
  ['blocks/other', {}, ['get', 'list']],
  ['visibility/hiddenUsers', { hiddenUserIds: [] }, ['get']],
  ['inbox/conversation-thread', {}, ['get', 'list']],
  ['memberships/topicGroups', {}, ['get']],
  ['activity/reactions', {}, ['get']],
  ['conversationSummaries/thread', { unreadCount: 0 }, ['get', 'list']],
  ['settings/notifications', DEFAULT_NOTIFICATION_SETTINGS, ['get']],
  ['readMarkers/inbox', { readAt: 1 }, ['get']],
])('the own document %s', (path, data, readOperations) => {
  test('is read-only for a suspended member', async () => {
    expect(await listAllowedOperations('suspended', `users/suspended/${path}`, data)).toEqual(readOperations);
  });

  test('is closed to a revoked session', async () => {
    expect(await listAllowedOperations('revoked', `users/revoked/${path}`, data)).toEqual([]);
  });
});

test.each(['comments', 'reactions', 'messages', 'conversationSummaries', 'blocks', 'inbox', 'trips'])(
  'a moderator cannot query the collection group %s',
  async (name) => {
    expect(await isAllowed(getDocs(collectionGroup(getClient('moderator'), name)))).toBe(false);
  },
);
