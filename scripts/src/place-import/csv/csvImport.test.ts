import fc from 'fast-check';
import { CSV_HEADER, readPlaces, writeCsvFile, writeSourceFile } from '../../../test/placeFiles';
import { createImportContext } from '../importContext';
import { parseCsvRow } from './csvRow';
import { readCsvFile } from './readCsvFile';

const CAFE_ROW = 'a,Café Zoë,restaurant,48.5,-2.25';

async function readRows(filePath, encoding = 'utf-8') {
  const messages = [];
  const { candidates } = await readCsvFile(
    filePath,
    createImportContext((line) => messages.push(line), encoding),
  );
  return { candidates, messages };
}

test.each([
  ['a BOM and CRLF', `\ufeff${CSV_HEADER}\r\n${CAFE_ROW}\r\n`],
  ['semicolons and decimal commas', 'id;name;category;latitude;longitude\na;Café Zoë;restaurant;48,5;-2,25'],
  [
    'tabs and another header case',
    'ID\tName\tCategory\tLatitude\tLongitude\na\tCafé Zoë\tRestaurant\t48.5\t-2.25',
  ],
  ['a title and blank rows', `Places,,,,\n\n${CSV_HEADER}\n,,,,\n${CAFE_ROW}\n\n`],
  ['reordered and unknown columns', 'notes,lng,lat,category,name,id\nx,-2.25,48.5,restaurant,Café Zoë,a'],
])('a CSV with %s gives the same place', async (_variant, content) => {
  const expected = await readRows(writeCsvFile(CSV_HEADER, CAFE_ROW));
  expect(await readRows(writeCsvFile(content))).toEqual(expected);
});

test('a legacy encoding is read when it is named', async () => {
  const filePath = writeSourceFile('csv', Buffer.from(`${CSV_HEADER}\na,Zoë\x92s,zoo,1,2`, 'latin1'));
  expect((await readRows(filePath, 'windows-1252')).candidates[0].name).toBe('Zoë’s');
});

test('amenities and photo URLs are read from their lists', async () => {
  const { candidates } = await readRows(
    writeCsvFile(
      `${CSV_HEADER},amenities,photo_urls`,
      `${CAFE_ROW},"Step free, toilets=no","https://a.test/1,2.jpg; https://a.test/3.jpg"`,
    ),
  );
  expect(candidates[0]).toMatchObject({
    sourceAmenities: { step_free: true, toilets: false },
    photoUrls: ['https://a.test/1,2.jpg', 'https://a.test/3.jpg'],
  });
});

test.each([
  ['b,Zoo,zoo,91,2', 'latitude "91" must be between -90 and 90'],
  ['b,Zoo,zoo,1,', 'longitude "" must be a number'],
  ['b,Zoo,pub,1,2', 'category "pub" must be one of'],
  ['b,,zoo,1,2', 'name "" must not be empty'],
  ['b,Zoo,zoo,0,0', 'latitude and longitude are both 0'],
  ['b,Zoo,zoo,1,5,2,5', 'the row has 7 cells and the header 5'],
])('the row %s is reported with its line and cause', async (row, expectedCause) => {
  const { messages } = await readRows(writeCsvFile(CSV_HEADER, 'a,"Two\r\nlines",park,1,2', '', row));
  expect(messages).toEqual([expect.stringContaining(`line 5: ${expectedCause}`)]);
});

test.each([
  ['a missing column', 'id,name,category\na,Zoo,zoo', 'required columns: latitude, longitude'],
  ['an unclosed quote', `${CSV_HEADER}\n${CAFE_ROW}\nb,"Zoo,zoo,1,2`, 'Quote Not Closed'],
  ['no rows', CSV_HEADER, 'no valid row'],
  ['bytes that are not UTF-8', Buffer.from(`${CSV_HEADER}\n${CAFE_ROW}`, 'latin1'), 'not utf-8 text'],
  ['UTF-16, as Excel saves it', Buffer.from(`\ufeff${CSV_HEADER}\n${CAFE_ROW}`, 'utf16le'), '--encoding'],
])('a file with %s fails the import', async (_fault, content, expectedMessage) => {
  await expect(readPlaces(writeSourceFile('csv', content))).rejects.toThrow(expectedMessage);
});

test('coordinates with a decimal comma keep their value', () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (latitude) => {
      const cells = ['a', 'Zoo', 'zoo', String(latitude).replace('.', ','), '2'];
      expect(parseCsvRow(CSV_HEADER.split(','), cells).candidate.lat).toBeCloseTo(latitude, 10);
    }),
  );
});

test('a point just offshore takes the country of the nearest city', async () => {
  const { places } = await readPlaces(writeCsvFile(CSV_HEADER, 'a,Sandbank,beach,37.6,-123.9'));
  expect(places[0].countryCode).toBe('US');
});

test('a second place with a used id is reported, not merged', async () => {
  const { names, skipCounts } = await readPlaces(writeCsvFile(CSV_HEADER, CAFE_ROW, 'a,Zoo,zoo,1,2'));
  expect([names, skipCounts]).toEqual([['Café Zoë'], { id_conflict: 1 }]);
});

test('a national park is not assumed to be free', async () => {
  const { places } = await readPlaces(writeCsvFile(CSV_HEADER, 'a,Zion National Park,park,37.3,-113'));
  expect(places[0].sourceAmenities).toEqual({ indoor: false });
});
