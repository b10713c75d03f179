import fc from 'fast-check';
import { coordinatesArbitrary, phoneViewportArbitrary, viewportArbitrary } from '../../test/placeArbitraries';
import { getPhoneViewport } from '../../test/viewport';
import { getDistanceMeters, isWithinBounds } from '../geo';
import {
  clusterPlaces,
  createEmptyExtent,
  getDistanceToExtent,
  getWorldSize,
  growExtent,
  MIN_MARKER_SPACING,
  toMercatorX,
  toMercatorY,
} from '.';

const points = fc.sample(coordinatesArbitrary, 3_000).map((point) => ({ ...point, category: 'park' }));

function clusterViewport({ bounds, zoom }) {
  const visiblePoints = points.filter((point) => isWithinBounds(point, bounds));
  return { visiblePoints, ...clusterPlaces(visiblePoints, bounds, zoom) };
}

function getScreenDistance(first, second, zoom) {
  const xDifference = Math.abs(toMercatorX(first.lng) - toMercatorX(second.lng));
  const yDifference = toMercatorY(first.lat) - toMercatorY(second.lat);
  return Math.hypot(Math.min(xDifference, 1 - xDifference), yDifference) * getWorldSize(zoom);
}

test('markers never overlap on a phone', () => {
  fc.assert(
    fc.property(phoneViewportArbitrary, (viewport) => {
      const { clusters, pins } = clusterViewport(viewport);
      const markers = [...clusters, ...pins];
      const distances = markers.flatMap((marker, index) =>
        markers.slice(index + 1).map((other) => getScreenDistance(marker, other, viewport.zoom)),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_MARKER_SPACING);
    }),
  );
});

test("a cluster's bounds hold all of its places", () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const { clusters, visiblePoints } = clusterViewport(viewport);
      for (const { bounds, count } of clusters) {
        expect(visiblePoints.filter((point) => isWithinBounds(point, bounds)).length).toBeGreaterThanOrEqual(
          count,
        );
      }
    }),
    { numRuns: 40 },
  );
});

test('a cluster has the category of its most prominent place', () => {
  const center = { lat: 37.76, lng: -122.43 };
  const places = ['toilets', 'playground', 'park'].map((category, index) => ({
    lat: center.lat,
    lng: center.lng + index * 0.0008,
    category,
  }));
  const { clusters } = clusterPlaces(places, getPhoneViewport(center, 14), 14);
  expect(clusters).toMatchObject([{ count: 3, category: 'playground' }]);
});

test('a pan leaves the markers in the middle of the screen unchanged', () => {
  const center = { lat: 37.76, lng: -122.43 };
  const middle = getPhoneViewport(center, 13);
  const listMiddleMarkers = (lng) => {
    const { clusters, pins } = clusterViewport({
      bounds: getPhoneViewport({ ...center, lng }, 11),
      zoom: 11,
    });
    return [...clusters, ...pins].filter((marker) => isWithinBounds(marker, middle));
  };
  expect(listMiddleMarkers(center.lng)).not.toEqual([]);
  expect(listMiddleMarkers(center.lng + 0.01)).toEqual(listMiddleMarkers(center.lng));
});

test('no point of an extent is nearer than the distance to that extent', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, fc.array(coordinatesArbitrary, { minLength: 1 }), (origin, members) => {
      const extent = createEmptyExtent();
      for (const { lat, lng } of members) growExtent(extent, lat, lng);
      const nearestDistance = Math.min(...members.map((member) => getDistanceMeters(origin, member)));
      expect(getDistanceToExtent(origin, extent)).toBeLessThanOrEqual(nearestDistance + 1e-6);
    }),
    { numRuns: 500 },
  );
});
