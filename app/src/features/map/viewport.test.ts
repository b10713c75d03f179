import { boundsSchema, isWithinBounds } from '@kinroam/domain/geo';
import fc from 'fast-check';
import { fitCamera, getClusterCamera, getVisibleBounds } from './viewport';

const SIZE = { width: 390, height: 780 };
const PADDING = { top: 100, bottom: 40, horizontal: 20 };

const createCoordinatesArbitrary = (maxLatitude) =>
  fc.record({
    lat: fc.double({ min: -maxLatitude, max: maxLatitude, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

test('the visible bounds of any camera are valid and contain its centre', () => {
  const zoomArbitrary = fc.double({ min: 0, max: 20, noNaN: true });
  fc.assert(
    fc.property(createCoordinatesArbitrary(85), zoomArbitrary, (center, zoom) => {
      expect(isWithinBounds(center, boundsSchema.parse(getVisibleBounds({ center, zoom }, SIZE)))).toBe(true);
    }),
  );
});

test('a viewport across the antimeridian has a west greater than its east', () => {
  const { west, east } = getVisibleBounds({ center: { lat: -17, lng: 179.9 }, zoom: 8 }, SIZE);
  expect([west, east]).toEqual([expect.closeTo(179.364, 3), expect.closeTo(-179.564, 3)]);
});

test('a viewport wider than the world covers every longitude', () => {
  const bounds = getVisibleBounds({ center: { lat: 0, lng: 40 }, zoom: 0 }, { width: 800, height: 1200 });
  expect(bounds).toMatchObject({ west: -180, east: 180 });
});

test('a fitted camera shows both of any two points', () => {
  const pointArbitrary = createCoordinatesArbitrary(80);
  fc.assert(
    fc.property(fc.tuple(pointArbitrary, pointArbitrary), (points) => {
      const bounds = getVisibleBounds(fitCamera(points, SIZE, PADDING, 15), SIZE);
      expect(points.filter((point) => !isWithinBounds(point, bounds))).toEqual([]);
    }),
  );
});

test('points on both sides of the antimeridian are fitted the short way round', () => {
  const points = [
    { lat: -17, lng: 179.9 },
    { lat: -17, lng: -179.7 },
  ];
  expect(fitCamera(points, SIZE, PADDING, 15).center.lng).toBeCloseTo(-179.9);
});

test('opening a cluster zooms in by at least one whole level', () => {
  const cluster = { bounds: { west: 0, south: 0, east: 1, north: 1 } };
  expect(getClusterCamera(cluster, 9.5, SIZE, PADDING).zoom).toBe(10);
});

test('no camera splits a cluster of places that are a few metres apart', () => {
  const cluster = { bounds: { west: 0, south: 0, east: 0.00003, north: 0.00003 } };
  expect(getClusterCamera(cluster, 12, SIZE, PADDING)).toBeNull();
});
