import { createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  createDirectConversation,
  createGroup,
  createRequest,
  getMessageField,
  getRow,
  sendFromComposer,
  sendMessageAs,
} from '../support/chat';
import {
  ARABIC_DISPLAY_NAME,
  CJK_DISPLAY_NAME,
  LONG_DISPLAY_NAME,
  LONG_NOTE,
  LONG_TITLE,
  MULTILINGUAL_TEXTS,
  THAI_DISPLAY_NAME,
} from '../support/longText';
import { expectHeading, tapButton } from '../support/signIn';
import { expect, test } from '../support/test';

const DISPLAY_NAMES = ['Fog and Oatcakes', 'Tide Pool Dad', 'Snack Captain', 'The Very Muddy Boots Brigade'];

async function openConversations(page) {
  const [member, peer, friend, stranger] = await Promise.all(
    DISPLAY_NAMES.map((displayName) => createMember({ displayName })),
  );
  const directId = await createDirectConversation(member, peer);
  await sendMessageAs(member, directId, 'Would the rock pools work with a four-year-old?');
  await sendMessageAs(peer, directId, 'Yes, at low tide. Bring wellies and a change of everything.');
  const groupId = await createGroup('Saturday picnic', friend, [member, peer]);
  await sendMessageAs(friend, groupId, 'Picnic on Saturday? The forecast looks kind for once.');
  await sendMessageAs(member, groupId, 'We’re in. Somewhere fenced, please, ours is a runner.');
  await sendMessageAs(peer, groupId, 'The big playground by the carousel?');
  await sendMessageAs(peer, groupId, 'Ten o’clock');
  await sendMessageAs(stranger, await createRequest(stranger, member), 'Hi! Was the aquarium really calm?');
  await openAsMember(page, member, '/messages');
  await expect(getRow(page, 'Tide Pool Dad: Ten')).toBeVisible();
}

test('conversation list and composing', async ({ page }) => {
  await openConversations(page);
  await captureScreen(page, 'chat-list');

  await getRow(page, 'New message').click();
  await expect(page.getByRole('heading', { name: 'Parents you talk to' })).toBeVisible();
  await captureScreen(page, 'chat-new-message');

  await getRow(page, 'New group').click();
  await page.getByRole('checkbox', { name: 'Tide Pool Dad' }).first().click();
  await captureScreen(page, 'chat-new-group');
});

test('group thread', async ({ page }) => {
  await openConversations(page);
  await getRow(page, 'Saturday picnic').click();
  await page.route('**/sendMessage', (route) => route.abort());
  await sendFromComposer(page, 'Ten is perfect');
  await expect(getRow(page, 'Not sent')).toBeVisible();
  await getMessageField(page).fill('I can bring a rug, a ball and far too many satsumas for everybody');
  await captureScreen(page, 'chat-group');

  await getRow(page, 'Group members').click();
  await captureScreen(page, 'chat-group-members');
});

test('request and offline thread', async ({ page, context }) => {
  await openConversations(page);
  await getRow(page, 'Muddy Boots').click();
  await expect(getRow(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'chat-request');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await getRow(page, 'at low tide').click();
  await getRow(page, 'Would the rock pools').waitFor();
  await getRow(page, 'at low tide').click();
  await captureScreen(page, 'chat-message-menu');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await context.setOffline(true);
  await expect(page.getByText('chat is paused')).toBeVisible();
  await captureScreen(page, 'chat-offline');
});

test('pending member', async ({ page }) => {
  await openAsMember(page, await createMember({ status: 'pending' }), '/messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-pending');
});

test('unavailable conversation and guest', async ({ page }) => {
  await openAsMember(page, await createMember(), '/messages/absent');
  await expectHeading(page, 'This conversation isn’t available');
  await captureScreen(page, 'chat-unavailable');

  await openAsGuest(page, '/messages');
  await expectHeading(page, 'Sign in to message other parents');
  await captureScreen(page, 'chat-guest');
});

test('long names in chat', async ({ page }) => {
  const member = await createMember();
  const [stranger, ...peers] = await Promise.all(
    [LONG_DISPLAY_NAME, CJK_DISPLAY_NAME, THAI_DISPLAY_NAME, ARABIC_DISPLAY_NAME].map((displayName) =>
      createMember({ displayName }),
    ),
  );
  const groupId = await createGroup(LONG_TITLE, stranger, [member, ...peers]);
  for (const [index, peer] of peers.entries()) await sendMessageAs(peer, groupId, MULTILINGUAL_TEXTS[index]);
  await sendMessageAs(peers[0], await createDirectConversation(member, peers[0]), 'ありがとう！');
  await sendMessageAs(stranger, await createRequest(stranger, member), LONG_NOTE);
  await openAsMember(page, member, '/messages');
  await expect(getRow(page, LONG_DISPLAY_NAME)).toBeVisible();
  await captureScreen(page, 'chat-list-long');

  await getRow(page, LONG_TITLE).click();
  await expect(getRow(page, MULTILINGUAL_TEXTS[2])).toBeVisible();
  await captureScreen(page, 'chat-group-long');

  await tapButton(page, 'Back');
  await getRow(page, LONG_DISPLAY_NAME).click();
  await expect(getRow(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'chat-request-long');
  await tapButton(page, 'Conversation options');
  await captureScreen(page, 'chat-menu-long');
});
