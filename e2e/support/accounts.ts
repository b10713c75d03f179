import { getUserReference } from '@kinroam/functions/core/users';
import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorSettings';
import { registerMember, TEST_PASSWORD } from '../../dev/seed/registerMember';
import { backend } from './test';

const API_KEY = 'emulator';
const SESSION_KEY = 'kinroam:v1:device:session';

export function createEmail() {
  return `parent-${randomUUID().slice(0, 8)}@kinroam.test`;
}

/** Registers a member, by default an active one of 30 days with one child, who lives in San Francisco. */
export async function createMember({ status = 'active', role = 'member', ...overrides } = {}) {
  const id = randomUUID();
  const member = {
    id,
    email: createEmail(),
    password: TEST_PASSWORD,
    displayName: `Parent ${id.slice(0, 6)}`,
    accountAgeDays: 30,
    home: { name: 'San Francisco', lat: 37.77, lng: -122.45 },
    children: [{ ageBand: '3-5', interests: ['animals'], needs: [] }],
    ...overrides,
  };
  await registerMember(backend, member);
  await getUserReference(backend.firestore, member.id).update({ memberStatus: status, role });
  return member;
}

/** Resolves to the Auth emulator's reply: tokens, or an `error`. */
export async function requestPasswordSignIn({ email, password = TEST_PASSWORD }) {
  const endpoint = `identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${API_KEY}`;
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.auth}/${endpoint}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  return response.json();
}

/** Writes `entries` once, from an empty page of the app's origin, so that a reload keeps later changes. */
async function openWithStorage(page, path, entries) {
  await page.route('/empty', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/empty');
  await page.evaluate((values) => {
    for (const [key, value] of Object.entries(values)) {
      if (value === null) localStorage.removeItem(key);
      else localStorage.setItem(key, JSON.stringify(value));
    }
  }, entries);
  await page.goto(path);
}

/** Opens the app at `path` as a guest who has already passed Welcome. */
export async function openAsGuest(page, path = '/') {
  await openWithStorage(page, path, {
    [`firebase:authUser:${API_KEY}:[DEFAULT]`]: null,
    [SESSION_KEY]: { lastUserId: null, isSignedIn: false },
  });
}

/** Opens the app at `path` with a stored session of `member`, who is from `createMember` or the seed. */
export async function openAsMember(page, member, path = '/') {
  const { idToken, refreshToken, expiresIn } = await requestPasswordSignIn(member);
  await openWithStorage(page, path, {
    [`firebase:authUser:${API_KEY}:[DEFAULT]`]: {
      uid: member.id,
      email: member.email,
      emailVerified: true,
      isAnonymous: false,
      stsTokenManager: { accessToken: idToken, refreshToken, expirationTime: Date.now() + expiresIn * 1000 },
    },
    [SESSION_KEY]: { lastUserId: member.id, isSignedIn: true },
    [`kinroam:v1:${member.id}:user`]: (await getUserReference(backend.firestore, member.id).get()).data(),
  });
}
