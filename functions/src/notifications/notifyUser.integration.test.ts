import { error as logError } from 'firebase-functions/logger';
import { setUpTestBackend } from '../../test/testBackend';
import { setBlock } from '../safety/setBlock';
import { getInboxCollection, notifyUser } from './notifyUser';
import { registerPushToken } from './registerPushToken';

jest.mock('firebase-functions/logger');

const { dependencies, firestore, pushSender, createUser, callOperation } = setUpTestBackend();
const ALL_OFF = { comments: false, messages: false, messageRequests: false };

let recipient;
let actor;
beforeEach(async () => {
  [recipient, actor] = [await createUser(), await createUser()];
});

function notifyOfMessage() {
  const event = { type: 'message', actorId: actor.id, conversationId: 'thread' };
  return notifyUser(dependencies, recipient.id, { id: 'thread', event });
}

async function listInboxTypes() {
  const { docs } = await getInboxCollection(firestore, recipient.id).get();
  return docs.map((document) => document.data().event.type);
}

test('a push carries a fixed sentence', async () => {
  await notifyOfMessage();
  expect(pushSender.sendToUser).toHaveBeenCalledWith(recipient.id, {
    body: 'You have a new message.',
    url: 'kinroam://inbox',
  });
});

test('notifications with one id occupy one inbox row', async () => {
  await notifyOfMessage();
  await notifyOfMessage();
  expect(await listInboxTypes()).toEqual(['message']);
});

test('a blocked member causes no notification', async () => {
  await callOperation(recipient, setBlock, { userId: actor.id, isBlocked: true });
  await notifyOfMessage();
  expect(await listInboxTypes()).toEqual([]);
});

test('with every setting off, only decisions about the account are delivered', async () => {
  await firestore.doc(`users/${recipient.id}/settings/notifications`).set(ALL_OFF);
  await notifyOfMessage();
  await notifyUser(dependencies, recipient.id, { id: 'approval', event: { type: 'approval' } });
  expect(await listInboxTypes()).toEqual(['approval']);
});

test('a failing push sender is logged and does not fail the notification', async () => {
  const error = new Error('vendor unavailable');
  pushSender.sendToUser.mockRejectedValueOnce(error);
  await notifyOfMessage();
  expect(await listInboxTypes()).toEqual(['message']);
  expect(logError).toHaveBeenCalledWith(expect.stringContaining(recipient.id), error);
});

test('registerPushToken passes the token to the sender', async () => {
  await callOperation(recipient, registerPushToken, { token: 'device-token' });
  expect(pushSender.registerToken).toHaveBeenCalledWith(recipient.id, 'device-token');
});
