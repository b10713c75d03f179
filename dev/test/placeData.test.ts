import { CATEGORIES } from '@kinroam/domain/places';
import { readPlaces } from '../../scripts/test/placeFiles';
import { findPlaceDataDirectory } from '../backend/paths';
import { listPlaceFiles, SAMPLE_PLACES_PATH } from '../seed/seedPlaces';

const IMPORT_TIMEOUT_MS = 300_000;

describe('the sample places', () => {
  let result;
  beforeAll(async () => (result = await readPlaces(SAMPLE_PLACES_PATH)));

  test('import without a skipped row', () => {
    expect(result.skipCounts).toEqual({});
  });

  test('cover every category', () => {
    expect(new Set(result.places.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  test('cover more than 60 countries', () => {
    expect(result.countryCodes.size).toBeGreaterThan(60);
  });
});

const placeDataDirectory = findPlaceDataDirectory();
if (placeDataDirectory === null) {
  console.warn('Skipping the tests on real places: PLACE_DATA_DIRECTORY is not set and has no default here.');
}

(placeDataDirectory === null ? describe.skip : describe)('the real places', () => {
  let result;
  beforeAll(
    async () => (result = await readPlaces(...listPlaceFiles(placeDataDirectory))),
    IMPORT_TIMEOUT_MS,
  );

  const listMatchingNames = (pattern) => result.names.filter((name) => pattern.test(name));

  test('number at least 20,000', () => {
    expect(result.places.length).toBeGreaterThanOrEqual(20_000);
  });

  test('cover more than 60 countries', () => {
    expect(result.countryCodes.size).toBeGreaterThan(60);
  });

  test('all have a name and a country code', () => {
    expect(result.places.filter(({ name, countryCode }) => !name || !/^[A-Z]{2}$/.test(countryCode))).toEqual(
      [],
    );
  });

  test("list the node and the outline of Helsinki's Kansalliskirjasto as one place", () => {
    const sourceIds = ['node/369550855', 'way/122595247'];
    expect(
      result.places.filter((place) => place.sourceIds.some((id) => sourceIds.includes(id))),
    ).toMatchObject([{ sourceIds: expect.arrayContaining(sourceIds) }]);
  });

  test('include the art centre Casino Luxembourg once', () => {
    expect(listMatchingNames(/^Casino Luxembourg/)).toHaveLength(1);
  });

  test('exclude adult and distressing places', () => {
    expect(listMatchingNames(/Casino de Monte.Carlo|Auschwitz|\bsex\b|erotic|distillery tour/i)).toEqual([]);
  });
});
