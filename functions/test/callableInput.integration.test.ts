import { OperationError } from '@kinroam/domain/callable';
import fc from 'fast-check';
import { getConversationsCollection } from '../src/chat/conversationDocuments';
import { savePost } from '../src/community/savePost';
import { OPERATIONS } from '../src/createFunctions';
import { rebuildPlaceIndex } from '../src/places/placeIndex/rebuildPlaceIndex';
import { listFields, sampleRequests, STORED_ID } from './requestSamples';
import { storePlace } from './reviewFixtures';
import { setUpTestBackend } from './testBackend';

// No SMTP server runs here, so each accepted request for a link logs a delivery error.
jest.mock('firebase-functions/logger');

const { firestore, clock, callOperation, createUser } = setUpTestBackend();

const EXTREME_REQUEST_COUNT = 12;
const MUTATED_REQUEST_COUNT = 4;
const OVERSIZED_TEXT = 'x'.repeat(2_000_000);
const OVERSIZED_LIST_LENGTH = 20_000;
/** `uploadPhoto` checks the confirmation and then the size itself. */
const OVERSIZE_REASONS = ['invalid_request', 'photo_unconfirmed', 'photo_too_large'];

let caller;

beforeAll(async () => {
  await storePlace(firestore, { id: STORED_ID, lat: 38, lng: -122 });
  await rebuildPlaceIndex(firestore);
  const post = { postId: STORED_ID, text: 'Hello', groupId: null, photoIds: [], placeId: null };
  await callOperation(await createUser({ id: STORED_ID }), savePost, post);
});

// A moderator passes every guard, and a new one has used none of the rate limits.
beforeEach(async () => {
  caller = await createUser({ role: 'moderator' });
  await getConversationsCollection(firestore)
    .doc(STORED_ID)
    .set({
      id: STORED_ID,
      kind: 'group',
      title: 'Park days',
      memberIds: [caller.id, STORED_ID],
      pendingMemberIds: [],
      requestMessageCount: 0,
      createdAt: clock.now(),
    });
});

/** `accepted`, a typed reason, or `internal: …` for an error that the callable would report as `internal`. */
function getOutcome(operation, request) {
  return callOperation(caller, operation, request).then(
    () => 'accepted',
    (error) => (error instanceof OperationError ? error.reason : `internal: ${error.stack}`),
  );
}

function getTypeName(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

function createValueOfOtherType(value, index) {
  const arbitrary = fc
    .jsonValue()
    .filter((other) => other !== null && getTypeName(other) !== getTypeName(value));
  return fc.sample(arbitrary, index + 1)[index];
}

function createOversizedValue(value) {
  return typeof value === 'string' ? OVERSIZED_TEXT : Array(OVERSIZED_LIST_LENGTH).fill(value[0]);
}

/** The outcome for each distinct field that `isMutated` selects, when `createValue` replaces it. */
async function getMutationOutcomes(operation, isMutated, createValue) {
  const fields = sampleRequests(operation.contract, MUTATED_REQUEST_COUNT)
    .flatMap((request) => listFields(request))
    .filter(({ value }) => isMutated(value));
  const distinctFields = [...new Map(fields.map((field) => [field.path, field])).values()];
  return Promise.all(
    distinctFields.map(async ({ path, value, replaceWith }, index) => ({
      path,
      outcome: await getOutcome(operation, replaceWith(createValue(value, index))),
    })),
  );
}

describe.each(OPERATIONS.map((operation) => [operation.contract.name, operation]))(
  '%s',
  (_name, operation) => {
    test('refuses a value of the wrong type in any field', async () => {
      const outcomes = await getMutationOutcomes(
        operation,
        (value) => value !== null,
        createValueOfOtherType,
      );
      expect(outcomes.filter(({ outcome }) => outcome !== 'invalid_request')).toEqual([]);
    });

    test('refuses null as its request', async () => {
      expect(await getOutcome(operation, null)).toBe('invalid_request');
    });

    // JSON.parse reads 1e999 as Infinity.
    test('refuses an infinite number in any field', async () => {
      const isNumber = (value) => typeof value === 'number';
      const outcomes = await getMutationOutcomes(operation, isNumber, () => Infinity);
      expect(outcomes.filter(({ outcome }) => outcome !== 'invalid_request')).toEqual([]);
    });

    test('refuses an oversized text or list in any field', async () => {
      const hasLength = (value) => typeof value === 'string' || value?.[0] !== undefined;
      const outcomes = await getMutationOutcomes(operation, hasLength, createOversizedValue);
      expect(outcomes.filter(({ outcome }) => !OVERSIZE_REASONS.includes(outcome))).toEqual([]);
    });

    test('answers half an emoji in any text with a result or a typed refusal', async () => {
      const isText = (value) => typeof value === 'string';
      const outcomes = await getMutationOutcomes(operation, isText, () => 'A text that ends in half \ud83d');
      expect(outcomes.filter(({ outcome }) => outcome.startsWith('internal'))).toEqual([]);
    });

    test('answers extreme values within the contract with a result or a typed refusal', async () => {
      for (const request of sampleRequests(operation.contract, EXTREME_REQUEST_COUNT)) {
        const outcome = await getOutcome(operation, request);
        expect(`${outcome} for ${JSON.stringify(request).slice(0, 600)}`).not.toMatch(/^internal/);
      }
    });
  },
);
