import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setUpTestBackend } from './testBackend';

const SIGNED_IN_AT_SECONDS = 1_800_000_000;

/** The user document of each signed-in actor. An actor's name is also its user id. */
const ACTOR_USERS = {
  owner: {},
  other: {},
  pending: { memberStatus: 'pending' },
  suspended: { memberStatus: 'suspended' },
  moderator: { role: 'moderator' },
  unregistered: { memberStatus: null, rulesAcceptedAt: null },
  revoked: { sessionsValidAfter: (SIGNED_IN_AT_SECONDS + 1) * 1000 },
};

export const ACTORS = ['guest', ...Object.keys(ACTOR_USERS)];

/** Resolves to whether the rules allowed `request`. Any other failure is thrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** `setUpTestBackend` with the real firestore.rules, and a client for each of `ACTORS`. */
export function setUpRulesTest() {
  const backend = setUpTestBackend();
  const clients = new Map();
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId: backend.projectId, firestore: { rules } });
  });
  beforeEach(() =>
    Promise.all(Object.entries(ACTOR_USERS).map(([id, fields]) => backend.createUser({ id, ...fields }))),
  );
  afterAll(() => environment.cleanup());

  /** The client Firestore of `guest`, of another actor, or of any user id. */
  function getClient(actor) {
    if (!clients.has(actor)) {
      const context =
        actor === 'guest'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, { auth_time: SIGNED_IN_AT_SECONDS });
      clients.set(actor, context.firestore());
    }
    return clients.get(actor);
  }

  /** Tries get, list, create, update and delete on `documentPath` with `data`, and returns those allowed. */
  async function listAllowedOperations(actor, documentPath, data) {
    const client = getClient(actor);
    const reference = doc(client, documentPath);
    const serverReference = backend.firestore.doc(documentPath);

    await serverReference.delete();
    const canCreate = await isAllowed(setDoc(reference, data));
    await serverReference.set(data);
    const results = {
      get: await isAllowed(getDoc(reference)),
      list: await isAllowed(getDocs(collection(client, reference.parent.path))),
      create: canCreate,
      update: await isAllowed(setDoc(reference, data)),
      delete: await isAllowed(deleteDoc(reference)),
    };
    return Object.keys(results).filter((operation) => results[operation]);
  }

  /** Declares one test per actor. `expectedOperations` maps actors to what they may do; the rest is denied. */
  function testAccess(documentPath, data, expectedOperations) {
    test.each(ACTORS)(`${documentPath} grants %s exactly the expected operations`, async (actor) => {
      expect(await listAllowedOperations(actor, documentPath, data)).toEqual(expectedOperations[actor] ?? []);
    });
  }

  return { ...backend, getClient, listAllowedOperations, testAccess };
}
