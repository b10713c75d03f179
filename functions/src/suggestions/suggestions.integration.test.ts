import {
  findNearestFacilitiesContract,
  listNearestFacilities,
  SUGGESTED_CATEGORIES,
} from '@kinroam/domain/suggestions';
import { DAY_MS } from '@kinroam/domain/time';
import { createTestPlace } from '../../../packages/domain/test/placeFixtures';
import { countDocumentReads } from '../../test/countDocumentReads';
import { setUpTestBackend } from '../../test/testBackend';
import { getPlaceReference } from '../places/placeDocuments';
import { toPlaceRow } from '../places/placeIndex/placeRow';
import { replacePlaceIndex } from '../places/placeIndex/rebuildPlaceIndex';
import { getReviewedPlacesCollection } from '../reviews/reviewDocuments';
import { findNearestFacilities } from './findNearestFacilities';
import { getSuggestions } from './getSuggestions';

const backend = setUpTestBackend();
const ORIGIN = { lat: 37.76, lng: -122.43 };
/** Noon on a Tuesday in San Francisco. */
const NOW = Date.parse('2027-01-12T20:00Z');

beforeAll(() => backend.clock.setTime(NOW));

/** Each place is 110 m further from `ORIGIN` than the one before. */
async function indexPlaces(descriptions) {
  const places = descriptions.map((overrides, index) =>
    createTestPlace({ lat: ORIGIN.lat + index / 1_000, ...overrides }),
  );
  await Promise.all(places.map((place) => getPlaceReference(backend.firestore, place.id).set(place)));
  await replacePlaceIndex(backend.firestore, async () => places.map(toPlaceRow));
}

describe('getSuggestions', () => {
  beforeAll(() => indexPlaces([{ id: 'first' }, { id: 'second' }]));

  async function listSuggestedIds(user, overrides = {}) {
    const { suggestions } = await backend.callOperation(user, getSuggestions, {
      origin: ORIGIN,
      mode: 'weekend',
      categories: SUGGESTED_CATEGORIES,
      children: [{ ageBand: '3-5', needs: [], interests: [] }],
      tripPlaceIds: [],
      cursor: null,
      ...overrides,
    });
    return suggestions.map(({ place }) => place.id);
  }

  async function createReviewer(ageMs) {
    const user = await backend.createUser();
    await getReviewedPlacesCollection(backend.firestore, user.id)
      .doc('first')
      .set({ reviewId: 'review', reviewedAt: NOW - ageMs });
    return user;
  }

  test('refuses a guest', async () => {
    await expect(listSuggestedIds(null)).rejects.toMatchObject({ reason: 'sign_in_required' });
  });

  test('serves a pending member', async () => {
    expect(await listSuggestedIds(await backend.createUser({ memberStatus: 'pending' }))).toEqual([
      'first',
      'second',
    ]);
  });

  test('excludes a place in a trip', async () => {
    expect(await listSuggestedIds(await backend.createUser(), { tripPlaceIds: ['first'] })).toEqual([
      'second',
    ]);
  });

  test('excludes a place that the member reviewed 90 days ago', async () => {
    expect(await listSuggestedIds(await createReviewer(90 * DAY_MS))).toEqual(['second']);
  });

  test('includes a place that the member reviewed earlier', async () => {
    expect(await listSuggestedIds(await createReviewer(90 * DAY_MS + 1))).toEqual(['first', 'second']);
  });

  test('reads the user, the manifest and the reviews when warm', async () => {
    const user = await createReviewer(0);
    await listSuggestedIds(user);
    expect((await countDocumentReads(() => listSuggestedIds(user))).readCount).toBe(3);
  });
});

describe('findNearestFacilities', () => {
  async function listNearest(kind, { startDate = null, timestamp = NOW } = {}) {
    const response = await backend.callOperation(null, findNearestFacilities, { origin: ORIGIN, startDate });
    const area = findNearestFacilitiesContract.response.parse(response);
    return listNearestFacilities([area], { kind, origin: ORIGIN, timestamp });
  }

  const listIds = (results) => results.map(({ facility }) => facility.id);

  test('gives a guest the changing tables with their evidence', async () => {
    const createVotes = (yesCount, noCount) => ({ changing_table: { yesCount, noCount, lastVotedAt: NOW } });
    await indexPlaces([
      { id: 'unknown', category: 'toilets' },
      { id: 'denied', sourceAmenities: { changing_table: true }, amenityVotes: createVotes(0, 2) },
      { id: 'confirmed', amenityVotes: createVotes(3, 0) },
      { id: 'mapped', sourceAmenities: { changing_table: true } },
    ]);
    expect(await listNearest('changing_table')).toMatchObject([
      { facility: { id: 'confirmed' }, evidence: { source: 'parents', yesCount: 3 } },
      { facility: { id: 'mapped' }, evidence: { source: 'map_data' } },
    ]);
  });

  test('finds an open toilet beyond many closed ones', async () => {
    const closedToilets = Array(15).fill({ category: 'toilets', openingHours: 'Su 09:00-17:00' });
    await indexPlaces([...closedToilets, { id: 'open', category: 'toilets', openingHours: '24/7' }]);
    expect(listIds(await listNearest('toilet'))).toEqual(['open']);
  });

  test('a library is a quiet space unless parents say otherwise', async () => {
    const amenityVotes = { quiet_space: { yesCount: 0, noCount: 1, lastVotedAt: NOW } };
    await indexPlaces([
      { id: 'noisy', category: 'library', amenityVotes },
      { id: 'library', category: 'library' },
    ]);
    expect(await listNearest('quiet_space')).toMatchObject([{ facility: { id: 'library' }, evidence: null }]);
  });

  test('a later startDate has the hours and the UTC offset of that date', async () => {
    await indexPlaces([{ category: 'restaurant', openingHours: 'Su 09:00-17:00' }]);
    const [cafe] = await listNearest('food', {
      startDate: '2027-07-04',
      timestamp: Date.parse('2027-07-04T16:30Z'),
    });
    expect(cafe.openState).toEqual({ status: 'open', changesAt: '17:00' });
  });
});
