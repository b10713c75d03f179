import { OperationError } from '@kinroam/domain/callable';
import { addDays, HOUR_MS } from '@kinroam/domain/time';
import {
  attachBaseStops,
  buildAppendChanges,
  buildMoveChanges,
  countTripDays,
  joinTripPlaces,
  listDayStops,
  listTripDates,
  MAX_STOPS_PER_DAY,
  MAX_TRIP_DAYS,
} from '@kinroam/domain/trips';
import { getTripPlacesCollection, getTripsCollection } from '@kinroam/functions/trips/tripDocuments';
import fc from 'fast-check';
import { setUpTestBackend } from '../../functions/test/testBackend';
import { buildTestTripChanges, createTestSnapshot, toTestId } from '../../packages/domain/test/tripFixtures';
import { createSimulatedDevice } from './simulatedDevice';

const backend = setUpTestBackend();

const selectItem = (items, selector) => items[selector % items.length];
const selectStopId = (trip, selector) => selectItem(Object.keys(trip.stops).sort(), selector) ?? toTestId(0);
const selectDay = (selector) => selectItem([0, 0, 1, 1, 2, 3, null], selector);

/** Each builds changes from a device's view of a trip, two random integers and a number unique to the step. */
const CHANGE_BUILDERS = {
  addStop: (trip, first, second, stepNumber) =>
    buildAppendChanges(trip, selectDay(first), [
      { stopId: toTestId(stepNumber), place: createTestSnapshot(second % 40) },
    ]),
  moveStop: (trip, first, second) =>
    buildMoveChanges(trip, selectStopId(trip, first), selectDay(second), second % 15),
  setNote: (trip, first, second) => [
    { type: 'setStopNote', stopId: selectStopId(trip, first % 3), note: `${second}` },
  ],
  removeStop: (trip, first) => [{ type: 'removeStop', stopId: selectStopId(trip, first % 5) }],
  setDates: ({ startDate }, first) => [
    { type: 'setDates', startDate, endDate: addDays(startDate, selectItem([-1, 0, 1, 3, 29, 30], first)) },
  ],
  deleteTrip: (trip) => (trip.id === 'shared' ? [] : [{ type: 'deleteTrip' }]),
};

const DEVICE_ACTIONS = {
  disconnect: (device) => (device.isOnline = false),
  syncTrips: (device) => Object.assign(device, { isOnline: true }).pullUpdates(),
  loseReply: (device) => Object.assign(device, { isOnline: true, losesNextReply: true }).pullUpdates(),
  restartApp: (device) => device.restartApp(),
  async crashWhileStoring(device, selector) {
    await Object.assign(device, { isOnline: true, remainingWriteCount: selector % 3 }).pullUpdates();
    await Object.assign(device, { remainingWriteCount: Infinity }).restartApp();
  },
  deliverDuplicate(device, selector, user) {
    const call = selectItem(device.calls, selector);
    return call && backend.callOperation(user, call.operation, call.request);
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(
    'addStop',
    'addStop',
    'createTrip',
    ...Object.keys({ ...CHANGE_BUILDERS, ...DEVICE_ACTIONS }),
  ),
  first: fc.nat(999),
  second: fc.nat(999),
});

/** `expectedStopIds` holds, by trip id, the stops that were added and that nobody has deleted. */
async function submitChanges(device, tripId, changes, expectedStopIds) {
  try {
    await device.submitChanges(tripId, changes);
  } catch (error) {
    if (error instanceof OperationError) return;
    throw error;
  }
  for (const { type, stopId } of changes) {
    if (type === 'createTrip') expectedStopIds.set(tripId, new Set());
    if (type === 'deleteTrip') expectedStopIds.delete(tripId);
    if (type === 'addStop') expectedStopIds.get(tripId)?.add(stopId);
    if (type === 'removeStop') expectedStopIds.get(tripId)?.delete(stopId);
  }
}

function runStep({ user, devices, expectedStopIds }, { deviceIndex, action, first, second }, stepNumber) {
  const device = devices[deviceIndex];
  if (action in DEVICE_ACTIONS) return DEVICE_ACTIONS[action](device, first, user);
  if (action === 'createTrip')
    return submitChanges(device, `trip-${stepNumber}`, buildTestTripChanges([1]), expectedStopIds);

  const { trips } = device.state;
  const trip = trips[second % 4 === 0 ? selectItem(Object.keys(trips).sort(), first) : 'shared'];
  return submitChanges(
    device,
    trip.id,
    attachBaseStops(trip, CHANGE_BUILDERS[action](trip, first, second, stepNumber)),
    expectedStopIds,
  );
}

async function readServerTrips(user) {
  const trips = {};
  for (const tripSnapshot of (await getTripsCollection(backend.firestore, user.id).get()).docs) {
    const { record } = tripSnapshot.data();
    const { docs } = await getTripPlacesCollection(tripSnapshot.ref).get();
    const places = Object.fromEntries(docs.map((place) => [place.id, place.data()]));
    if (record) trips[record.id] = joinTripPlaces(record, places);
  }
  return trips;
}

function expectLimitsToHold(trip) {
  const dayStopCounts = listTripDates(trip).map((_, dayIndex) => listDayStops(trip, dayIndex).length);
  expect(countTripDays(trip)).toBeGreaterThanOrEqual(1);
  expect(countTripDays(trip)).toBeLessThanOrEqual(MAX_TRIP_DAYS);
  expect(Math.max(...dayStopCounts)).toBeLessThanOrEqual(MAX_STOPS_PER_DAY);
  expect(Object.values(trip.stops).filter(({ dayIndex }) => dayIndex >= countTripDays(trip))).toEqual([]);
}

async function runScenario(steps, clockOffsetMs) {
  const user = await backend.createUser();
  const devices = await Promise.all(
    [0, clockOffsetMs].map((offsetMs) => createSimulatedDevice(backend.dependencies, user.id, offsetMs)),
  );
  const expectedStopIds = new Map();
  await submitChanges(devices[0], 'shared', buildTestTripChanges([14, 14, 2]), expectedStopIds);
  for (const device of devices) await device.pullUpdates();

  for (const [index, step] of steps.entries()) {
    backend.clock.advanceBy(1_000);
    await runStep({ user, devices, expectedStopIds }, step, 100 + index);
    Object.values(devices[step.deviceIndex].state.trips).forEach(expectLimitsToHold);
  }
  for (const device of [...devices, devices[0]]) await DEVICE_ACTIONS.syncTrips(device);

  const serverTrips = await readServerTrips(user);
  Object.values(serverTrips).forEach(expectLimitsToHold);
  for (const device of devices) {
    expect(device.replica.listPendingEdits()).toEqual([]);
    expect(device.state.trips).toEqual(serverTrips);
    await device.restartApp();
    expect(device.state.trips).toEqual(serverTrips);
  }
  for (const [tripId, stopIds] of expectedStopIds) {
    expect(Object.keys(serverTrips[tripId].stops)).toEqual(expect.arrayContaining([...stopIds]));
  }
}

test('two devices converge on the server, within every limit, and lose no stop', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 50 });
  const clockOffsetArbitrary = fc.constantFrom(0, -HOUR_MS, HOUR_MS);
  await fc.assert(fc.asyncProperty(stepsArbitrary, clockOffsetArbitrary, runScenario), {
    numRuns: 20,
    endOnFailure: true,
  });
}, 180_000);
