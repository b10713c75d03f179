import { getDistanceMeters } from '@kinroam/domain/geo';
import { readFileSync } from 'node:fs';
import {
  createNode,
  createSquare,
  CSV_HEADER,
  readPlaces,
  toCoordinates,
  writeCsvFile,
  writeOsmFile,
  writeSourceFile,
} from '../../test/placeFiles';

const PLAYGROUND = { leisure: 'playground' };
const PARK = { leisure: 'park', name: 'Dolores Park' };
const MUSEUM = { tourism: 'museum', name: 'Mill Museum' };

function readOsmPlaces(...elements) {
  return readPlaces(writeOsmFile(...elements));
}

function createCsvRow(id, name, category, position) {
  const { lat, lng } = toCoordinates(position);
  return [id, name, category, lat, lng].join(',');
}

describe('geometry', () => {
  test('a way is placed at the centre of its outline', async () => {
    const { places } = await readOsmPlaces(createSquare(1, [500, 500], 100, PARK));
    expect(getDistanceMeters(places[0], toCoordinates([500, 500]))).toBeLessThan(1);
  });

  test('a multipolygon is placed outside its hole', async () => {
    const relation = { type: 'relation', id: 3, wayIds: [1, 2], tags: { ...PARK, type: 'multipolygon' } };
    const { places } = await readOsmPlaces(
      createSquare(1, [0, 0], 300),
      createSquare(2, [0, 0], 100),
      relation,
    );
    expect(getDistanceMeters(places[0], toCoordinates([0, 0]))).toBeCloseTo(200, -1);
  });

  test('a way that the extract cut is placed on its remaining nodes', async () => {
    const { places } = await readOsmPlaces(createSquare(1, [0, 0], 100, PARK).slice(2));
    expect(getDistanceMeters(places[0], toCoordinates([0, 0]))).toBeLessThan(150);
  });

  test('a truncated file fails the import', async () => {
    const bytes = readFileSync(writeOsmFile(createNode(1, [0, 0], PARK)));
    await expect(readPlaces(writeSourceFile('osm.pbf', bytes.subarray(0, -5)))).rejects.toThrow('truncated');
  });
});

describe('surroundings', () => {
  test('of a private playground at 50 m and a public one at 400 m, only the public one is kept', async () => {
    const { places } = await readOsmPlaces(
      createNode(1, [50, 0], { ...PLAYGROUND, access: 'private' }),
      createNode(2, [400, 0], PLAYGROUND),
    );
    expect(places.map(({ sourceId }) => sourceId)).toEqual(['node/2']);
  });

  test('an unnamed playground in school grounds is private', async () => {
    const { skipCounts } = await readOsmPlaces(
      createSquare(1, [0, 0], 100, { amenity: 'school' }),
      createNode(2, [0, 0], PLAYGROUND),
    );
    expect(skipCounts).toEqual({ private: 1 });
  });

  test('a CSV row is skipped when the map knows that the place is private', async () => {
    const { names } = await readPlaces(
      writeOsmFile(createSquare(1, [0, 0], 100, { ...PARK, access: 'private' })),
      writeCsvFile(CSV_HEADER, createCsvRow('a', PARK.name, 'park', [20, 0])),
    );
    expect(names).toEqual([]);
  });

  test('a restaurant needs a family signal or a playground within 150 m', async () => {
    const { names } = await readOsmPlaces(
      createNode(1, [0, 0], { ...PLAYGROUND, name: 'Swings' }),
      createNode(2, [140, 0], { amenity: 'cafe', name: 'Near' }),
      createNode(3, [160, 0], { amenity: 'cafe', name: 'Far' }),
      createNode(4, [900, 0], { amenity: 'cafe', name: 'High chair', highchair: 'yes' }),
    );
    expect(names).toEqual(['Swings', 'Near', 'High chair']);
  });

  test('a wine bar needs a family signal of its own', async () => {
    const { names } = await readOsmPlaces(
      createNode(1, [0, 0], { ...PLAYGROUND, name: 'Swings' }),
      createNode(2, [50, 0], { amenity: 'restaurant', name: 'Museo del Vino' }),
      createNode(3, [0, 90], { amenity: 'restaurant', name: 'La Taberna', highchair: 'yes' }),
    );
    expect(names).toEqual(['Swings', 'La Taberna']);
  });

  test('an exhibit inside a zoo is not a place', async () => {
    const { names } = await readOsmPlaces(
      createSquare(1, [0, 0], 200, { tourism: 'zoo', name: 'City Zoo' }),
      createNode(2, [0, 50], { tourism: 'zoo', name: 'Ape House' }),
    );
    expect(names).toEqual(['City Zoo']);
  });

  test.each([
    [[50, 0], 'Playground in Dolores Park'],
    [[1_000, 0], 'Playground near Noe Valley'],
    [[0, 3_000], 'Playground near San Francisco'],
  ])('an unnamed playground at %j is named "%s"', async (position, expectedName) => {
    const { places } = await readOsmPlaces(
      createNode(1, position, PLAYGROUND),
      createNode(2, [900, 0], { place: 'neighbourhood', name: 'Noe Valley' }),
      createSquare(3, [0, 0], 100, PARK),
    );
    expect(places[0]).toMatchObject({ name: expectedName, isNameGenerated: true });
  });

  test('unnamed toilets in one park are told apart by direction, and then by number', async () => {
    const positions = [
      [0, 400],
      [-20, -200],
      [20, -300],
    ];
    const { names } = await readOsmPlaces(
      ...positions.map((position, index) => createNode(index + 1, position, { amenity: 'toilets' })),
      createSquare(4, [0, 0], 500, PARK),
    );
    expect(names.slice(0, 3)).toEqual([
      'Toilets in Dolores Park (north)',
      'Toilets in Dolores Park (south 1)',
      'Toilets in Dolores Park (south 2)',
    ]);
  });

  test('an unnamed playground with an address is named after its street', async () => {
    const tags = { ...PLAYGROUND, 'addr:street': 'Noe Street', 'addr:city': 'San Francisco' };
    expect((await readOsmPlaces(createNode(1, [0, 0], tags))).names).toEqual(['Playground at Noe Street']);
  });
});

describe('duplicates', () => {
  test('a node and an outline of one place merge their tags', async () => {
    const { places } = await readOsmPlaces(
      createNode(1, [10, 0], { ...MUSEUM, opening_hours: '24/7' }),
      createSquare(2, [0, 0], 30, MUSEUM),
    );
    expect(places).toMatchObject([{ sourceId: 'way/2', openingHours: '24/7' }]);
  });

  test('one Wikidata id in two files is one place, in either order', async () => {
    const osmPath = writeOsmFile(createNode(1, [0, 0], { ...MUSEUM, wikidata: 'Q7' }));
    const csvPath = writeCsvFile(CSV_HEADER, createCsvRow('Q7', 'Old Mill', 'museum', [900, 0]));
    const { places } = await readPlaces(csvPath, osmPath);
    expect(places).toMatchObject([{ sourceIds: ['node/1', 'Q7'] }]);
    expect((await readPlaces(osmPath, csvPath)).places).toEqual(places);
  });

  test('a zoo in a CSV is the mapped zoo that encloses it', async () => {
    const osmPath = writeOsmFile(createSquare(1, [0, 0], 300, { tourism: 'zoo', name: 'Parque Zoológico' }));
    const csvPath = writeCsvFile(CSV_HEADER, createCsvRow('Q7', 'Zoo Aquarium', 'aquarium', [200, 0]));
    const { places } = await readPlaces(csvPath, osmPath);
    expect(places).toMatchObject([{ category: 'zoo', sourceIds: ['way/1', 'Q7'] }]);
  });

  test('the long name of a museum in a CSV matches its short name on the map', async () => {
    const { names } = await readPlaces(
      writeOsmFile(createNode(1, [0, 0], MUSEUM)),
      writeCsvFile(CSV_HEADER, createCsvRow('a', 'National Mill Museum', 'museum', [40, 0])),
    );
    expect(names).toEqual([MUSEUM.name]);
  });

  test('a park and a playground of the same name stay separate', async () => {
    const { places } = await readOsmPlaces(
      createSquare(1, [0, 0], 100, PARK),
      createNode(2, [0, 0], { ...PARK, ...PLAYGROUND }),
    );
    expect(places).toHaveLength(2);
  });
});
