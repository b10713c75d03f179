import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCurrentUserStore } from '../../../services/currentUser';
import { readStoredAreas, STOP_AREA_BUDGET, syncPositionArea, syncStopAreas } from './facilityCache';

const USER_ID = 'test-user';

function createTarget(lat) {
  return { placeId: `place-${lat}`, origin: { lat, lng: 0 }, startDate: '2030-06-10' };
}

function createFetcher(facilityCount = 0) {
  const facility = {
    id: 'id',
    name: 'x'.repeat(100),
    category: 'toilets',
    lat: 0,
    lng: 0,
    matches: [],
    hours: null,
  };
  return jest.fn(async (target) => ({
    ...target,
    facilities: Array(facilityCount).fill(facility),
    createdAt: Date.now(),
  }));
}

function syncStops(latitudes, fetchArea = createFetcher()) {
  return syncStopAreas(USER_ID, latitudes.map(createTarget), fetchArea, new AbortController().signal);
}

async function listStoredLatitudes() {
  return (await readStoredAreas(USER_ID)).map(({ origin }) => origin.lat).sort();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  useCurrentUserStore.setState({ userId: USER_ID });
});

test('the budget keeps the soonest stops', async () => {
  const facilityCount = STOP_AREA_BUDGET / 500;
  await syncStops([2, 3], createFetcher(facilityCount));
  await syncStops([1, 2, 3], createFetcher(facilityCount));
  expect(await listStoredLatitudes()).toEqual([1, 2]);
});

test('a stored stop is not fetched again', async () => {
  const fetchArea = createFetcher();
  await syncStops([1], fetchArea);
  await syncStops([1], fetchArea);
  expect(fetchArea).toHaveBeenCalledTimes(1);
});

test('removing every stop keeps the area of the position', async () => {
  await syncPositionArea(USER_ID, createTarget(5), createFetcher());
  await syncStops([1]);
  await syncStops([]);
  expect(await listStoredLatitudes()).toEqual([5]);
});

test('a failed request deletes nothing', async () => {
  await syncStops([2]);
  await expect(syncStops([1, 2], () => Promise.reject(new Error('unreachable')))).rejects.toThrow();
  expect(await listStoredLatitudes()).toEqual([2]);
});

test('a response after sign-out is not stored', async () => {
  useCurrentUserStore.setState({ userId: null });
  await syncStops([1]);
  expect(await listStoredLatitudes()).toEqual([]);
});
