import { createTestTrip, toTestId } from '../../test/tripFixtures';
import {
  estimateTravelLeg,
  getOutOfOrderStopIds,
  groupTripsByPhase,
  listRecentTripPlaceIds,
  selectEditBatch,
} from '.';

const { trip } = createTestTrip([1]);

test.each([
  ['2030-06-09', 'upcoming'],
  ['2030-06-10', 'current'],
  ['2030-06-14', 'current'],
  ['2030-06-15', 'past'],
])('on %s a trip of 10 to 14 June is %s', (today, phase) => {
  expect(groupTripsByPhase([trip], today)[phase]).toEqual([trip]);
});

test.each([
  ['2030-01-01', [toTestId(1)]],
  ['2030-09-12', [toTestId(1)]],
  ['2030-09-13', []],
])('a trip counts as recent until 90 days after its end (%s)', (today, expectedIds) => {
  expect(listRecentTripPlaceIds([trip], today)).toEqual(expectedIds);
});

test('flags a time that precedes the previous timed stop', () => {
  const stops = ['11:00', null, '09:00', '12:00'].map((plannedTime, id) => ({ id, plannedTime }));
  expect([...getOutOfOrderStopIds(stops)]).toEqual([2]);
});

test('estimates a leg that is too long to walk by car', () => {
  expect(estimateTravelLeg({ lat: 0, lng: 0 }, { lat: 0.1, lng: 0 }, 'walking').mode).toBe('driving');
});

test.each([
  ['100 edits', () => ({ tripId: 'trip', changes: [1] }), 100],
  ['five trips', (_, index) => ({ tripId: `trip-${index}`, changes: [1] }), 5],
  ['1,000 changes', () => ({ tripId: 'trip', changes: Array(400) }), 2],
])('a batch ends at %s', (_name, createEdit, expectedCount) => {
  expect(selectEditBatch(Array.from({ length: 200 }, createEdit))).toHaveLength(expectedCount);
});
