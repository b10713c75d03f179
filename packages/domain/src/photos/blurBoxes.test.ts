import fc from 'fast-check';
import {
  blurBoxSchema,
  createBlurBox,
  listBlurBoxCorners,
  MIN_BLUR_BOX_SIZE,
  moveBlurBox,
  scaleBlurBox,
} from './blurBoxes';

const coordinate = fc.double({ min: -2, max: 3, noNaN: true });
const point = fc.record({ x: coordinate, y: coordinate });
const box = fc.tuple(point, point).map(([first, second]) => createBlurBox(first, second));

function expectValidBox(actual) {
  expect(blurBoxSchema.safeParse(actual).success).toBe(true);
  expect(Math.min(actual.w, actual.h)).toBeGreaterThanOrEqual(MIN_BLUR_BOX_SIZE);
  expect(Math.max(actual.x + actual.w, actual.y + actual.h)).toBeLessThanOrEqual(1 + Number.EPSILON);
}

test('a box drawn between any two points lies inside the image', () => {
  fc.assert(fc.property(box, expectValidBox));
});

test('a moved box keeps its size and stays inside the image', () => {
  fc.assert(
    fc.property(box, point, (original, offset) => {
      const moved = moveBlurBox(original, offset);
      expectValidBox(moved);
      expect([moved.w, moved.h]).toEqual([original.w, original.h]);
    }),
  );
});

test('a scaled box stays inside the image', () => {
  const factor = fc.double({ min: 0.1, max: 10, noNaN: true });
  fc.assert(fc.property(box, factor, (original, value) => expectValidBox(scaleBlurBox(original, value))));
});

test('each corner and its anchor span the box', () => {
  const original = { x: 0.25, y: 0.5, w: 0.5, h: 0.25 };

  const boxes = listBlurBoxCorners(original).map(({ corner, anchor }) => createBlurBox(corner, anchor));

  expect(boxes).toEqual([original, original, original, original]);
});
