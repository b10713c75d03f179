import fc from 'fast-check';
import { applySavedPlaceEdits, enqueueSavedPlaceEdit } from '.';

function createSave(placeId, savedAt) {
  return { placeId, savedPlace: { place: { id: placeId }, savedAt } };
}

const editsArbitrary = fc
  .array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.boolean()))
  .map((edits) =>
    edits.map(([placeId, isSave], index) =>
      isSave ? createSave(placeId, index) : { placeId, savedPlace: null },
    ),
  );

test('the most recently saved place comes first', () => {
  const savedPlaces = applySavedPlaceEdits([createSave('a', 1).savedPlace], [createSave('b', 2)]);
  expect(savedPlaces.map(({ place }) => place.id)).toEqual(['b', 'a']);
});

test('a removal hides a place that the server still has', () => {
  expect(applySavedPlaceEdits([createSave('a', 1).savedPlace], [{ placeId: 'a', savedPlace: null }])).toEqual(
    [],
  );
});

test('the compacted queue has the same effect as every edit in order', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const queue = edits.reduce(enqueueSavedPlaceEdit, []);
      expect(applySavedPlaceEdits([], queue)).toEqual(applySavedPlaceEdits([], edits));
    }),
  );
});
