import fc from 'fast-check';
import { AGE_BANDS, AMENITIES, CATEGORIES, EMPTY_FILTERS, INTERESTS, NEEDS } from '../src/places';
import { createReviewTotals, createTestPlace } from './placeFixtures';
import { getPhoneViewport } from './viewport';

/** London on the prime meridian, Fiji on the antimeridian, San Francisco, and near a pole. */
const HOTSPOTS = [
  { lat: 51.5, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 37.76, lng: -122.43 },
  { lat: 89, lng: 15 },
];

const offsetArbitrary = fc.noBias(fc.integer({ min: -1e6, max: 1e6 })).map((offset) => offset / 1e6);

export const coordinatesArbitrary = fc
  .tuple(
    fc.constantFrom(...HOTSPOTS),
    fc.constantFrom(0, 0.001, 0.1, 5, 100),
    offsetArbitrary,
    offsetArbitrary,
  )
  .map(([hotspot, spread, latOffset, lngOffset]) => {
    const lng = hotspot.lng + lngOffset * spread;
    return {
      lat: Math.min(Math.max(hotspot.lat + latOffset * spread, -90), 90),
      lng: Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng,
    };
  });

export const placeArbitrary = fc
  .record({
    coordinates: coordinatesArbitrary,
    category: fc.constantFrom(...CATEGORIES),
    name: fc.string({ unit: 'binary', minLength: 1, maxLength: 60 }),
    ageBands: fc.subarray([...AGE_BANDS]),
    interests: fc.subarray([...INTERESTS]),
    sourceAmenities: fc.dictionary(fc.constantFrom(...AMENITIES), fc.boolean(), { noNullPrototype: true }),
    reviewTotals: fc
      .integer({ min: 7, max: 35 })
      .chain((sum) => fc.constantFrom(createReviewTotals(sum, 7), createReviewTotals(0, 0))),
    coverPhotoId: fc.constantFrom(null, 'photo-1'),
    openingHours: fc.constantFrom(null, null, '24/7', 'Mo-Fr 09:00-17:00', 'sunrise-sunset', 'ask inside'),
    timeZone: fc.constantFrom('Europe/London', 'Pacific/Fiji'),
  })
  .map(({ coordinates, ...fields }) => createTestPlace({ ...coordinates, ...fields }));

export const filtersArbitrary = fc
  .tuple(
    fc.record({
      categories: fc.subarray([...CATEGORIES]),
      ageBands: fc.subarray([...AGE_BANDS], { maxLength: 2 }),
      needs: fc.subarray([...NEEDS], { maxLength: 2 }),
      interests: fc.subarray([...INTERESTS], { maxLength: 3 }),
      minScore: fc.constantFrom(1, 3, 4, 4.3, 5),
      isOpenNow: fc.constant(true),
      isIndoor: fc.constant(true),
      isFree: fc.constant(true),
    }),
    fc.subarray(Object.keys(EMPTY_FILTERS), { maxLength: 3 }),
  )
  .map(([values, groups]) => ({
    ...EMPTY_FILTERS,
    ...Object.fromEntries(groups.map((group) => [group, values[group]])),
  }));

const zoomArbitrary = fc.noBias(fc.integer({ min: 0, max: 200 })).map((tenths) => tenths / 10);

export const phoneViewportArbitrary = fc
  .tuple(coordinatesArbitrary, zoomArbitrary)
  .map(([center, zoom]) => ({ bounds: getPhoneViewport(center, zoom), zoom }));

/** Also bounds that have nothing to do with the zoom. */
export const viewportArbitrary = fc.oneof(
  phoneViewportArbitrary,
  fc.tuple(coordinatesArbitrary, coordinatesArbitrary, zoomArbitrary).map(([first, second, zoom]) => ({
    bounds: {
      west: first.lng,
      south: Math.min(first.lat, second.lat),
      east: second.lng,
      north: Math.max(first.lat, second.lat),
    },
    zoom,
  })),
);
