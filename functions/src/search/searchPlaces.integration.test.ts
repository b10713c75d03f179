import { getPlaceSearchFields } from '@kinroam/domain/search';
import { createTestPlace } from '../../../packages/domain/test/placeFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { getPlaceReference } from '../places/placeDocuments';
import { rebuildPlaceIndex } from '../places/placeIndex/rebuildPlaceIndex';
import { searchPlaces } from './searchPlaces';

const backend = setUpTestBackend();

const SAN_FRANCISCO = { lat: 37.77, lng: -122.43, locality: 'San Francisco', countryCode: 'US' };
const NEW_YORK = { lat: 40.78, lng: -73.97, locality: 'New York City', countryCode: 'US' };
const LONDON = { lat: 51.5, lng: -0.18, locality: 'London', countryCode: 'GB' };
const TOKYO = { lat: 35.72, lng: 139.77, locality: 'Tokyo', countryCode: 'JP' };
const MADRID = { lat: 40.41, lng: -3.69, locality: 'Madrid', countryCode: 'ES' };
const NOTABLE = { sourceId: 'Q9000000', description: 'A well-known place' };

function createSameNamePlaces(getFields) {
  return Array.from({ length: 40 }, (_, index) => ({ lat: -30 + index, lng: 20, ...getFields(index) }));
}

const PLACES = {
  'central-park': {
    ...NEW_YORK,
    ...NOTABLE,
    sourceId: 'way/1',
    wikidataId: 'Q160409',
    name: 'Central Park',
    category: 'park',
  },
  'central-park-zoo': {
    ...NEW_YORK,
    ...NOTABLE,
    sourceId: 'Q954207',
    name: 'Central Park Zoo',
    category: 'zoo',
  },
  'magic-kingdom': {
    ...NEW_YORK,
    name: 'Magic Kingdom',
    category: 'theme_park',
    description: 'Theme park at Walt Disney World Resort',
  },
  'london-museum': { ...LONDON, name: 'Natural History Museum', category: 'museum' },
  prado: { ...MADRID, name: 'Museo del Prado', category: 'museum', alternateNames: ['Прадо'] },
  ueno: { ...TOKYO, name: '恩賜上野動物園', category: 'zoo' },
  koret: { ...SAN_FRANCISCO, name: 'Koret Children’s Quarter', category: 'playground' },
  generated: {
    ...SAN_FRANCISCO,
    name: 'Playground in Dolores Park',
    isNameGenerated: true,
    category: 'playground',
  },
  toilets: { ...SAN_FRANCISCO, name: 'Toilets in Dolores Park', isNameGenerated: true, category: 'toilets' },
  hidden: { ...SAN_FRANCISCO, name: 'Secret Garden', status: 'hidden' },
  pending: { ...SAN_FRANCISCO, name: 'Secret Slide', status: 'pending_review' },
  'near-lakeside': { ...SAN_FRANCISCO, name: 'Lakeside Park', category: 'park' },
  'far-lakeside': { ...LONDON, ...NOTABLE, name: 'Lakeside Park', category: 'park' },
};

beforeAll(async () => {
  const overrides = [
    ...Object.entries(PLACES).map(([id, fields]) => ({ ...fields, id })),
    ...createSameNamePlaces((index) => ({ id: `park-${index}`, name: 'Central Park', category: 'park' })),
    ...createSameNamePlaces((index) => ({
      ...NOTABLE,
      id: `museum-${index}`,
      name: 'Natural History Museum',
      category: 'museum',
      locality: `Town ${index}`,
    })),
  ];
  const batch = backend.firestore.batch();
  for (const place of overrides.map((fields) => createTestPlace(fields))) {
    batch.set(getPlaceReference(backend.firestore, place.id), { ...place, ...getPlaceSearchFields(place) });
  }
  await batch.commit();
  await rebuildPlaceIndex(backend.firestore);
});

function callSearch(query, origin = null, scope = 'all') {
  return backend.callOperation(null, searchPlaces, { query, origin, scope });
}

async function searchPlaceIds(query, origin, scope) {
  const { results } = await callSearch(query, origin, scope);
  return results.map(({ place }) => place.id);
}

test('a distant place carries its locality and country', async () => {
  const { results } = await callSearch('prado');
  expect(results).toMatchObject([{ place: { id: 'prado', locality: 'Madrid' }, countryName: 'Spain' }]);
});

test('the best-known place is first among more places of its name than one query reads', async () => {
  expect((await searchPlaceIds('central park'))[0]).toBe('central-park');
});

test('a city in the query selects one of many places with one name', async () => {
  expect(await searchPlaceIds('natural history museum london')).toEqual(['london-museum']);
});

test('a place of that name near the origin is first, although the limited query omits it', async () => {
  expect((await searchPlaceIds('natural history museum', LONDON))[0]).toBe('london-museum');
});

test('a place that both lookups find is listed once, before a distant one', async () => {
  expect(await searchPlaceIds('lakeside', SAN_FRANCISCO)).toEqual(['near-lakeside', 'far-lakeside']);
});

test.each(['prado museum', 'PRADO, Spain', 'museo pr', 'prado m', 'прадо'])(
  '"%s" finds the Prado',
  async (query) => {
    expect(await searchPlaceIds(query)).toEqual(['prado']);
  },
);

test('a word in the middle of a nearby name matches', async () => {
  expect(await searchPlaceIds('childrens qu', SAN_FRANCISCO)).toEqual(['koret']);
});

test('a nearby name without spaces matches from its middle', async () => {
  expect(await searchPlaceIds('上野動物園', TOKYO)).toEqual(['ueno']);
});

test('a category finds nearby places that do not have it in their name', async () => {
  expect(await searchPlaceIds('playgrounds', SAN_FRANCISCO)).toContain('koret');
});

test('a category word lists the nearest place first, at any distance', async () => {
  expect(await searchPlaceIds('Zoos', MADRID)).toEqual(['central-park-zoo', 'ueno']);
});

test('the name of a resort finds its theme parks', async () => {
  expect(await searchPlaceIds('disney world')).toEqual(['magic-kingdom']);
});

test('toilets are omitted from a search for the park around them', async () => {
  expect(await searchPlaceIds('dolores park', SAN_FRANCISCO)).toEqual(['generated']);
});

test('toilets are listed when the query asks for them', async () => {
  expect(await searchPlaceIds('toilet', SAN_FRANCISCO)).toEqual(['toilets']);
});

test('hidden and pending places are never listed', async () => {
  expect(await searchPlaceIds('secret', SAN_FRANCISCO)).toEqual([]);
});

test('the regions scope lists no places', async () => {
  expect(await searchPlaceIds('central park', NEW_YORK, 'regions')).toEqual([]);
});

test('a query without letters or digits has no results', async () => {
  expect(await searchPlaceIds('/?! 🎠', SAN_FRANCISCO)).toEqual([]);
});

test.each([' a ', 'a'.repeat(121)])('a query outside the length limits is refused', async (query) => {
  await expect(callSearch(query)).rejects.toMatchObject({ reason: 'invalid_request' });
});
