import { toPlaceSnapshot } from '@kinroam/domain/places';
import fc from 'fast-check';
import { placeArbitrary } from '../../../../packages/domain/test/placeArbitraries';
import { createTestPlace } from '../../../../packages/domain/test/placeFixtures';
import { decodeLeaf, encodeLeaf, getLeafByteLength } from './leafCodec';
import { toPlaceRow, toRowSnapshot } from './placeRow';
import { buildLeaves, findCellQuadkey, MAX_LEAF_BYTES, MAX_LEAF_ROW_COUNT } from './quadtree';

function createRows(rowCount, getFields) {
  return Array.from({ length: rowCount }, (_, index) => toPlaceRow(createTestPlace(getFields(index))));
}

test('decoding an encoded leaf gives its rows', () => {
  fc.assert(
    fc.property(fc.array(placeArbitrary), (places) => {
      const rows = places.map(toPlaceRow);
      expect(JSON.stringify(decodeLeaf(encodeLeaf(rows)))).toBe(JSON.stringify(rows));
    }),
  );
});

test("a row holds its place's whole snapshot", () => {
  fc.assert(
    fc.property(placeArbitrary, (place) => {
      expect(toRowSnapshot(toPlaceRow(place))).toEqual(toPlaceSnapshot(place));
    }),
  );
});

test('a leaf splits on bytes before it reaches the row limit', () => {
  const rows = createRows(3_000, (index) => ({ name: '遊'.repeat(120), lng: index / 1_000 }));
  const byteLengths = [...buildLeaves(rows, '')].map(({ document }) => getLeafByteLength(document));
  expect(Math.max(...byteLengths)).toBeLessThanOrEqual(MAX_LEAF_BYTES);
});

test('more rows at one point than a leaf holds are all kept', () => {
  const leaves = [
    ...buildLeaves(
      createRows(MAX_LEAF_ROW_COUNT + 2, () => ({})),
      '',
    ),
  ];
  expect(leaves.map(({ entry }) => entry.rowCount)).toEqual([2_001, 2_001]);
});

test('findCellQuadkey finds the cell that a row was built into', () => {
  const rows = createRows(9_000, (index) => ({ lat: (index % 181) - 90, lng: (index % 361) - 180 }));
  const leaves = [...buildLeaves(rows, '')];
  const entries = leaves.map(({ entry }) => entry);
  for (const { entry, document } of leaves) {
    const quadkeys = new Set(decodeLeaf(document).map((row) => findCellQuadkey(entries, row)));
    expect([...quadkeys]).toEqual([entry.quadkey]);
  }
});
