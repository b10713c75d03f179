import { DAY_MS } from '@kinroam/domain/time';
import { useSessionStore } from '../src/features/auth/sessionStore';
import { useCurrentUserStore } from '../src/services/currentUser';
import { getUserStorageKey, writeStoredValue } from '../src/services/storage';

afterEach(() => useSessionStore.setState({ storedSession: null, user: null }));

/** An active member of 30 days, with `overrides` applied. */
export function createTestUser(overrides = {}) {
  const createdAt = Date.now() - 30 * DAY_MS;
  return {
    id: 'test-user',
    email: 'parent@kinroam.test',
    displayName: 'Fog and Oatcakes',
    role: 'member',
    memberStatus: 'active',
    rulesAcceptedAt: createdAt,
    createdAt,
    sessionsValidAfter: 0,
    ...overrides,
  };
}

/** Signs in a test user, with `overrides` applied. Await it before rendering. */
export async function signInTestUser({ family = {}, ...overrides } = {}) {
  const user = createTestUser(overrides);
  const children = [{ ageBand: '3-5', interests: [], needs: [] }];
  await writeStoredValue(
    getUserStorageKey(user.id, 'family'),
    family === null ? 'absent' : { home: null, children, savedFilters: null, ...family },
  );
  useCurrentUserStore.setState({ userId: user.id });
  useSessionStore.setState({ user });
  return user;
}
