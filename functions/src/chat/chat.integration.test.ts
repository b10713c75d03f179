import { MAX_GROUP_MEMBER_COUNT } from '@kinroam/domain/chat';
import { randomUUID } from 'node:crypto';
import { setUpTestBackend } from '../../test/testBackend';
import { createReport } from '../moderation/createReport';
import { getInboxCollection } from '../notifications/notifyUser';
import { setBlock } from '../safety/setBlock';
import { acceptConversation } from './acceptConversation';
import {
  getConversationsCollection,
  getMessagesCollection,
  getSummaryReference,
} from './conversationDocuments';
import { createGroupConversation } from './createGroupConversation';
import { inviteGroupMembers } from './inviteGroupMembers';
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

describe('group invitations', () => {
  const REFUSAL = { reason: 'invitee_request_pending' };

  test('a declined one cannot be repeated with a new group', async () => {
    await callOperation(recipient, leaveConversation, { conversationId: await createGroup() });
    await expect(createGroup()).rejects.toMatchObject(REFUSAL);
  });

  test('an unanswered one cannot be repeated, even after the inviter has left that group', async () => {
    await callOperation(sender, leaveConversation, { conversationId: await createGroup() });
    await expect(createGroup()).rejects.toMatchObject(REFUSAL);
  });

  test('an accepted one can be followed by another', async () => {
    await createAcceptedGroup();
    expect(await readSummary(await createGroup())).toMatchObject({ isRequest: true });
  });

  test('a member who has accepted a direct conversation can be invited after declining', async () => {
    await callOperation(recipient, leaveConversation, { conversationId: await createGroup() });
    await openAcceptedDirect();
    expect(await readSummary(await createGroup())).toMatchObject({ isRequest: true });
  });

  test('a retried creation is not a repeated invitation', async () => {
    const request = { conversationId: await createGroup(), title: 'Picnic', invitedIds: [recipient.id] };
    expect(await callOperation(sender, createGroupConversation, request)).toEqual({});
  });
});

describe('inviting to an existing group', () => {
  let conversationId, invitee;
  beforeEach(async () => {
    [conversationId, invitee] = [await createAcceptedGroup(), await createUser()];
  });

  function inviteMembers(user = recipient, invitees = [invitee]) {
    return callOperation(user, inviteGroupMembers, {
      conversationId,
      invitedIds: invitees.map(({ id }) => id),
    });
  }

  async function readGroup() {
    return (await getConversationsCollection(firestore).doc(conversationId).get()).data();
  }

  test('it arrives as a request, with no preview of an earlier message', async () => {
    await sendText(conversationId);
    await inviteMembers();
    expect(await readSummary(conversationId, invitee)).toMatchObject({ isRequest: true, lastMessage: null });
  });

  test('the history of the invitee starts at the first of two identical requests', async () => {
    const invitedAt = clock.now();
    await inviteMembers();
    clock.advanceBy(1);
    await inviteMembers();
    expect((await readGroup()).historyStartTimes).toEqual({ [invitee.id]: invitedAt });
  });

  test('the invitee is notified of three messages before joining', async () => {
    await inviteMembers();
    for (let index = 0; index < 4; index++) await sendText(conversationId);
    expect((await readSummary(conversationId, invitee)).unreadCount).toBe(3);
  });

  test('a further invitation sends no more messages to a pending member', async () => {
    await inviteMembers();
    for (let index = 0; index < 3; index++) await sendText(conversationId);
    await inviteMembers(sender, [await createUser()]);
    await sendText(conversationId);
    expect((await readSummary(conversationId, invitee)).unreadCount).toBe(3);
  });

  test('a declined invitation cannot be repeated', async () => {
    await inviteMembers();
    await callOperation(invitee, leaveConversation, { conversationId });
    await expect(inviteMembers()).rejects.toMatchObject({ reason: 'invitee_request_pending' });
  });

  test('a member who blocks the inviter cannot be invited', async () => {
    await callOperation(invitee, setBlock, { userId: recipient.id, isBlocked: true });
    await expect(inviteMembers()).rejects.toMatchObject({ reason: 'member_unavailable' });
  });

  test('a member who has not joined cannot invite', async () => {
    await inviteMembers();
    await expect(inviteMembers(invitee, [await createUser()])).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('a direct conversation takes no third member', async () => {
    conversationId = await openAcceptedDirect();
    await expect(inviteMembers()).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('the group cannot exceed its member limit', async () => {
    const invitees = Array.from({ length: MAX_GROUP_MEMBER_COUNT - 1 }, () => ({ id: randomUUID() }));
    await expect(inviteMembers(sender, invitees)).rejects.toMatchObject({ reason: 'group_full' });
  });

  test('it counts towards the daily limit of a new account', async () => {
    await createUser({ id: recipient.id, createdAt: clock.now() });
    for (let index = 0; index < 3; index++) await inviteMembers(recipient, [await createUser()]);
    await expect(inviteMembers()).rejects.toMatchObject({ reason: 'new_account_conversation_limit' });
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

  test('a message can be reported after its sender has blocked the recipient', async () => {
    const [parentId, id] = [await openAcceptedDirect(), randomUUID()];
    await sendText(parentId, { messageId: id });
    await callOperation(sender, setBlock, { userId: recipient.id, isBlocked: true });
    await callOperation(recipient, createReport, {
      target: { type: 'message', id, parentId },
      reason: 'harassment',
      detail: '',
    });
    expect((await firestore.collection('moderationCases').where('target.id', '==', id).get()).size).toBe(1);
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
