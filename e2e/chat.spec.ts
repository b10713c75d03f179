import { getMessagesCollection, getSummaryReference } from '@kinroam/functions/chat/conversationDocuments';
import { inviteGroupMembers } from '@kinroam/functions/chat/inviteGroupMembers';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { getCasesCollection } from '@kinroam/functions/moderation/caseDocuments';
import { getInboxCollection } from '@kinroam/functions/notifications/notifyUser';
import { setBlock } from '@kinroam/functions/safety/setBlock';
import { createMember, openAsMember } from './support/accounts';
import {
  createDirectConversation,
  createGroup,
  createRequest,
  getMessageField,
  getRow,
  sendFromComposer,
  sendMessageAs,
} from './support/chat';
import { backend, expect, test } from './support/test';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

async function openDirectThread(page) {
  const [member, peer] = await Promise.all([createMember(), createMember()]);
  const conversationId = await createDirectConversation(member, peer);
  await openAsMember(page, member, `/messages/${conversationId}`);
  return { member, peer, conversationId };
}

async function listStoredTexts(conversationId) {
  const { docs } = await getMessagesCollection(backend.firestore, conversationId).get();
  return docs.map((document) => document.data().text);
}

test('two members chat live, from a request of three messages to an accepted thread', async ({
  page,
  browser,
}) => {
  const [sender, recipient] = await Promise.all([createMember(), createMember()]);
  const recipientPage = await (await browser.newContext()).newPage();
  await openAsMember(recipientPage, recipient, '/messages');
  await openAsMember(page, sender, `/messages/${await createRequest(sender, recipient)}`);

  for (const text of ['First hello', 'Second hello', 'Third hello']) await sendFromComposer(page, text);
  await expect(page.getByText('A request can hold 3 messages')).toBeVisible();
  await expect(recipientPage.getByRole('heading', { name: 'Requests' })).toBeVisible();
  await getRow(recipientPage, '3 unread').click();
  await getButton(recipientPage, 'Accept').click();

  await sendFromComposer(recipientPage, 'Nice to meet you');
  await expect(getRow(page, 'Nice to meet you')).toBeInViewport();
  await sendFromComposer(page, 'See you at the swings');
  await expect(getRow(recipientPage, 'See you at the swings')).toBeInViewport();

  await getButton(recipientPage, 'Back').click();
  await expect(getRow(recipientPage, `${sender.displayName} · See you at the swings`)).toBeVisible();
  await recipientPage.context().close();
});

test('a blocked member who writes in an existing thread causes no delivery, notification or badge', async ({
  page,
}) => {
  const [member, blocked, friend] = await Promise.all([createMember(), createMember(), createMember()]);
  const directId = await createDirectConversation(member, blocked);
  const groupId = await createGroup('Picnic', member, [blocked, friend]);
  await sendMessageAs(blocked, groupId, 'Before the block');
  await openAsMember(page, member, `/messages/${groupId}`);
  await getRow(page, 'Before the block').click({ delay: 800 });
  await getButton(page, `Block ${blocked.displayName}`).click();
  await getButton(page.getByRole('alertdialog'), 'Block').click();
  await expect(getRow(page, 'Before the block')).toBeHidden();

  const readInbox = async () =>
    (await getInboxCollection(backend.firestore, member.id).get()).docs.map((entry) => entry.data());
  const inboxBefore = await readInbox();
  await expect(sendMessageAs(blocked, directId, 'Hello?')).rejects.toMatchObject({
    reason: 'member_unavailable',
  });
  await sendMessageAs(blocked, groupId, 'After the block');
  expect(await readInbox()).toEqual(inboxBefore);
  const summary = await getSummaryReference(backend.firestore, member.id, groupId).get();
  expect(summary.data().unreadCount).toBe(0);

  await sendMessageAs(friend, groupId, 'From a friend');
  await expect(getRow(page, 'From a friend')).toBeVisible();
  await expect(getRow(page, 'After the block')).toBeHidden();
});

test('a member reports a message whose sender has blocked them', async ({ page }) => {
  const [member, sender] = await Promise.all([createMember(), createMember()]);
  await sendMessageAs(sender, await createDirectConversation(sender, member), 'Something nasty');
  await executeAs(backend, sender.id, setBlock, { userId: member.id, isBlocked: true });
  await openAsMember(page, member, '/messages');
  await getButton(page, 'Hidden conversations').click();
  await getRow(page, sender.displayName).click();
  await getButton(page, 'Show hidden messages').click();
  await getRow(page, 'Something nasty').click();
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await getButton(page, 'Send report').click();
  await expect
    .poll(
      async () =>
        (await backend.firestore.collection('reports').where('reporterId', '==', member.id).get()).size,
    )
    .toBe(1);
});

test('the badge counts an unread conversation that 30 newer ones precede', async ({ page }) => {
  const member = await createMember();
  const group = { kind: 'group', title: 'Picnic', peerId: null, isRequest: false, lastMessage: null };
  const batch = backend.firestore.batch();
  for (let index = 0; index <= 30; index++) {
    const summary = { ...group, id: `group-${index}`, updatedAt: index, unreadCount: index === 0 ? 1 : 0 };
    batch.set(getSummaryReference(backend.firestore, member.id, summary.id), summary);
  }
  await batch.commit();
  await openAsMember(page, member, '/community');
  await expect(page.getByRole('button', { name: /^Messages.*1/ })).toBeVisible();
});

test('a member who is added to a group reads only the later messages', async ({ page }) => {
  const [member, inviter, friend] = await Promise.all([createMember(), createMember(), createMember()]);
  const conversationId = await createGroup('Picnic', inviter, [friend]);
  await sendMessageAs(friend, conversationId, 'Before the invitation');
  await executeAs(backend, inviter.id, inviteGroupMembers, { conversationId, invitedIds: [member.id] });
  await sendMessageAs(friend, conversationId, 'After the invitation');
  await openAsMember(page, member, `/messages/${conversationId}`);
  await expect(getRow(page, 'After the invitation')).toBeVisible();
  await expect(getRow(page, 'Before the invitation')).toBeHidden();
});

test('a member reports a message in a request, and declines the request', async ({ page }) => {
  const [member, stranger] = await Promise.all([createMember(), createMember()]);
  const conversationId = await createRequest(stranger, member);
  await sendMessageAs(stranger, conversationId, 'Cheap tickets here');
  await openAsMember(page, member, '/messages');
  await getRow(page, 'Cheap tickets here').click();
  await expect(getButton(page, 'Decline')).toBeVisible();
  await expect.poll(async () => (await getInboxCollection(backend.firestore, member.id).get()).size).toBe(0);

  await getRow(page, 'Cheap tickets here').click();
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await getButton(page, 'Send report').click();
  const casesQuery = getCasesCollection(backend.firestore).where('authorId', '==', stranger.id);
  await expect
    .poll(async () => (await casesQuery.get()).docs.map((document) => document.get('target')))
    .toMatchObject([{ type: 'message', parentId: conversationId }]);

  await getButton(page, 'Decline').click();
  await getButton(page.getByRole('alertdialog'), 'Decline request').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a failed message survives a restart, and a retry sends it once', async ({ page }) => {
  const { conversationId } = await openDirectThread(page);
  await page.route('**/sendMessage', (route) => route.abort());
  await sendFromComposer(page, 'Are you there?');
  await expect(getRow(page, 'Not sent')).toBeVisible();

  await page.unroute('**/sendMessage');
  await page.reload();
  await getRow(page, 'Not sent').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => listStoredTexts(conversationId)).toEqual(['Are you there?']);
  await expect(getRow(page, /Are you there\? · \d/)).toHaveCount(1);
});

test('offline, saved messages stay readable, chat is paused and the draft is kept', async ({ page }) => {
  const { peer, conversationId } = await openDirectThread(page);
  await sendMessageAs(peer, conversationId, 'Bring wellies');
  await expect(getRow(page, 'Bring wellies')).toBeVisible();
  await getMessageField(page).fill('Half a thought');

  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('chat is paused')).toBeVisible();
  await expect(getRow(page, 'Bring wellies')).toBeVisible();

  await page.unroute('**/google.firestore.v1.Firestore/**');
  await page.reload();
  await expect(getMessageField(page)).toHaveValue('Half a thought');
});

test('a phone number is not sent without a warning', async ({ page }) => {
  await openDirectThread(page);
  await sendFromComposer(page, 'Call me on (415) 555-0134');
  await getButton(page, 'Keep editing').click();
  await expect(getMessageField(page)).toHaveValue('Call me on (415) 555-0134');
});

test('a thread opens at its newest message, and scrolling up loads the older ones', async ({ page }) => {
  const [member, peer] = await Promise.all([createMember(), createMember()]);
  const conversationId = await createDirectConversation(member, peer);
  const batch = backend.firestore.batch();
  for (let index = 1; index <= 70; index++) {
    const id = `message-${index}`;
    const message = { id, conversationId, senderId: peer.id, text: `Note ${index}.`, status: 'sent' };
    const sentAt = Date.now() - 100_000 + index * 1000;
    batch.set(getMessagesCollection(backend.firestore, conversationId).doc(id), { ...message, sentAt });
  }
  await batch.commit();
  await openAsMember(page, member, `/messages/${conversationId}`);
  await expect(getRow(page, 'Note 70.')).toBeInViewport();

  // Each new message pushes the oldest one out of the listener's window.
  await sendMessageAs(peer, conversationId, 'Note 71.');
  await expect(getRow(page, 'Note 71.')).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(getRow(page, 'Note 1.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
  await getButton(page, 'Go to the latest message').click();
  await expect(getRow(page, 'Note 71.')).toBeInViewport();
});

test('a member creates a group with somebody they talk to, and leaves it', async ({ page }) => {
  const [member, peer] = await Promise.all([createMember(), createMember()]);
  await sendMessageAs(member, await createDirectConversation(member, peer), 'Hello');
  await openAsMember(page, member, '/messages');
  await getButton(page, 'New message').first().click();
  await getRow(page, 'New group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Rainy day club');
  await page.getByRole('checkbox', { name: peer.displayName }).click();
  await getButton(page, 'Create group').click();

  await getButton(page, 'Group members').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: peer.displayName })).toContainText(
    'Invited',
  );
  await getButton(page, 'Leave group').click();
  await getButton(page.getByRole('alertdialog'), 'Leave group').click();
  await expect(getRow(page, 'You: Hello')).toBeVisible();
  await expect(getRow(page, 'Rainy day club')).toBeHidden();
});

test('a group member is messaged directly from the member list', async ({ page }) => {
  const [member, peer] = await Promise.all([createMember(), createMember()]);
  await openAsMember(page, member, `/messages/${await createGroup('Picnic', peer, [member])}`);
  await getButton(page, 'Group members').click();
  await getButton(page, peer.displayName).click();
  await getButton(page, 'Send a message').click();
  await expect(page.getByText(`You and ${peer.displayName}`)).toBeVisible();
  await expect(page.getByText('You can send 3 more messages')).toBeVisible();
});
