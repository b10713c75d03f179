import { openDirectConversation } from '@kinroam/functions/chat/openDirectConversation';
import { sendMessage } from '@kinroam/functions/chat/sendMessage';
import { registerPushToken } from '@kinroam/functions/notifications/registerPushToken';
import { randomUUID } from 'node:crypto';
import { setUpTestBackend } from '../../functions/test/testBackend';
import { loggingPushSender } from '../functions/loggingPushSender';

const { dependencies, createUser, callOperation } = setUpTestBackend();
dependencies.pushSender = loggingPushSender;

afterEach(() => jest.restoreAllMocks());

test('the development sender logs a registration and a push, without the token or the message text', async () => {
  const [sender, recipient] = [await createUser(), await createUser()];
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});

  await callOperation(recipient, registerPushToken, { token: 'device-token' });
  const { conversationId } = await callOperation(sender, openDirectConversation, { peerId: recipient.id });
  await callOperation(sender, sendMessage, { conversationId, messageId: randomUUID(), text: 'Hello' });

  expect(log.mock.calls).toEqual([
    [`Push token registered for ${recipient.id}`],
    [`Push to ${recipient.id}: A parent would like to message you.`],
  ]);
});
