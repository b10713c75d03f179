import fc from 'fast-check';
import { MAX_PLACE_NAME_LENGTH } from '../places';
import { createPlaceShareText, createPlaceUrl, formatCoordinates } from './placeLink';

const place = {
  name: 'Exploratorium',
  isNameGenerated: false,
  locality: 'San Francisco',
  lat: 37.8017,
  lng: -122.3973,
};
const COORDINATES_URL = 'https://www.google.com/maps/search/?api=1&query=37.8017%2C-122.3973';

test('a named place opens by name at its coordinates', () => {
  expect(createPlaceUrl(place)).toBe(
    'https://www.google.com/maps/search/Exploratorium/@37.8017,-122.3973,17z',
  );
});

test('a place with a generated name opens by coordinates alone', () => {
  expect(createPlaceUrl({ ...place, isNameGenerated: true })).toBe(COORDINATES_URL);
});

test.each(['..', ' ', '\uD83D'])('the unusable name %j falls back to coordinates', (name) => {
  expect(createPlaceUrl({ ...place, name })).toBe(COORDINATES_URL);
});

test('any name stays one path segment of a URL within the 2,048-character limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: MAX_PLACE_NAME_LENGTH - 2 }), (text) => {
      const name = `a${text}z`;
      const url = new URL(createPlaceUrl({ ...place, name }));
      const segments = url.pathname.split('/').map(decodeURIComponent);
      expect(segments).toEqual(['', 'maps', 'search', name, '@37.8017,-122.3973,17z']);
      expect(url.href.length).toBeLessThanOrEqual(2048);
    }),
  );
});

test('coordinates near zero have no exponent', () => {
  expect(formatCoordinates({ lat: 51.4779, lng: -1e-7 })).toBe('51.4779,0');
});

test('the share text holds the name, the locality and the link', () => {
  expect(createPlaceShareText(place)).toBe(`Exploratorium, San Francisco\n${createPlaceUrl(place)}`);
});

test.each(['', 'San Francisco'])('the share text does not append the redundant locality %j', (locality) => {
  const text = createPlaceShareText({ ...place, name: 'San Francisco Zoo', locality });
  expect(text.split('\n')[0]).toBe('San Francisco Zoo');
});
