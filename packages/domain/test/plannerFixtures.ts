import fc from 'fast-check';
import { AGE_BANDS, CATEGORIES, getCategoryDefaults, NEEDS } from '../src/places';
import { addDays, toLocalTime } from '../src/time';
import { DEFAULT_TRIP_SETTINGS } from '../src/trips';
import { createTestSnapshot } from './tripFixtures';

const ORIGIN = { lat: 37.77, lng: -122.42 };
const METERS_PER_DEGREE = 111_195;

/** A Tuesday. */
export const FIRST_DATE = '2030-06-11';

export function createChild(ageBand, needs = []) {
  return { ageBand, interests: [], needs };
}

export function createHours(date, intervals, source = 'hours') {
  return { source, intervalsByDate: { [date]: intervals } };
}

/** A candidate `northMeters` from the destination. `intervals` are its hours on every date. */
export function createCandidate(
  index,
  category,
  northMeters,
  { intervals = null, score = 0.7, ...fields } = {},
) {
  const { ageBands, sourceAmenities } = getCategoryDefaults(category);
  const place = createTestSnapshot(index, {
    category,
    ageBands,
    lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
    lng: ORIGIN.lng,
    amenities: sourceAmenities.indoor ? ['indoor'] : [],
    absentAmenities: sourceAmenities.indoor === false ? ['indoor'] : [],
    ...fields,
  });
  const getSchedule = (date) => intervals && createHours(date, intervals);
  return { place, score, matchedInterestCount: 0, hasListedHours: intervals !== null, getSchedule };
}

export function createRequest({ dayCount = 1, settings = {}, ...overrides } = {}) {
  return {
    destination: ORIGIN,
    dates: Array.from({ length: dayCount }, (_, dayIndex) => addDays(FIRST_DATE, dayIndex)),
    settings: { ...DEFAULT_TRIP_SETTINGS, ...settings },
    children: [createChild('6-9')],
    excludedPlaceIds: [],
    maxStopCount: 500,
    ...overrides,
  };
}

/** Distinct minutes of the day, ascending. */
function minutesArbitrary(length) {
  return fc
    .uniqueArray(fc.noBias(fc.integer({ min: 360, max: 1_380 })), { minLength: length, maxLength: length })
    .map((minutes) => minutes.sort((first, second) => first - second));
}

const intervalsArbitrary = fc.oneof(
  fc.constantFrom(null, [], [{ start: 0, end: 1_440 }]),
  minutesArbitrary(2).map(([start, end]) => [{ start, end }]),
  minutesArbitrary(4).map(([start, end, secondStart, secondEnd]) => [
    { start, end },
    { start: secondStart, end: secondEnd },
  ]),
);

export const candidatesArbitrary = fc
  .array(
    fc.record({
      category: fc.constantFrom(...CATEGORIES.filter((category) => category !== 'toilets')),
      northMeters: fc.noBias(fc.integer({ min: -3_000, max: 3_000 })),
      name: fc.integer({ min: 0, max: 150 }).map((number) => `Place ${number}`),
      intervals: intervalsArbitrary,
      absentAmenities: fc.subarray([...NEEDS], { maxLength: 1 }),
    }),
    { maxLength: 100, size: 'max' },
  )
  .map((rows) =>
    rows.map(({ category, northMeters, ...fields }, index) =>
      createCandidate(index, category, northMeters, fields),
    ),
  );

export const requestArbitrary = fc
  .record({
    dayCount: fc.integer({ min: 1, max: 30 }),
    maxStopCount: fc.constantFrom(500, 500, 7, 0),
    children: fc.array(
      fc
        .tuple(fc.constantFrom(...AGE_BANDS), fc.subarray([...NEEDS], { maxLength: 1 }))
        .map((fields) => createChild(...fields)),
      { maxLength: 3 },
    ),
    settings: fc.record({
      pace: fc.constantFrom('relaxed', 'balanced', 'full'),
      travelMode: fc.constantFrom('walking', 'driving'),
      napWindow: fc.option(
        minutesArbitrary(2).map(([start, end]) => ({ start: toLocalTime(start), end: toLocalTime(end) })),
      ),
    }),
  })
  .map(createRequest);
