import { createTestPlace } from '../../../packages/domain/test/placeFixtures';
import { createRequest } from '../../../packages/domain/test/plannerFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { toPlaceRow } from '../places/placeIndex/placeRow';
import { replacePlaceIndex } from '../places/placeIndex/rebuildPlaceIndex';
import { getReviewedPlacesCollection } from '../reviews/reviewDocuments';
import { findIndoorAlternatives } from './findIndoorAlternatives';
import { findStopAlternatives } from './findStopAlternatives';
import { generateItinerary } from './generateItinerary';

const backend = setUpTestBackend();
const request = createRequest();
const places = [
  { id: 'museum', category: 'museum', openingHours: 'Tu-Su 10:00-17:00' },
  { id: 'closed-aquarium', category: 'aquarium', openingHours: 'Sa-Su 10:00-17:00' },
  { id: 'playground', category: 'playground' },
  { id: 'restaurant', category: 'restaurant' },
  { id: 'park', category: 'park' },
  { id: 'library', category: 'library' },
].map((fields, index) =>
  createTestPlace({ ...fields, name: fields.id, lat: 37.77 + index / 2_000, lng: -122.42 }),
);

const listPlaceIds = ({ stops }) => stops.map(({ place }) => place.id);

async function planDay(user, overrides = {}) {
  return (await backend.callOperation(user, generateItinerary, { ...request, ...overrides })).days[0];
}

const zooCoordinates = { lat: 48, lng: 11 };
const zooPlaces = ['zoo', 'aquarium'].map((category) =>
  createTestPlace({ id: category, name: category, category, ...zooCoordinates }),
);

beforeAll(() => replacePlaceIndex(backend.firestore, async () => [...places, ...zooPlaces].map(toPlaceRow)));

it('plans from the index and its opening hours, for a pending member too', async () => {
  const day = await planDay(await backend.createUser({ memberStatus: 'pending' }));
  expect(listPlaceIds(day)).toEqual(['museum', 'playground', 'restaurant', 'park']);
});

it('leaves out excluded and recently reviewed places', async () => {
  const user = await backend.createUser();
  await getReviewedPlacesCollection(backend.firestore, user.id)
    .doc('park')
    .set({ reviewedAt: backend.clock.now() });
  const day = await planDay(user, { excludedPlaceIds: ['museum'] });
  expect(listPlaceIds(day).sort()).toEqual(['library', 'playground', 'restaurant']);
});

it('leaves out the aquarium of a zoo that is already in the trip', async () => {
  const overrides = { destination: zooCoordinates, excludedPlaceIds: ['zoo'] };
  expect((await planDay(await backend.createUser(), overrides)).stops).toEqual([]);
});

it('returns an empty day far from every place', async () => {
  expect((await planDay(await backend.createUser(), { destination: { lat: 0, lng: 0 } })).stops).toEqual([]);
});

it('plans today from the time at the destination', async () => {
  const user = await backend.createUser();
  const previousTime = backend.clock.now();
  backend.clock.setTime(Date.parse(`${request.dates[0]}T14:20:00-07:00`));
  const day = await planDay(user).finally(() => backend.clock.setTime(previousTime));
  expect(day.stops[0].plannedTime).toBe('14:45');
});

it('refuses a guest', async () => {
  await expect(planDay(null)).rejects.toMatchObject({ reason: 'sign_in_required' });
});

it('refuses a repeated date', async () => {
  const dates = [...request.dates, ...request.dates];
  await expect(planDay(await backend.createUser(), { dates })).rejects.toMatchObject({
    reason: 'invalid_request',
  });
});

it('swaps a stop for an open place that the day lacks', async () => {
  const user = await backend.createUser();
  const day = await planDay(user);
  const { days } = await backend.callOperation(user, findStopAlternatives, { ...request, day, stopIndex: 3 });
  expect(days.map(listPlaceIds)).toEqual([['museum', 'playground', 'restaurant', 'library']]);
});

it('finds open indoor places for a stop', async () => {
  const stops = [{ stopId: 'stop', ...request.destination, plannedTime: '11:00' }];
  const { alternatives } = await backend.callOperation(await backend.createUser(), findIndoorAlternatives, {
    ...request,
    date: request.dates[0],
    stops,
  });
  expect(alternatives[0].places.map(({ id }) => id)).toEqual(['museum', 'library']);
});

it('offers the aquarium of a zoo as its indoor replacement', async () => {
  const { alternatives } = await backend.callOperation(await backend.createUser(), findIndoorAlternatives, {
    ...request,
    excludedPlaceIds: ['zoo'],
    date: request.dates[0],
    stops: [{ stopId: 'stop', ...zooCoordinates, plannedTime: '11:00' }],
  });
  expect(alternatives[0].places.map(({ id }) => id)).toEqual(['aquarium']);
});
