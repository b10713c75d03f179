import { getPlaceReference, getPlacesCollection } from '@kinroam/functions/places/placeDocuments';
import { setUpTestBackend } from '../../../functions/test/testBackend';
import { createNode, CSV_HEADER, readPlaces, writeCsvFile, writeOsmFile } from '../../test/placeFiles';
import { getPlaceId } from './readListings';
import { writeListings } from './writeListings';

const backend = setUpTestBackend();
const NO_WRITES = { createdCount: 0, updatedCount: 0, withdrawnCount: 0 };
const MUSEUM_ROW = 'Q7,Mill Museum,museum,37.75,-122.43';
const museumReference = getPlaceReference(backend.firestore, getPlaceId('Q7'));

function writeMuseumExtract(tags = {}) {
  return writeOsmFile(createNode(1, [20, 0], { tourism: 'museum', name: 'Mill Museum', ...tags }));
}

async function importFiles(...filePaths) {
  const { places, context } = await readPlaces(...filePaths);
  return writeListings(backend.dependencies, places, context);
}

function importRows(...rows) {
  return importFiles(writeCsvFile(CSV_HEADER, ...rows));
}

async function listStoredPlaces() {
  return (await getPlacesCollection(backend.firestore).get()).docs.map((snapshot) => snapshot.data());
}

beforeEach(() => backend.clearFirestore());

test('a repeated import writes no place', async () => {
  await importRows(MUSEUM_ROW);
  expect(await importRows(MUSEUM_ROW)).toEqual(NO_WRITES);
});

test('an import adds to the stored places', async () => {
  await importRows(MUSEUM_ROW);
  await importRows('b,City Zoo,zoo,37.7,-122.5');
  expect(await listStoredPlaces()).toHaveLength(2);
});

test('a changed listing keeps reviews, votes and moderator decisions', async () => {
  const contributions = {
    status: 'hidden',
    reviewTotals: { reviewCount: 1, scoreSum: 5, safetySum: 5, cleanlinessSum: 5, kidFunSum: 5 },
    amenityVotes: { cafe: { yesCount: 2, noCount: 0, lastVotedAt: 1 } },
    corrections: { address: '1 Mill Lane' },
  };
  await importRows(MUSEUM_ROW);
  await museumReference.update(contributions);
  await importRows(MUSEUM_ROW.replace('Mill', 'Windmill'));
  expect(await listStoredPlaces()).toMatchObject([{ ...contributions, name: 'Windmill Museum' }]);
});

test('a record from another source completes the stored place under its id', async () => {
  await importRows(MUSEUM_ROW);
  await importFiles(writeMuseumExtract({ opening_hours: '24/7' }));
  expect(await listStoredPlaces()).toMatchObject([{ id: museumReference.id, openingHours: '24/7' }]);
});

test('importing either source of a merged place again changes nothing', async () => {
  const extractPath = writeMuseumExtract({ opening_hours: '24/7', wheelchair: 'yes' });
  await importRows(MUSEUM_ROW);
  await importFiles(extractPath);
  expect([await importRows(MUSEUM_ROW), await importFiles(extractPath)]).toEqual([NO_WRITES, NO_WRITES]);
});

test('an id that an earlier file used for another place overwrites nothing', async () => {
  await importRows('1,City Zoo,zoo,37.7,-122.5');
  expect(await importRows('1,Hyde Park,park,51.5,-0.16')).toEqual(NO_WRITES);
});

test('a stored place that has closed is hidden', async () => {
  await importFiles(writeMuseumExtract());
  await importFiles(writeMuseumExtract({ disused: 'yes' }));
  expect(await listStoredPlaces()).toMatchObject([{ status: 'hidden' }]);
});

test('a place that reopens is visible again', async () => {
  for (const tags of [{}, { disused: 'yes' }, {}]) await importFiles(writeMuseumExtract(tags));
  expect(await listStoredPlaces()).toMatchObject([{ status: 'visible' }]);
});
