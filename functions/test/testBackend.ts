import { DAY_MS } from '@kinroam/domain/time';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { executeAs } from '../src/core/executeAs';
import { getUserReference } from '../src/core/users';
import { listUndeclaredIndexes } from './indexUsage';

function createTestClock() {
  let currentTime = Date.now();
  return {
    now: () => currentTime,
    setTime: (time) => (currentTime = time),
    advanceBy: (durationMs) => (currentTime += durationMs),
  };
}

/**
 * Gives the calling test file its own emulator project, where no trigger fires, and a manual clock.
 * The file fails if one of its queries needs an index that firestore.indexes.json does not declare.
 */
export function setUpTestBackend() {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const settings = {
    smtpUrl: 'smtp://127.0.0.1:2525',
    mailFrom: 'Kinroam <hello@kinroam.test>',
    contactEmail: 'help@kinroam.test',
    operatorName: 'Kinroam Test Ltd',
    functionsBaseUrl: 'http://127.0.0.1:5001/functions',
  };
  const dependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: createTestClock(),
    pushSender: {
      registerToken: jest.fn(async () => {}),
      deleteTokens: jest.fn(async () => {}),
      sendToUser: jest.fn(async () => {}),
    },
    getSettings: () => settings,
  };

  async function clearFirestore() {
    const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
    await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`, { method: 'DELETE' });
  }

  /** Writes the user document of an active member who joined 30 days ago, with `overrides` applied. */
  async function createUser(overrides = {}) {
    const id = overrides.id ?? randomUUID();
    const createdAt = dependencies.clock.now() - 30 * DAY_MS;
    const user = {
      id,
      email: `${id}@kinroam.test`,
      displayName: `Parent ${id.slice(0, 6)}`,
      role: 'member',
      memberStatus: 'active',
      rulesAcceptedAt: createdAt,
      createdAt,
      sessionsValidAfter: 0,
      ...overrides,
    };
    await getUserReference(dependencies.firestore, id).set(user);
    return user;
  }

  afterAll(async () => {
    const undeclaredIndexes = await listUndeclaredIndexes(projectId);
    await clearFirestore();
    await deleteApp(app);
    expect(undeclaredIndexes).toEqual([]);
  });

  return {
    ...dependencies,
    dependencies,
    projectId,
    settings,
    clearFirestore,
    createUser,
    /** Executes `operation` as `user`, or as a guest when `user` is null. */
    callOperation: (user, operation, request) =>
      executeAs(dependencies, user?.id ?? null, operation, request),
  };
}
