import { HOUR_MS } from '@kinroam/domain/time';
import { redeemSignInLink } from '@kinroam/functions/accounts/redeemSignInLink';
import { requestSignInLink } from '@kinroam/functions/accounts/requestSignInLink';
import { SIGN_IN_LINK_LIMIT } from '@kinroam/functions/accounts/signInLinks';
import { once } from 'node:events';
import { setUpTestBackend } from '../../functions/test/testBackend';
import { createSmtpServer } from '../backend/mailServer';

jest.mock('firebase-functions/logger');

const { auth, clock, settings, callOperation } = setUpTestBackend();
const mailbox = [];
const smtpServer = createSmtpServer((mail) => mailbox.push(mail));
smtpServer.onRcptTo = ({ address }, _session, done) =>
  done(address.startsWith('refused') ? new Error('No such user') : null);

function requestLink(email) {
  return callOperation(null, requestSignInLink, { email, purpose: 'sign_in' });
}

beforeAll(async () => {
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  settings.smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
});
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

test('the e-mail goes to the normalised address, with a link that signs in', async () => {
  await requestLink(' Ana@Kinroam.test ');
  const { recipients, text, html } = mailbox.at(-1);
  const token = new URL(text.match(/http\S+/)[0]).searchParams.get('token');

  expect(recipients).toEqual(['ana@kinroam.test']);
  expect(html).toContain(token);
  await expect(
    callOperation(null, redeemSignInLink, { token, email: 'ana@kinroam.test' }),
  ).resolves.toBeDefined();
});

test('the reply is the same for a known and an unknown address', async () => {
  await auth.createUser({ email: 'known@kinroam.test' });
  expect(await requestLink('known@kinroam.test')).toEqual(await requestLink('unknown@kinroam.test'));
});

test('requests for one address are limited, whatever its capitals', async () => {
  for (let count = 0; count < SIGN_IN_LINK_LIMIT.maxCount; count++) await requestLink('busy@kinroam.test');
  await expect(requestLink('BUSY@kinroam.test')).rejects.toMatchObject({
    reason: 'rate_limited',
    retryAt: clock.now() + HOUR_MS,
  });
});

test('a refusal by the SMTP server is reported', async () => {
  await expect(requestLink('refused@kinroam.test')).rejects.toMatchObject({ reason: 'mail_not_sent' });
});
