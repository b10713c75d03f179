import { MINUTE_MS } from '@kinroam/domain/time';
import { randomUUID } from 'node:crypto';
import { setUpTestBackend } from '../../test/testBackend';
import { authorizeUser } from '../core/guard';
import { redeemSignInLink } from './redeemSignInLink';
import { createSignInLink, generateSecret } from './signInLinks';

const { auth, firestore, clock, dependencies, callOperation } = setUpTestBackend();
const PASSWORD = 'first password';

async function createLink(purpose = 'sign_in') {
  const email = `${randomUUID()}@kinroam.test`;
  return { email, token: await createSignInLink(dependencies, email, purpose) };
}

function redeemLink(link, caller = null) {
  return callOperation(caller, redeemSignInLink, link);
}

async function hasOriginalPassword(uid) {
  // The emulator's hash ends with the password.
  return (await auth.getUser(uid)).passwordHash.endsWith(PASSWORD);
}

beforeEach(() => clock.setTime(Date.now()));

test('a link for a new address creates a verified account without a member status', async () => {
  const link = await createLink();
  await redeemLink(link);
  const { uid, emailVerified } = await auth.getUserByEmail(link.email);
  expect(emailVerified).toBe(true);
  expect((await firestore.doc(`users/${uid}`).get()).data()).toMatchObject({
    role: 'member',
    memberStatus: null,
  });
});

test('the stored link holds neither the token nor the address', async () => {
  const { email, token } = await createLink();
  const { docs } = await firestore.collection('signInLinks').get();
  const storedText = JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  expect(storedText).not.toContain(token);
  expect(storedText).not.toContain(email);
});

test('a link works once', async () => {
  const link = await createLink();
  await redeemLink(link);
  await expect(redeemLink(link)).rejects.toMatchObject({ reason: 'sign_in_link_used' });
});

test('one token redeemed twice at once gives one session', async () => {
  const link = await createLink();
  const results = await Promise.allSettled([redeemLink(link), redeemLink(link)]);
  expect(results.map((result) => result.reason?.reason ?? 'session').sort()).toEqual([
    'session',
    'sign_in_link_used',
  ]);
});

test('a link works just before 15 minutes', async () => {
  const link = await createLink('reset_password');
  clock.advanceBy(15 * MINUTE_MS - 1);
  await expect(redeemLink(link)).resolves.toMatchObject({ purpose: 'reset_password' });
});

test('a link expires at 15 minutes', async () => {
  const link = await createLink();
  clock.advanceBy(15 * MINUTE_MS);
  await expect(redeemLink(link)).rejects.toMatchObject({ reason: 'sign_in_link_expired' });
});

test('an unknown token is refused', async () => {
  const link = { email: 'parent@kinroam.test', token: generateSecret() };
  await expect(redeemLink(link)).rejects.toMatchObject({ reason: 'sign_in_link_expired' });
});

test('another address is refused and leaves the link usable', async () => {
  const link = await createLink();
  await expect(redeemLink({ ...link, email: 'other@kinroam.test' })).rejects.toMatchObject({
    reason: 'sign_in_link_address_mismatch',
  });
  await expect(redeemLink({ ...link, email: ` ${link.email.toUpperCase()} ` })).resolves.toBeDefined();
});

describe('for an account with a password', () => {
  async function createAccountAndLink(emailVerified) {
    const link = await createLink();
    const { uid } = await auth.createUser({ email: link.email, password: PASSWORD, emailVerified });
    return { uid, link };
  }

  test('a link opened in its own session verifies the address and keeps the password', async () => {
    const { uid, link } = await createAccountAndLink(false);
    await redeemLink(link, { id: uid });
    expect((await auth.getUser(uid)).emailVerified).toBe(true);
    expect(await hasOriginalPassword(uid)).toBe(true);
  });

  test('a link opened elsewhere keeps the password of a verified account', async () => {
    const { uid, link } = await createAccountAndLink(false);
    await redeemLink(link, { id: uid });
    const token = await createSignInLink(dependencies, link.email, 'sign_in');
    expect(await redeemLink({ ...link, token })).toMatchObject({ wasPasswordRevoked: false });
    expect(await hasOriginalPassword(uid)).toBe(true);
  });

  test("a link opened elsewhere ends the password of an account that only Firebase's own mail verified", async () => {
    const { uid, link } = await createAccountAndLink(true);
    await redeemLink(link);
    expect(await hasOriginalPassword(uid)).toBe(false);
  });

  test.each([null, { id: 'other' }])(
    'a link opened by %j ends the password of an unverified account',
    async (caller) => {
      const { uid, link } = await createAccountAndLink(false);
      expect(await redeemLink(link, caller)).toMatchObject({ wasPasswordRevoked: true });
      expect(await hasOriginalPassword(uid)).toBe(false);
    },
  );

  test('a link opened elsewhere ends the sessions of an unverified account, to the same second', async () => {
    const { uid, link } = await createAccountAndLink(false);
    await redeemLink(link);
    await expect(
      authorizeUser(firestore, { userId: uid, signedInAt: clock.now() }, 'account'),
    ).rejects.toMatchObject({
      reason: 'session_expired',
    });
  });
});
