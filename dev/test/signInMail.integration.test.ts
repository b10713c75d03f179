import { HOUR_MS } from '@kinroam/domain/time';
import { redeemSignInLink } from '@kinroam/functions/accounts/redeemSignInLink';
import { requestSignInLink } from '@kinroam/functions/accounts/requestSignInLink';
import { SIGN_IN_LINK_LIMIT } from '@kinroam/functions/accounts/signInLinks';
import { error as logError } from 'firebase-functions/logger';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setUpTestBackend } from '../../functions/test/testBackend';
import { createSmtpServer } from '../backend/mailServer';

jest.mock('firebase-functions/logger');

const { auth, clock, settings, callOperation } = setUpTestBackend();
const mailbox = [];
const smtpServer = createSmtpServer((mail) => mailbox.push(mail));
smtpServer.onRcptTo = ({ address }, _session, done) => {
  if (address.startsWith('rejected')) done(new Error('No such user'));
  else if (!address.startsWith('unanswered')) done();
};
let smtpUrl;

async function listenOnFreePort(server) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${listener.address().port}`;
}

async function getClosedPortUrl() {
  const server = createServer();
  const url = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return url;
}

function requestLink(email) {
  return callOperation(null, requestSignInLink, { email, purpose: 'sign_in' });
}

beforeAll(async () => {
  smtpUrl = await listenOnFreePort(smtpServer);
});
beforeEach(() => {
  settings.smtpUrl = smtpUrl;
  logError.mockClear();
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

describe('an SMTP failure', () => {
  async function expectFailure(email, code) {
    await expect(requestLink(email)).rejects.toMatchObject({ reason: 'mail_not_sent' });
    expect(logError).toHaveBeenLastCalledWith('SMTP delivery failed.', expect.objectContaining({ code }));
  }

  test('is reported for a rejected recipient', () => expectFailure('rejected@kinroam.test', 'EENVELOPE'));

  test('is reported for a refused connection', async () => {
    settings.smtpUrl = await getClosedPortUrl();
    await expectFailure('ben@kinroam.test', 'ESOCKET');
  });

  test('is reported for a server that stops answering', async () => {
    settings.smtpUrl = `${smtpUrl}?socketTimeout=500`;
    await expectFailure('unanswered@kinroam.test', 'ETIMEDOUT');
  });

  test('does not count towards the limit of the address', async () => {
    settings.smtpUrl = await getClosedPortUrl();
    for (let count = 0; count < SIGN_IN_LINK_LIMIT.maxCount; count++) {
      await expectFailure('cai@kinroam.test', 'ESOCKET');
    }
    settings.smtpUrl = smtpUrl;
    await requestLink('cai@kinroam.test');
    expect(mailbox.at(-1).recipients).toEqual(['cai@kinroam.test']);
  });
});
