import fc from 'fast-check';
import {
  applyTripEdit,
  buildAppendChanges,
  DEFAULT_TRIP_SETTINGS,
  getAddedPlaces,
  joinTripPlaces,
} from '../src/trips';

/** Text that is special in URLs, XML or iCalendar. */
export const SPECIAL_TEXT = 'Fish & chips | <b>"Tom\'s"</b>; a,b\\n\n]]> 👨‍👩‍👧 東京';

export function toTestId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createTestSnapshot(index, overrides = {}) {
  return {
    id: toTestId(index),
    name: `Place ${index}`,
    isNameGenerated: false,
    category: 'playground',
    lat: 37.75 + (index % 20) / 500,
    lng: -122.48 + (index % 7) / 200,
    locality: 'San Francisco',
    score: null,
    reviewCount: 0,
    ageBands: ['3-5'],
    interests: [],
    amenities: [],
    absentAmenities: [],
    cover: null,
    ...overrides,
  };
}

export function createTestDetails(overrides = {}) {
  return {
    title: 'Half-term by the bay',
    destination: { name: 'San Francisco', lat: 37.77, lng: -122.42 },
    startDate: '2030-06-10',
    endDate: '2030-06-14',
    settings: DEFAULT_TRIP_SETTINGS,
    ...overrides,
  };
}

/** The changes that create a trip with `stopCounts[dayIndex]` stops a day. Stops and places count from 1. */
export function buildTestTripChanges(stopCounts = [], details = {}, createPlace = createTestSnapshot) {
  let stopNumber = 0;
  const createStop = () => ({ stopId: toTestId(++stopNumber), place: createPlace(stopNumber) });
  const stopChanges = stopCounts.flatMap((length, dayIndex) =>
    buildAppendChanges({ stops: {} }, dayIndex, Array.from({ length }, createStop)),
  );
  return [{ type: 'createTrip', details: createTestDetails(details) }, ...stopChanges];
}

/** Applies `changes` to `{ record, places }`, and also returns the joined `trip`. */
export function applyTestChanges(state, changes, editedAt = (state?.record.editedAt ?? 0) + 1) {
  const edit = { id: `edit-${editedAt}`, tripId: 'trip', editedAt, changes };
  const record = applyTripEdit(state?.record ?? null, edit);
  const places = { ...state?.places, ...getAddedPlaces([edit]) };
  return { edit, record, places, trip: record && joinTripPlaces(record, places) };
}

export function createTestTrip(stopCounts = [], details = {}) {
  return applyTestChanges(null, buildTestTripChanges(stopCounts, details));
}

export const specialTextArbitrary = fc.oneof(
  fc.constant(SPECIAL_TEXT),
  fc.string({ unit: fc.constantFrom(...SPECIAL_TEXT), minLength: 1, maxLength: 120 }),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 }),
);
