import { getDistanceMeters, isWithinBounds } from '@kinroam/domain/geo';
import {
  EMPTY_FILTERS,
  matchesPlaceFilters,
  PLACE_LIST_PAGE_SIZE,
  queryMapContract,
  toPlaceSnapshot,
} from '@kinroam/domain/places';
import { WORLD_BOUNDS } from '@kinroam/domain/spatial';
import fc from 'fast-check';
import {
  coordinatesArbitrary,
  filtersArbitrary,
  placeArbitrary,
  viewportArbitrary,
} from '../../../packages/domain/test/placeArbitraries';
import { createTestPlace } from '../../../packages/domain/test/placeFixtures';
import { getPhoneViewport } from '../../../packages/domain/test/viewport';
import { countDocumentReads } from '../../test/countDocumentReads';
import { setUpTestBackend } from '../../test/testBackend';
import { listPlaces } from './listPlaces';
import { getOpeningRule } from './openingHours/openingRule';
import { getOpenState } from './openingHours/openingSchedule';
import { toPlaceRow } from './placeIndex/placeRow';
import { replacePlaceIndex } from './placeIndex/rebuildPlaceIndex';
import { queryMap } from './queryMap';

const backend = setUpTestBackend();
const SAN_FRANCISCO = { lat: 37.76, lng: -122.43 };

function indexPlaces(places) {
  return replacePlaceIndex(backend.firestore, async () => places.map(toPlaceRow));
}

function callQueryMap(request = {}) {
  return backend.callOperation(null, queryMap, {
    bounds: WORLD_BOUNDS,
    zoom: 0,
    filters: EMPTY_FILTERS,
    ...request,
  });
}

function callListPlaces(request = {}) {
  const defaults = { bounds: WORLD_BOUNDS, filters: EMPTY_FILTERS, origin: SAN_FRANCISCO, offset: 0 };
  return backend.callOperation(null, listPlaces, { ...defaults, ...request });
}

beforeAll(() => backend.clock.setTime(Date.parse('2027-01-12T12:00Z')));

test('an empty directory gives empty results', async () => {
  await backend.clearFirestore();
  expect(await callQueryMap()).toEqual({
    placeCount: 0,
    clusters: [],
    pins: [],
    mostRestrictiveFilter: null,
  });
  expect(await callListPlaces()).toEqual({ places: [], nextOffset: null });
});

test('a museum and a café at identical coordinates form a cluster that lists both', async () => {
  await indexPlaces([createTestPlace({ category: 'museum' }), createTestPlace({ category: 'restaurant' })]);
  const { clusters } = await callQueryMap({ bounds: getPhoneViewport(SAN_FRANCISCO, 20), zoom: 20 });
  const { places } = await callListPlaces({ bounds: clusters[0].bounds });
  expect(places.map(({ category }) => category)).toEqual(['museum', 'restaurant']);
});

test('a viewport across the antimeridian shows places on both sides', async () => {
  await indexPlaces([179.9, -179.9, 0].map((lng) => createTestPlace({ lat: -16.8, lng })));
  const { pins } = await callQueryMap({ bounds: getPhoneViewport({ lat: -16.8, lng: 180 }, 9), zoom: 9 });
  expect(pins.map(({ lng }) => lng)).toEqual([-179.9, 179.9]);
});

test('an empty result names the filter that removed the most places', async () => {
  await indexPlaces([createTestPlace()]);
  const filters = { ...EMPTY_FILTERS, categories: ['playground'], minScore: 4 };
  expect((await callQueryMap({ filters })).mostRestrictiveFilter).toBe('minScore');
});

test('a city costs two reads cold and one warm', async () => {
  await indexPlaces([createTestPlace()]);
  expect((await countDocumentReads(callQueryMap)).readCount).toBe(2);
  expect((await countDocumentReads(callQueryMap)).readCount).toBe(1);
});

test('a world of pins with the longest names fits in 20 kB', async () => {
  const createDistantPlace = (_, index) =>
    createTestPlace({
      name: '遊'.repeat(120),
      lat: (index % 10) * 15 - 70,
      lng: Math.floor(index / 10) * 30 - 170,
    });
  await indexPlaces(Array.from({ length: 120 }, createDistantPlace));
  const result = await callQueryMap({ zoom: 20 });
  expect(Buffer.byteLength(JSON.stringify({ result }))).toBeLessThanOrEqual(20_000);
});

test.each([{ zoom: 21 }, { bounds: { ...WORLD_BOUNDS, north: 91 } }, { filters: {} }])(
  '%j is refused',
  async (request) => {
    await expect(callQueryMap(request)).rejects.toMatchObject({ reason: 'invalid_request' });
  },
);

describe('on a directory of many leaves', () => {
  let summaries;

  function filterByBruteForce(bounds, filters) {
    return summaries.filter((place) => isWithinBounds(place, bounds) && matchesPlaceFilters(place, filters));
  }

  beforeAll(async () => {
    const templates = fc.sample(placeArbitrary, 997);
    const places = fc.sample(coordinatesArbitrary, 30_000).map((coordinates, index) => ({
      ...templates[index % templates.length],
      ...coordinates,
      id: `row-${index}`,
    }));
    await indexPlaces(places);
    summaries = places.map((place) => ({
      ...toPlaceSnapshot(place),
      openState: getOpenState(getOpeningRule(place), backend.clock.now()),
    }));
  });

  test('cluster counts equal a brute-force filter at any zoom', async () => {
    await fc.assert(
      fc.asyncProperty(viewportArbitrary, filtersArbitrary, async ({ bounds, zoom }, filters) => {
        const { placeCount, clusters, pins } = await callQueryMap({ bounds, zoom, filters });
        const expectedCount = filterByBruteForce(bounds, filters).length;
        expect(placeCount).toBe(expectedCount);
        expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(expectedCount);
      }),
    );
  });

  test('every pin is a matching place', async () => {
    await fc.assert(
      fc.asyncProperty(viewportArbitrary, filtersArbitrary, async ({ bounds, zoom }, filters) => {
        const placesById = new Map(filterByBruteForce(bounds, filters).map((place) => [place.id, place]));
        const { pins } = await callQueryMap({ bounds, zoom, filters });
        for (const pin of pins) expect(placesById.get(pin.id)).toMatchObject(pin);
      }),
      { numRuns: 30 },
    );
  });

  test('every response is valid and at most 20 kB', async () => {
    await fc.assert(
      fc.asyncProperty(viewportArbitrary, async (viewport) => {
        const result = queryMapContract.response.parse(await callQueryMap(viewport));
        expect(Buffer.byteLength(JSON.stringify({ result }))).toBeLessThanOrEqual(20_000);
      }),
      { numRuns: 40 },
    );
  });

  test('a list page equals a brute-force sort by distance', async () => {
    const offsetArbitrary = fc.constantFrom(0, 30, 990);
    await fc.assert(
      fc.asyncProperty(
        viewportArbitrary,
        filtersArbitrary,
        coordinatesArbitrary,
        offsetArbitrary,
        async ({ bounds }, filters, origin, offset) => {
          const getDistance = (place) => getDistanceMeters(origin, place);
          const expectedDistances = filterByBruteForce(bounds, filters)
            .map(getDistance)
            .sort((first, second) => first - second);
          const { places } = await callListPlaces({ bounds, filters, origin, offset });
          expect(places.map(getDistance)).toEqual(
            expectedDistances.slice(offset, offset + PLACE_LIST_PAGE_SIZE),
          );
        },
      ),
      { numRuns: 50 },
    );
  });

  test('pages of places at equal distances do not repeat a place', async () => {
    const firstPage = await callListPlaces();
    const secondPage = await callListPlaces({ offset: firstPage.nextOffset });
    const ids = [...firstPage.places, ...secondPage.places].map(({ id }) => id);
    expect(new Set(ids).size).toBe(2 * PLACE_LIST_PAGE_SIZE);
  });
});
