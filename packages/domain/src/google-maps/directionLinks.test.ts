import fc from 'fast-check';
import { createTestSnapshot, SPECIAL_TEXT } from '../../test/tripFixtures';
import { createDirectionsUrl, listBrowserLinks, listDirectionLinks } from './directionLinks';

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -90e6, max: 90e6 }).map((value) => value / 1e6),
  lng: fc.integer({ min: -180e6, max: 180e6 }).map((value) => value / 1e6),
});
const dayArbitrary = fc.array(coordinatesArbitrary, { minLength: 1, maxLength: 15, size: 'max' });

function parseStops({ url }) {
  const { searchParams } = new URL(url);
  const points = [...(searchParams.get('waypoints')?.split('|') ?? []), searchParams.get('destination')];
  return points.map((point) => point.split(',').map(Number)).map(([lat, lng]) => ({ lat, lng }));
}

test('12 stops make links for stops 1 to 10 and 11 to 12', () => {
  const stops = Array.from({ length: 12 }, (_, index) => createTestSnapshot(index));
  expect(listDirectionLinks(stops, 'walking')).toMatchObject([
    { firstStopNumber: 1, lastStopNumber: 10 },
    { firstStopNumber: 11, lastStopNumber: 12 },
  ]);
});

test('a link has coordinates and a travel mode, and no origin or name', () => {
  expect(createDirectionsUrl([{ name: SPECIAL_TEXT, lat: 1e-7, lng: -3.5 }], 'bicycling')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=0%2C-3.5&travelmode=bicycling',
  );
});

test('the links cover every stop once, in order', () => {
  fc.assert(
    fc.property(dayArbitrary, (stops) => {
      expect(listDirectionLinks(stops, 'driving').flatMap(parseStops)).toEqual(stops);
    }),
  );
});

test('browser links hold the stops of their label, at most four each, and drop none', () => {
  fc.assert(
    fc.property(dayArbitrary, (stops) => {
      const links = listDirectionLinks(stops, 'walking').flatMap((link) =>
        listBrowserLinks(stops, 'walking', link),
      );
      expect(links.flatMap(parseStops)).toEqual(stops);
      for (const link of links) {
        expect(parseStops(link)).toEqual(stops.slice(link.firstStopNumber - 1, link.lastStopNumber));
        expect(parseStops(link).length).toBeLessThanOrEqual(4);
      }
    }),
  );
});
