import { randomUUID } from 'node:crypto';
import { setUpTestBackend } from '../../test/testBackend';
import { getInboxCollection } from '../notifications/notifyUser';
import { setBlock } from '../safety/setBlock';
import { acceptConversation } from './acceptConversation';
import {
  getConversationsCollection,
  getMessagesCollection,
  getSummaryReference,
} from './conversationDocuments';
import { createGroupConversation } from './createGroupConversation';
import { leaveConversation } from './leaveConversation';
import { openDirectConversation } from './openDirectConversation';
import { sendMessage } from './sendMessage';

const { firestore, clock, createUser, callOperation } = setUpTestBackend();

let sender;
let recipient;
beforeEach(async () => {
  [sender, recipient] = [await createUser(), await createUser()];
});

async function openDirect(user = sender, peer = recipient) {
  return (await callOperation(user, openDirectConversation, { peerId: peer.id })).conversationId;
}

async function openAcceptedDirect() {
  const conversationId = await openDirect();
  await callOperation(recipient, acceptConversation, { conversationId });
  return conversationId;
}

async function createGroup(title = 'Picnic') {
  const conversationId = randomUUID();
  await callOperation(sender, createGroupConversation, { conversationId, title, invitedIds: [recipient.id] });
  return conversationId;
}

async function createAcceptedGroup() {
  const conversationId = await createGroup();
  await callOperation(recipient, acceptConversation, { conversationId });
  return conversationId;
}

function sendText(conversationId, { user = sender, messageId = randomUUID() } = {}) {
  return callOperation(user, sendMessage, { conversationId, messageId, text: 'Hello' });
}

async function readSummary(conversationId, user = recipient) {
  return (await getSummaryReference(firestore, user.id, conversationId).get()).data();
}

async function countMessages(conversationId) {
  return (await getMessagesCollection(firestore, conversationId).get()).size;
}

function blockSender() {
  return callOperation(recipient, setBlock, { userId: sender.id, isBlocked: true });
}

describe('starting a conversation', () => {
  test('two members who start one with each other at once get one accepted conversation', async () => {
    await Promise.all([openDirect(sender, recipient), openDirect(recipient, sender)]);
    const { docs } = await getConversationsCollection(firestore)
      .where('memberIds', 'array-contains', sender.id)
      .get();
    expect(docs.map((document) => document.data().pendingMemberIds)).toEqual([[]]);
  });

  test('a blocked member cannot start one', async () => {
    await blockSender();
    await expect(openDirect()).rejects.toMatchObject({ reason: 'member_unavailable' });
  });

  test('a new account can start three a day', async () => {
    const newUser = await createUser({ createdAt: clock.now() });
    for (let index = 0; index < 3; index++) await openDirect(newUser, await createUser());
    await expect(openDirect(newUser)).rejects.toMatchObject({ reason: 'new_account_conversation_limit' });
  });
});

describe('requests', () => {
  test('a message from a stranger arrives as a request', async () => {
    const conversationId = await openDirect();
    await sendText(conversationId);
    expect(await readSummary(conversationId)).toMatchObject({
      isRequest: true,
      unreadCount: 1,
      peerId: sender.id,
    });
  });

  test('the fourth message is refused until the request is accepted', async () => {
    const conversationId = await openDirect();
    for (let index = 0; index < 3; index++) await sendText(conversationId);
    await expect(sendText(conversationId)).rejects.toMatchObject({ reason: 'request_not_accepted' });

    await callOperation(recipient, acceptConversation, { conversationId });
    await sendText(conversationId);
    expect(await countMessages(conversationId)).toBe(4);
  });

  test('a declined request cannot be repeated as a group invitation', async () => {
    await callOperation(recipient, leaveConversation, { conversationId: await openDirect() });
    await expect(createGroup()).rejects.toMatchObject({ reason: 'invitee_request_pending' });
  });

  test.each(['Deals at example.com', 'Online casino'])('the group title "%s" is refused', async (title) => {
    await expect(createGroup(title)).rejects.toMatchObject({ reason: 'group_title_not_allowed' });
  });

  test('a declined invitation leaves the inbox', async () => {
    await callOperation(recipient, leaveConversation, { conversationId: await createGroup() });
    expect((await getInboxCollection(firestore, recipient.id).get()).size).toBe(0);
  });

  test('a declined request cannot be sent again', async () => {
    const conversationId = await openDirect();
    await sendText(conversationId);
    await callOperation(recipient, leaveConversation, { conversationId });
    await expect(sendText(await openDirect())).rejects.toMatchObject({ reason: 'request_not_accepted' });
  });
});

describe('sending', () => {
  test('a retried send creates one message and one unread count', async () => {
    const conversationId = await openAcceptedDirect();
    const messageId = randomUUID();
    await sendText(conversationId, { messageId });
    await sendText(conversationId, { messageId });
    expect([await countMessages(conversationId), (await readSummary(conversationId)).unreadCount]).toEqual([
      1, 1,
    ]);
  });

  test('a member outside the conversation cannot send', async () => {
    const conversationId = await openAcceptedDirect();
    await expect(sendText(conversationId, { user: await createUser() })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  test('a blocked member cannot write in an existing direct conversation', async () => {
    const conversationId = await openAcceptedDirect();
    await blockSender();
    await expect(sendText(conversationId)).rejects.toMatchObject({ reason: 'member_unavailable' });
  });

  test('a blocked member who writes in a shared group causes no preview, badge or notification', async () => {
    const conversationId = await createAcceptedGroup();
    await blockSender();
    await sendText(conversationId);

    const { docs } = await getInboxCollection(firestore, recipient.id).get();
    expect(docs.map((document) => document.data().event.type)).toEqual(['message_request']);
    expect(await readSummary(conversationId)).toMatchObject({ unreadCount: 0, lastMessage: null });
  });
});

describe('leaving a group', () => {
  test('a member who left receives no later message', async () => {
    const conversationId = await createAcceptedGroup();
    await callOperation(recipient, leaveConversation, { conversationId });
    await sendText(conversationId);
    expect(await readSummary(conversationId)).toBeUndefined();
  });

  test('the messages are deleted when the last member leaves', async () => {
    const conversationId = await createAcceptedGroup();
    await sendText(conversationId);
    for (const user of [sender, recipient]) await callOperation(user, leaveConversation, { conversationId });
    expect(await countMessages(conversationId)).toBe(0);
  });
});
