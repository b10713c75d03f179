import { randomUUID } from 'node:crypto';
import { setUpTestBackend } from '../../test/testBackend';
import { getUserReference } from '../core/users';
import { authorizeUser } from '../core/guard';
import { openDirectConversation } from '../chat/openDirectConversation';
import { sendMessage } from '../chat/sendMessage';
import { createReport } from '../moderation/createReport';
import { listOwnReports } from '../moderation/listOwnReports';
import { getHiddenUserIds } from '../safety/blocks';
import { setBlock } from '../safety/setBlock';
import { acceptRules } from './acceptRules';
import { approveMember } from './approveMember';
import { ensureUser } from './ensureUser';
import { grantModeratorRole } from './grantModeratorRole';
import { getFamilyProfileReference, readDisplayNames, readFamilyProfile } from './profiles';
import { RECENT_SIGN_IN_MS } from './recentSignIn';
import { resetProfile } from './resetProfile';
import { revokeOlderSessions } from './revokeOlderSessions';
import { DISPLAY_NAME_LIMIT, setDisplayName } from './setDisplayName';

const { auth, firestore, clock, dependencies, createUser, callOperation } = setUpTestBackend();
const FAMILY = { home: null, children: [{ ageBand: '3-5', interests: [], needs: [] }], savedFilters: null };

async function createAccount({ emailVerified = true, family = FAMILY, ...fields } = {}) {
  const user = await createUser(fields);
  await auth.createUser({ uid: user.id, email: user.email, emailVerified });
  if (family) await getFamilyProfileReference(firestore, user.id).set(family);
  return user;
}

async function readUser({ id }) {
  return (await getUserReference(firestore, id).get()).data();
}

describe('ensureUser', () => {
  test('creates a user without a role or status', async () => {
    const { uid, email } = await auth.createUser({ email: `${randomUUID()}@kinroam.test` });
    expect(await callOperation({ id: uid }, ensureUser, { role: 'moderator' })).toMatchObject({
      email,
      role: 'member',
      memberStatus: null,
    });
  });

  test('leaves an existing user unchanged', async () => {
    const user = await createAccount({ memberStatus: 'suspended' });
    expect(await callOperation(user, ensureUser, {})).toEqual(user);
  });

  test('does not recreate a deleted account', async () => {
    await expect(callOperation({ id: 'deleted' }, ensureUser, {})).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('setDisplayName', () => {
  test('publishes only the name', async () => {
    const user = await createUser();
    await callOperation(user, setDisplayName, { displayName: ' Two  Wheels ' });
    expect((await firestore.doc(`publicProfiles/${user.id}`).get()).data()).toEqual({
      displayName: 'Two Wheels',
    });
  });

  test('refuses a suspended member', async () => {
    const user = await createUser({ memberStatus: 'suspended' });
    await expect(callOperation(user, setDisplayName, { displayName: 'Ana' })).rejects.toMatchObject({
      reason: 'member_suspended',
    });
  });

  test('limits the changes in a day', async () => {
    const user = await createUser();
    for (let count = 0; count < DISPLAY_NAME_LIMIT.maxCount; count++) {
      await callOperation(user, setDisplayName, { displayName: `Name ${count}` });
    }
    await expect(callOperation(user, setDisplayName, { displayName: 'Ana' })).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });
});

describe('acceptRules', () => {
  test('makes the user pending', async () => {
    const user = await createAccount({ memberStatus: null });
    await callOperation(user, acceptRules, {});
    expect(await readUser(user)).toMatchObject({ memberStatus: 'pending', rulesAcceptedAt: clock.now() });
  });

  test.each([{ displayName: null }, { family: null }, { family: { ...FAMILY, children: [] } }])(
    'refuses an unfinished setup: %j',
    async (fields) => {
      const user = await createAccount({ memberStatus: null, ...fields });
      await expect(callOperation(user, acceptRules, {})).rejects.toMatchObject({
        reason: 'setup_incomplete',
      });
    },
  );

  test.each(['active', 'suspended'])('keeps the status %s', async (memberStatus) => {
    expect(await callOperation(await createAccount({ memberStatus }), acceptRules, {})).toMatchObject({
      memberStatus,
    });
  });
});

describe('approveMember', () => {
  async function approveAs(role, user) {
    return callOperation(await createUser({ role }), approveMember, { userId: user.id });
  }

  test('activates a verified pending member', async () => {
    const user = await createAccount({ memberStatus: 'pending' });
    await approveAs('moderator', user);
    expect((await readUser(user)).memberStatus).toBe('active');
  });

  test('notifies once when it is repeated', async () => {
    const user = await createAccount({ memberStatus: 'pending' });
    await approveAs('moderator', user);
    await approveAs('moderator', user);
    expect((await firestore.collection(`users/${user.id}/inbox`).get()).size).toBe(1);
  });

  test.each([
    ['moderator_required', 'member', { memberStatus: 'pending' }],
    ['email_unverified', 'moderator', { memberStatus: 'pending', emailVerified: false }],
    ['member_not_pending', 'moderator', { memberStatus: 'suspended' }],
  ])('refuses with %s', async (reason, role, fields) => {
    await expect(approveAs(role, await createAccount(fields))).rejects.toMatchObject({ reason });
  });
});

describe('resetProfile', () => {
  test('discards the name, the family and the saved places', async () => {
    const user = await createAccount({ memberStatus: 'pending' });
    await callOperation(user, setDisplayName, { displayName: 'Stranger' });
    await firestore.doc(`users/${user.id}/savedPlaces/park`).set({ savedAt: 1 });

    expect(await callOperation(user, resetProfile, {})).toMatchObject({
      displayName: null,
      memberStatus: null,
    });
    expect(await readFamilyProfile(firestore, user.id)).toBeNull();
    expect((await readDisplayNames(firestore, [user.id])).size).toBe(0);
    expect((await firestore.collection(`users/${user.id}/savedPlaces`).get()).size).toBe(0);
  });

  test('lifts the blocks of the earlier registrant, for both members', async () => {
    const [user, blocked] = [await createUser({ memberStatus: 'pending' }), await createUser()];
    await callOperation(user, setBlock, { userId: blocked.id, isBlocked: true });
    await callOperation(user, resetProfile, {});
    expect(await Promise.all([user, blocked].map(({ id }) => getHiddenUserIds(firestore, id)))).toEqual([
      [],
      [],
    ]);
  });

  test('keeps a block that another member placed on the account', async () => {
    const [user, blocker] = [await createUser({ memberStatus: 'pending' }), await createUser()];
    await callOperation(user, setBlock, { userId: blocker.id, isBlocked: true });
    await callOperation(blocker, setBlock, { userId: user.id, isBlocked: true });
    await callOperation(user, resetProfile, {});
    expect(await getHiddenUserIds(firestore, blocker.id)).toEqual([user.id]);
  });

  test('empties the conversation list and the inbox', async () => {
    const [user, sender] = [await createUser({ memberStatus: 'pending' }), await createUser()];
    const { conversationId } = await callOperation(sender, openDirectConversation, { peerId: user.id });
    await callOperation(sender, sendMessage, { conversationId, messageId: randomUUID(), text: 'Hello' });
    await callOperation(user, resetProfile, {});
    expect(await getUserReference(firestore, user.id).listCollections()).toEqual([]);
  });

  test('detaches the reports of the earlier registrant', async () => {
    const user = await createUser({ memberStatus: 'pending' });
    const target = { type: 'user', id: (await createUser()).id, parentId: null };
    await callOperation(user, createReport, { target, reason: 'spam', detail: '' });
    await callOperation(user, resetProfile, {});
    expect(await listOwnReports(firestore, user.id)).toEqual([]);
  });

  test.each(['active', 'suspended', 'declined'])('cannot undo the status %s', async (memberStatus) => {
    await expect(callOperation(await createUser({ memberStatus }), resetProfile, {})).rejects.toMatchObject({
      reason: 'member_not_pending',
    });
  });

  test('needs a recent sign-in', async () => {
    const { id } = await createUser({ memberStatus: 'pending' });
    const identity = { userId: id, signedInAt: clock.now() - RECENT_SIGN_IN_MS - 1 };
    await expect(resetProfile.execute(dependencies, identity, {})).rejects.toMatchObject({
      reason: 'recent_sign_in_required',
    });
  });
});

describe('grantModeratorRole', () => {
  test('makes a pending member an active moderator', async () => {
    const user = await createAccount({ memberStatus: 'pending' });
    await grantModeratorRole(dependencies, user.email);
    expect(await readUser(user)).toMatchObject({ role: 'moderator', memberStatus: 'active' });
  });

  test.each([
    ['email_unverified', { emailVerified: false }],
    ['setup_incomplete', { memberStatus: null }],
    ['member_suspended', { memberStatus: 'suspended' }],
  ])('refuses with %s', async (reason, fields) => {
    const { email } = await createAccount(fields);
    await expect(grantModeratorRole(dependencies, email)).rejects.toMatchObject({ reason });
  });
});

describe('revokeOlderSessions', () => {
  function createIdentity(user, ageMs) {
    return { userId: user.id, signedInAt: dependencies.clock.now() - ageMs };
  }

  async function createUserAndRevoke() {
    const user = await createUser();
    await revokeOlderSessions.execute(dependencies, createIdentity(user, 1_000), {});
    return user;
  }

  test('refuses a session that signed in before the caller’s', async () => {
    const identity = createIdentity(await createUserAndRevoke(), 2_000);
    await expect(authorizeUser(firestore, identity, 'account')).rejects.toMatchObject({
      reason: 'session_expired',
    });
  });

  test('keeps the caller’s session', async () => {
    const identity = createIdentity(await createUserAndRevoke(), 1_000);
    await expect(authorizeUser(firestore, identity, 'account')).resolves.toBeDefined();
  });

  test('needs a recent sign-in', async () => {
    const identity = createIdentity(await createUser(), RECENT_SIGN_IN_MS + 1);
    await expect(revokeOlderSessions.execute(dependencies, identity, {})).rejects.toMatchObject({
      reason: 'recent_sign_in_required',
    });
  });
});
