import fc from 'fast-check';
import { estimateTravelMinutes, getDistanceMeters, isWithinBounds } from '.';

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('London to Paris is 344 km', () => {
  const meters = getDistanceMeters({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });
  expect(Math.round(meters / 1000)).toBe(344);
});

test('distance is symmetric', () => {
  fc.assert(
    fc.property(coordinates, coordinates, (from, to) => {
      expect(getDistanceMeters(from, to)).toBeCloseTo(getDistanceMeters(to, from), 3);
    }),
  );
});

test.each([
  [178, true],
  [-179, true],
  [0, false],
])('bounds across the antimeridian contain longitude %d: %s', (lng, expected) => {
  expect(isWithinBounds({ lat: -17, lng }, { west: 177, south: -19, east: -178, north: -16 })).toBe(expected);
});

test.each([
  [0, 'walking', 1],
  [500, 'walking', 10],
  [5_000, 'driving', 20],
  [50_000, 'driving', 81],
])('%d m by %s is estimated at %d minutes', (meters, mode, expected) => {
  expect(estimateTravelMinutes(meters, mode)).toBe(expected);
});
