import { DAY_MS } from '@kinroam/domain/time';
import { buildAppendChanges, MAX_TRIPS } from '@kinroam/domain/trips';
import { randomUUID } from 'node:crypto';
import { createTestPlace } from '../../../packages/domain/test/placeFixtures';
import {
  buildTestTripChanges,
  createTestSnapshot,
  toTestId,
} from '../../../packages/domain/test/tripFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { getPlaceReference } from '../places/placeDocuments';
import { applyTripEdits } from './applyTripEdits';
import { listTripUpdates } from './listTripUpdates';
import { getTripPlacesCollection, getTripsCollection, getTripSyncReference } from './tripDocuments';

const backend = setUpTestBackend();
const EMPTY_CURSOR = { revision: 0, storedTrips: [] };
const stopId = toTestId(1);
let user;

beforeEach(async () => {
  user = await backend.createUser();
});

function createEdit(changes, overrides = {}) {
  return { id: randomUUID(), tripId: 'trip', editedAt: backend.clock.advanceBy(1), changes, ...overrides };
}

const createNoteEdit = (note, overrides) => createEdit([{ type: 'setStopNote', stopId, note }], overrides);
const sendEdits = (edits, cursor = EMPTY_CURSOR) =>
  backend.callOperation(user, applyTripEdits, { edits, cursor });
const listReasons = ({ receipts }) => receipts.map(({ refusalReason }) => refusalReason);
const getNote = ({ updates }) => updates[0].record.stops[stopId].note;
const getTripReference = () => getTripsCollection(backend.firestore, user.id).doc('trip');

async function createTripWithMuseum() {
  const place = createTestPlace({ id: randomUUID(), name: 'Museum', openingHours: 'Mo-Su 09:00-17:00' });
  await getPlaceReference(backend.firestore, place.id).set(place);
  const staleSnapshot = createTestSnapshot(1, { id: place.id, name: 'Old name' });
  const response = await sendEdits([createEdit(buildTestTripChanges([1], {}, () => staleSnapshot))]);
  return { place, response };
}

const createDatesEdit = () =>
  createEdit([{ type: 'setDates', startDate: '2031-01-01', endDate: '2031-01-02' }]);

describe('edits', () => {
  test('a refused edit does not block the next one', async () => {
    const response = await sendEdits([
      createEdit(buildTestTripChanges([1])),
      createEdit([{ type: 'setDates', startDate: '2030-06-10', endDate: '2030-06-08' }]),
      createNoteEdit('Bring hats'),
    ]);
    expect(listReasons(response)).toEqual([null, 'trip_end_before_start', null]);
    expect(getNote(response)).toBe('Bring hats');
  });

  test('a repeated call returns the same receipts and writes no new revision', async () => {
    const edits = [createNoteEdit('No trip yet'), createEdit(buildTestTripChanges([1]))];
    const firstResponse = await sendEdits(edits);
    expect(await sendEdits(edits)).toEqual(firstResponse);
  });

  test('an edit from a future clock does not outrank a later edit', async () => {
    const futureEdit = createNoteEdit('Future', { editedAt: backend.clock.now() + 365 * DAY_MS });
    await sendEdits([createEdit(buildTestTripChanges([1])), futureEdit]);
    await sendEdits([createNoteEdit('Later')]);
    expect(getNote(await sendEdits([futureEdit]))).toBe('Later');
  });

  test('concurrent calls lose no stop', async () => {
    await sendEdits([createEdit(buildTestTripChanges())]);
    const createAddition = (index) =>
      createEdit(
        buildAppendChanges({ stops: {} }, 0, [{ stopId: toTestId(index), place: createTestSnapshot(index) }]),
      );
    await Promise.all([1, 2].map((index) => sendEdits([createAddition(index)])));
    expect(Object.keys((await getTripReference().get()).data().record.stops)).toHaveLength(2);
  });

  test('a deleted trip keeps only a tombstone, which refuses its re-creation', async () => {
    await sendEdits([createEdit(buildTestTripChanges([2]))]);
    await sendEdits([createEdit([{ type: 'deleteTrip' }])]);
    const response = await sendEdits([createEdit(buildTestTripChanges([2]))]);
    expect(response).toMatchObject({
      receipts: [{ refusalReason: 'trip_deleted' }],
      updates: [{ record: null }],
    });
    expect((await getTripPlacesCollection(getTripReference()).get()).size).toBe(0);
  });

  test('refuses a trip beyond the limit', async () => {
    await getTripSyncReference(backend.firestore, user.id).set({
      revision: 0,
      tripCount: MAX_TRIPS,
      receipts: [],
    });
    expect(listReasons(await sendEdits([createEdit(buildTestTripChanges())]))).toEqual(['too_many_trips']);
  });

  test('refuses a note of 301 characters', async () => {
    await expect(sendEdits([createNoteEdit('a'.repeat(301))])).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });
});

describe('access', () => {
  test("another member's edit with the same trip id does not reach the trip", async () => {
    await sendEdits([createEdit(buildTestTripChanges([1]))]);
    user = await backend.createUser();
    expect(await sendEdits([createNoteEdit('Not mine')])).toMatchObject({
      receipts: [{ refusalReason: 'trip_deleted' }],
      updates: [],
    });
  });

  test('a pending member can plan', async () => {
    user = await backend.createUser({ memberStatus: 'pending' });
    expect(listReasons(await sendEdits([createEdit(buildTestTripChanges())]))).toEqual([null]);
  });

  test('a suspended member can read and cannot write', async () => {
    await sendEdits([createEdit(buildTestTripChanges([1]))]);
    await backend.createUser({ id: user.id, memberStatus: 'suspended' });
    await expect(sendEdits([createNoteEdit('a')])).rejects.toMatchObject({ reason: 'member_suspended' });
    expect(getNote(await backend.callOperation(user, listTripUpdates, { cursor: EMPTY_CURSOR }))).toBe('');
  });
});

describe('places', () => {
  test("an added stop gets the directory's snapshot and the hours of the trip's dates", async () => {
    const [{ snapshot, schedule }] = (await createTripWithMuseum()).response.updates[0].places;
    expect(snapshot.name).toBe('Museum');
    expect(Object.keys(schedule.intervalsByDate)).toHaveLength(5);
    expect(schedule.intervalsByDate['2030-06-14']).toEqual([{ start: 540, end: 1020 }]);
  });

  test('new dates replace the schedules', async () => {
    await createTripWithMuseum();
    const [{ schedule }] = (await sendEdits([createDatesEdit()])).updates[0].places;
    expect(Object.keys(schedule.intervalsByDate)).toEqual(['2031-01-01', '2031-01-02']);
  });

  test('a hidden place keeps its snapshot and loses its schedule', async () => {
    const { place } = await createTripWithMuseum();
    await getPlaceReference(backend.firestore, place.id).update({ status: 'hidden', name: 'Hidden name' });
    const { updates } = await sendEdits([createDatesEdit()]);
    expect(updates[0].places).toMatchObject([{ snapshot: { name: 'Museum' }, schedule: null }]);
  });

  test('a device receives no place that it already has', async () => {
    await createTripWithMuseum();
    const cursor = { revision: 1, storedTrips: [{ tripId: 'trip', revision: 1 }] };
    expect((await sendEdits([createNoteEdit('a')], cursor)).updates[0].places).toEqual([]);
  });

  test('stores 500 stops with notes of the greatest size', async () => {
    const changes = buildTestTripChanges([...Array(29).fill(15), 65], { endDate: '2030-07-09' }).map(
      (change) => (change.type === 'addStop' ? { ...change, note: '東'.repeat(300) } : change),
    );
    expect((await sendEdits([createEdit(changes)])).updates[0].places).toHaveLength(500);
  });
});
