import { createPlace, getCategoryDefaults } from '../src/places';

let placeCount = 0;

/** A visible playground in San Francisco, with the defaults of its category and `overrides` applied. */
export function createTestPlace(overrides = {}) {
  const category = overrides.category ?? 'playground';
  const placeNumber = ++placeCount;
  const listing = {
    id: `place-${placeNumber}`,
    sourceId: `test-${placeNumber}`,
    source: 'directory',
    name: `Place ${placeNumber}`,
    isNameGenerated: false,
    alternateNames: [],
    category,
    lat: 37.76,
    lng: -122.43,
    address: '',
    locality: 'San Francisco',
    countryCode: 'US',
    description: '',
    photoUrls: [],
    openingHours: null,
    timeZone: 'America/Los_Angeles',
    ...getCategoryDefaults(category),
  };
  return { ...createPlace(listing, 0), ...overrides };
}

/** The review totals of `reviewCount` reviews whose overall scores and sub-scores all sum to `scoreSum`. */
export function createReviewTotals(scoreSum, reviewCount) {
  return { reviewCount, scoreSum, safetySum: scoreSum, cleanlinessSum: scoreSum, kidFunSum: scoreSum };
}
