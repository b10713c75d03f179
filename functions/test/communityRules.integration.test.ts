import { DEFAULT_NOTIFICATION_SETTINGS } from '@kinroam/domain/notifications';
import { collection, doc, getDocs, or, query, updateDoc, where } from 'firebase/firestore';
import { isAllowed, setUpRulesTest } from './rulesHarness';

const { firestore, getClient, testAccess } = setUpRulesTest();

const READERS = ['owner', 'other', 'pending', 'suspended', 'moderator'];
const READERS_CAN_GET = Object.fromEntries(READERS.map((actor) => [actor, ['get']]));
const OWNER_CAN_READ = { owner: ['get', 'list'] };

beforeAll(async () => {
  await firestore.doc('posts/visible').set({ authorId: 'moderator', status: 'visible' });
  await firestore.doc('posts/hidden').set({ authorId: 'owner', status: 'hidden' });
  await firestore.doc('conversations/thread').set({ memberIds: ['owner', 'suspended'] });
});

function canList(actor, path, constraint) {
  return isAllowed(getDocs(query(collection(getClient(actor), path), constraint)));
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
    ['pending', true],
  ])('%s lists the posts that are visible or their own: %s', async (actor, expected) => {
    const constraint = or(where('status', '==', 'visible'), where('authorId', '==', actor));
    expect(await canList(actor, 'posts', constraint)).toBe(expected);
  });

  test("a member cannot list all of another member's posts", async () => {
    expect(await canList('other', 'posts', where('authorId', '==', 'owner'))).toBe(false);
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
  testAccess('users/owner/visibility/hiddenUsers', { hiddenUserIds: [] }, OWNER_CAN_READ);
  testAccess('users/owner/screening/recentTexts', { recentTexts: [] }, {});
  testAccess('users/owner/memberships/topicGroups', { groupIds: [] }, { owner: ['get'] });
  testAccess('users/owner/inbox/approval', { createdAt: 0 }, OWNER_CAN_READ);
  testAccess('users/owner/inbox/conversation-thread', { createdAt: 0 }, { owner: ['get', 'list', 'delete'] });
  testAccess('users/owner/readMarkers/inbox', { readAt: 1 }, { owner: ['get', 'list', 'create', 'update'] });
  testAccess('users/owner/settings/notifications', DEFAULT_NOTIFICATION_SETTINGS, {
    owner: ['get', 'create', 'update'],
  });
  testAccess('users/owner/settings/notifications', { comments: 'yes' }, { owner: ['get'] });
});
