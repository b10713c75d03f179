import { getNearestCity } from '@kinroam/functions/search/getNearestCity';
import { getCityCellCollection, getRegionPrefixCollection } from '@kinroam/functions/search/regionStore';
import { searchPlaces } from '@kinroam/functions/search/searchPlaces';
import { setUpTestBackend } from '../../../functions/test/testBackend';
import { writeRegions } from './writeRegions';

const MINIMUM_POPULATION = 20_000;
const IMPORT_TIMEOUT_MS = 120_000;

const backend = setUpTestBackend();

function importRegions() {
  return writeRegions(backend.firestore, MINIMUM_POPULATION, () => {});
}

async function searchRegions(query, { origin = null, scope = 'regions' } = {}) {
  const { results } = await backend.callOperation(null, searchPlaces, { query, origin, scope });
  return results.map(({ region }) => region);
}

beforeAll(importRegions, IMPORT_TIMEOUT_MS);

test.each(['munchen', 'München', 'Munich', 'MUENCHEN', 'Мюнхен', 'ミュンヘン'])(
  '"%s" finds Munich',
  async (query) => {
    const [region] = await searchRegions(query);
    expect(region).toMatchObject({
      id: '2867714',
      name: 'Munich',
      divisionName: 'Bavaria',
      countryName: 'Germany',
    });
  },
);

test.each([
  ['paris', { name: 'Paris', countryCode: 'FR' }],
  ['paris texas', { name: 'Paris', divisionName: 'Texas' }],
  ['san francisco, ca', { name: 'San Francisco', divisionName: 'California' }],
  ['london uk', { name: 'London', countryCode: 'GB' }],
  ['vancouver bc', { name: 'Vancouver', countryCode: 'CA' }],
  ['new york', { name: 'New York City', kind: 'city' }],
  ['saint louis', { name: 'St. Louis' }],
  ['lo', { name: 'London' }],
  ['東京', { name: 'Tokyo' }],
  ['tuscany', { kind: 'division', countryName: 'Italy' }],
  ['cornwall', { kind: 'division', countryCode: 'GB' }],
  ['deutschland', { kind: 'country', name: 'Germany' }],
])('"%s" finds %j first', async (query, expectedRegion) => {
  expect((await searchRegions(query))[0]).toMatchObject(expectedRegion);
});

test('a smaller city near the origin outranks a larger one of the same name', async () => {
  const [region] = await searchRegions('london', { origin: { lat: 43, lng: -81.2 } });
  expect(region).toMatchObject({ name: 'London', countryCode: 'CA' });
});

test('the cities scope lists no division or country', async () => {
  const regions = await searchRegions('mexico', { scope: 'cities' });
  expect(new Set(regions.map(({ kind }) => kind))).toEqual(new Set(['city']));
});

test.each([
  ['San Francisco', { lat: 37.76, lng: -122.43 }],
  ['Labasa', { lat: -16.5, lng: -179.9 }],
])('getNearestCity finds %s', async (expectedName, coordinates) => {
  const { city } = await backend.callOperation(null, getNearestCity, coordinates);
  expect(city.name).toBe(expectedName);
});

test('getNearestCity finds no city in the open ocean', async () => {
  expect(await backend.callOperation(null, getNearestCity, { lat: -45, lng: -130 })).toEqual({ city: null });
});

test(
  'a repeated import restores the same documents and deletes stale ones',
  async () => {
    const collections = [
      getRegionPrefixCollection(backend.firestore),
      getCityCellCollection(backend.firestore),
    ];
    const readDocuments = async () =>
      (await Promise.all(collections.map((collection) => collection.get())))
        .flatMap(({ docs }) => docs)
        .map((snapshot) => `${snapshot.ref.path} ${snapshot.data().gzippedRows.toString('base64')}`);
    const expectedDocuments = await readDocuments();
    await collections[0].doc('stale').set({ gzippedRows: Buffer.alloc(0) });
    await importRegions();
    expect(await readDocuments()).toEqual(expectedDocuments);
  },
  IMPORT_TIMEOUT_MS,
);
