import { getDistanceMeters } from '@kinroam/domain/geo';
import { AGE_BANDS, INTERESTS, NEEDS, toPlaceSnapshot } from '@kinroam/domain/places';
import { evaluatePlace, SUGGESTED_CATEGORIES, SUGGESTION_RADIUS_METERS } from '@kinroam/domain/suggestions';
import fc from 'fast-check';
import { placeArbitrary } from '../../../packages/domain/test/placeArbitraries';
import { createTestPlace } from '../../../packages/domain/test/placeFixtures';
import { createMemoryIndex } from '../../test/createMemoryIndex';
import { createSuggestionPage } from './createSuggestionPage';

const ORIGIN = { lat: 37.76, lng: -122.43 };
const DEFAULT_QUERY = {
  origin: ORIGIN,
  mode: 'weekend',
  categories: SUGGESTED_CATEGORIES,
  children: [{ ageBand: '3-5', needs: [], interests: [] }],
  excludedPlaceIds: new Set(),
  cursor: null,
  timestamp: Date.parse('2027-01-12T20:00Z'),
};

const listIds = (suggestions) => suggestions.map(({ place }) => place.id);

function createPage(places, query = {}) {
  return createSuggestionPage(createMemoryIndex([places]), { ...DEFAULT_QUERY, ...query });
}

function createPlaceAt(id, kilometers, overrides = {}) {
  return createTestPlace({ id, lat: ORIGIN.lat + kilometers / 111.195, lng: ORIGIN.lng, ...overrides });
}

function rankByBruteForce(places, { origin, mode, categories, children, excludedPlaceIds }) {
  const radiusMeters = SUGGESTION_RADIUS_METERS[mode];
  return places
    .filter(({ id, category }) => categories.includes(category) && !excludedPlaceIds.has(id))
    .map((place) => {
      const distanceMeters = getDistanceMeters(origin, place);
      const evaluation = evaluatePlace(toPlaceSnapshot(place), { children, distanceMeters, radiusMeters });
      return { place, distanceMeters, ...evaluation };
    })
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.reasons.matchedInterests.length - first.reasons.matchedInterests.length ||
        first.distanceMeters - second.distanceMeters ||
        first.place.id.localeCompare(second.place.id),
    );
}

describe('against a brute-force ranking', () => {
  // Mostly playgrounds, so that one category exceeds its limit and the upper bound rejects rows.
  const places = fc
    .sample(
      fc.tuple(placeArbitrary, fc.noBias(fc.integer({ min: -20, max: 20 })), fc.noBias(fc.nat(30))),
      800,
    )
    .map(([place, latStep, lngStep], index) => ({
      ...place,
      category: index % 2 === 0 ? 'playground' : place.category,
      lat: ORIGIN.lat + latStep ** 3 / 8_000,
      lng: ORIGIN.lng + (lngStep - 15) / 100,
      openingHours: null,
    }));
  const sortedPlaces = places.toSorted((first, second) => first.lat - second.lat);
  const index = createMemoryIndex(
    Array.from({ length: 8 }, (_, leaf) => sortedPlaces.slice(leaf * 100, leaf * 100 + 100)),
  );
  const childArbitrary = fc.record({
    ageBand: fc.constantFrom(...AGE_BANDS),
    needs: fc.subarray([...NEEDS], { maxLength: 2 }),
    interests: fc.subarray([...INTERESTS], { maxLength: 3 }),
  });
  const queryArbitrary = fc
    .record({
      origin: fc.constantFrom(...places).map(({ lat, lng }) => ({ lat, lng })),
      mode: fc.constantFrom('weekend', 'holiday'),
      categories: fc.constantFrom(
        SUGGESTED_CATEGORIES,
        SUGGESTED_CATEGORIES,
        ['playground'],
        ['zoo', 'park'],
      ),
      children: fc.array(childArbitrary, { maxLength: 4 }),
      excludedPlaceIds: fc
        .integer({ min: 2, max: 50 })
        .map(
          (step) => new Set(places.filter((_, placeIndex) => placeIndex % step === 0).map(({ id }) => id)),
        ),
    })
    .map((query) => ({ ...DEFAULT_QUERY, ...query }));

  test('the top 20 are equal', async () => {
    const property = fc.asyncProperty(queryArbitrary, async (query) => {
      const { suggestions } = await createSuggestionPage(index, query);
      expect(listIds(suggestions)).toEqual(listIds(rankByBruteForce(places, query).slice(0, 20)));
    });
    await fc.assert(property, { numRuns: 60 });
  });

  test('the pages together are the whole ranking', async () => {
    const suggestions = [];
    let cursor = null;
    do {
      const page = await createSuggestionPage(index, { ...DEFAULT_QUERY, cursor });
      suggestions.push(...page.suggestions);
      cursor = page.nextCursor;
    } while (cursor !== null);
    expect(listIds(suggestions)).toEqual(listIds(rankByBruteForce(places, DEFAULT_QUERY)));
  });
});

test.each([
  ['weekend', ['km-24.9']],
  ['holiday', ['km-24.9', 'km-25.1', 'km-99.9']],
])('%s suggests nothing beyond its radius', async (mode, expectedIds) => {
  const places = [24.9, 25.1, 99.9, 100.1].map((kilometers) => createPlaceAt(`km-${kilometers}`, kilometers));
  expect(listIds((await createPage(places, { mode })).suggestions)).toEqual(expectedIds);
});

test('toilets are never suggested', async () => {
  const page = await createPage([createPlaceAt('toilets', 0, { category: 'toilets' })], {
    categories: ['toilets'],
  });
  expect(page.suggestions).toEqual([]);
});

test('forty playgrounds do not hide the zoo', async () => {
  const playgrounds = Array.from({ length: 40 }, (_, index) => createPlaceAt(`playground-${index}`, 1));
  const page = await createPage([...playgrounds, createPlaceAt('zoo', 20, { category: 'zoo' })]);
  expect(listIds(page.highlights)).toEqual(['zoo']);
});

test('a place that suits no child is not a highlight', async () => {
  const page = await createPage([
    createPlaceAt('playground', 1),
    createPlaceAt('museum', 1, { category: 'museum' }),
  ]);
  expect(page.highlights).toEqual([]);
});
