import fc from 'fast-check';
import { CATEGORIES } from '../places';
import { isDuplicatePlace, isSimilarPlace } from './placeProposals';
import { reviewContentSchema } from './review';

const content = { score: 5, safety: 4, cleanliness: 3, kidFun: 5, text: 'x'.repeat(20), childAgeBands: [] };
const playground = { name: 'Blue Boat Playground', category: 'playground', lat: 37.77, lng: -122.48 };

function moveNorth(place, meters) {
  return { ...place, lat: place.lat + meters / 111_195 };
}

test.each([
  [19, false],
  [20, true],
  [2_000, true],
  [2_001, false],
])('a text of %i characters, ignoring outer spaces, is valid: %s', (length, expected) => {
  expect(reviewContentSchema.safeParse({ ...content, text: `  ${'x'.repeat(length)} ` }).success).toBe(
    expected,
  );
});

test.each([0, 6, 4.5])('a score of %d is refused', (score) => {
  expect(reviewContentSchema.safeParse({ ...content, score }).success).toBe(false);
});

test('age bands are stored once each and in order', () => {
  const { childAgeBands } = reviewContentSchema.parse({ ...content, childAgeBands: ['6-9', '0-2', '6-9'] });
  expect(childAgeBands).toEqual(['0-2', '6-9']);
});

test('a nearby place whose name differs only in case and accents is a duplicate', () => {
  expect(isDuplicatePlace({ ...playground, name: 'blue bóat playground' }, moveNorth(playground, 200))).toBe(
    true,
  );
});

test('a distant place of the same name is not similar', () => {
  expect(isSimilarPlace(playground, moveNorth(playground, 400))).toBe(false);
});

test('an adjacent place of the same category is similar under any name', () => {
  expect(isSimilarPlace({ ...playground, name: 'The swings' }, moveNorth(playground, 50))).toBe(true);
});

test('one shared word of several does not make a place similar', () => {
  expect(isSimilarPlace({ ...playground, name: 'Rossi Playground' }, moveNorth(playground, 200))).toBe(false);
});

test('similarity is symmetric', () => {
  const place = fc.record({
    name: fc
      .array(fc.constantFrom('Blue', 'Boat', 'Park', 'the'), { minLength: 1 })
      .map((words) => words.join(' ')),
    category: fc.constantFrom(...CATEGORIES.slice(0, 2)),
    lat: fc.double({ min: 0, max: 0.004, noNaN: true }),
    lng: fc.constant(0),
  });
  fc.assert(
    fc.property(place, place, (first, second) => {
      expect(isSimilarPlace(first, second)).toBe(isSimilarPlace(second, first));
    }),
  );
});
