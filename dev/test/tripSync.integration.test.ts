import { HOUR_MS } from '@kinroam/domain/time';
import { getTripSyncReference } from '@kinroam/functions/trips/tripDocuments';
import { setUpTestBackend } from '../../functions/test/testBackend';
import { buildTestTripChanges, toTestId } from '../../packages/domain/test/tripFixtures';
import { createSimulatedDevice } from './simulatedDevice';

const backend = setUpTestBackend();
const stopId = toTestId(1);
let user;
let device;

const createDevice = (clockOffsetMs) => createSimulatedDevice(backend.dependencies, user.id, clockOffsetMs);
const setNote = (target, note) => target.submitChanges('trip', [{ type: 'setStopNote', stopId, note }]);
const getNote = (target) => target.state.trips.trip.stops[stopId].note;

async function createSyncedDevice(clockOffsetMs) {
  const newDevice = await createDevice(clockOffsetMs);
  await newDevice.synchronizer.syncTrips();
  return newDevice;
}

beforeEach(async () => {
  user = await backend.createUser();
  device = await createDevice();
  await device.submitChanges('trip', buildTestTripChanges([2]));
  await device.synchronizer.syncTrips();
  device.calls = [];
});

test('an offline edit survives a restart and a lost reply, and is applied once', async () => {
  await setNote(device, 'Bring hats');
  await device.restartApp();
  device.losesNextReply = true;
  await device.synchronizer.syncTrips();
  await device.restartApp();
  device.isOnline = true;
  await device.synchronizer.syncTrips();

  expect(device.calls).toHaveLength(2);
  expect(device.state.queue).toEqual([]);
  expect((await getTripSyncReference(backend.firestore, user.id).get()).data().revision).toBe(2);
  expect(getNote(await createSyncedDevice())).toBe('Bring hats');
});

test('a launch with nothing to send shows the stored trips and makes no call', async () => {
  await device.restartApp();
  await device.synchronizer.syncToRevision(1);
  expect(Object.keys(device.state.trips)).toEqual(['trip']);
  expect(device.calls).toEqual([]);
});

test('a response without trips removes none', async () => {
  await device.pullUpdates();
  expect(Object.keys(device.state.trips)).toEqual(['trip']);
});

test('an edit that cannot be stored is rejected and not shown', async () => {
  device.remainingWriteCount = 0;
  await expect(setNote(device, 'Lost')).rejects.toMatchObject({ reason: 'storage_full' });
  expect(getNote(device)).toBe('');
});

test('a full disk during a sync is reported, and the edit stays queued', async () => {
  await setNote(device, 'Kept');
  device.remainingWriteCount = 0;
  await device.synchronizer.syncTrips();
  expect(device.syncError).toMatchObject({ reason: 'storage_full' });
  expect(device.replica.listPendingEdits()).toHaveLength(1);
});

test('a refused edit is kept across a restart and does not block the queue', async () => {
  const otherDevice = await createSyncedDevice();
  await otherDevice.submitChanges('trip', [{ type: 'removeStop', stopId }]);
  await otherDevice.synchronizer.syncTrips();
  await setNote(device, 'Too late');
  await device.submitChanges('trip', [{ type: 'setTitle', title: 'Renamed' }]);
  await device.synchronizer.syncTrips();
  await device.restartApp();

  expect(device.state.queue).toMatchObject([{ refusalReason: 'trip_stop_removed' }]);
  expect(device.state.trips.trip.title).toBe('Renamed');
});

test("a suspended member's queued edit is refused and reverted", async () => {
  await setNote(device, 'Queued');
  await backend.createUser({ id: user.id, memberStatus: 'suspended' });
  await device.synchronizer.syncTrips();
  expect(device.state.queue).toMatchObject([{ refusalReason: 'member_suspended' }]);
  expect(getNote(device)).toBe('');
});

test('an expired session keeps the edits queued', async () => {
  await setNote(device, 'Queued');
  await backend.createUser({ id: user.id, sessionsValidAfter: backend.clock.now() + HOUR_MS });
  await device.synchronizer.syncTrips();
  expect(device.state.queue).toMatchObject([{ refusalReason: null }]);
});

test('a device with a slow clock overwrites a note that it has seen', async () => {
  const slowDevice = await createSyncedDevice(-HOUR_MS);
  await setNote(slowDevice, 'From the slow clock');
  await slowDevice.synchronizer.syncTrips();
  expect(getNote(slowDevice)).toBe('From the slow clock');
});

test('a new device downloads every page, with places older than its cursor', async () => {
  for (let index = 0; index < 11; index += 1)
    await device.submitChanges(`trip-${index}`, buildTestTripChanges([1]));
  await device.synchronizer.syncTrips();
  await setNote(device, 'Newest revision');
  await device.synchronizer.syncTrips();
  expect((await createSyncedDevice()).state.trips).toEqual(device.state.trips);
});

test.each([
  ['trips:places:trip', '"corrupt"'],
  ['trips:places:trip', '{}'],
  ['trips:record:trip', '[]'],
])('a stored trip whose %s is %s is downloaded again', async (name, json) => {
  const expectedTrips = device.state.trips;
  device.entries.set(name, json);
  await device.restartApp();
  await device.synchronizer.syncTrips();
  expect(device.state.trips).toEqual(expectedTrips);
});

test("a stored trip that lacks a stop's place opens offline with its other stops", async () => {
  const [, ...otherPlaces] = Object.entries(JSON.parse(device.entries.get('trips:places:trip')));
  device.entries.set('trips:places:trip', JSON.stringify(Object.fromEntries(otherPlaces)));
  await device.restartApp();
  expect(Object.keys(device.state.trips.trip.stops)).toHaveLength(1);
});

test('an unreadable queued edit is reported and does not block the queue', async () => {
  device.entries.set('trips:edit:damaged', '{}');
  await setNote(device, 'Bring hats');
  await device.restartApp();
  await device.synchronizer.syncTrips();
  expect(device.state).toMatchObject({ unreadableEditCount: 1, queue: [] });
});

test('a dismissed unreadable edit is not reported again', async () => {
  device.entries.set('trips:edit:damaged', '{}');
  await device.restartApp();
  await device.replica.dismissUnreadableEdits();
  await device.restartApp();
  expect(device.state.unreadableEditCount).toBe(0);
});

test('200 queued edits take two calls', async () => {
  for (let index = 0; index < 200; index += 1) await setNote(device, `Note ${index}`);
  await device.synchronizer.syncTrips();
  expect(device.calls).toHaveLength(2);
  expect(getNote(device)).toBe('Note 199');
});
