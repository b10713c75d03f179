import fc from 'fast-check';
import { applyTestChanges, createTestSnapshot, createTestTrip, toTestId } from '../../test/tripFixtures';
import {
  assertStopsPlaced,
  attachBaseStops,
  buildAppendChanges,
  buildDuplicateChanges,
  buildMoveChanges,
  buildUndoChanges,
  countRelocatedStops,
  listDayStops,
  MAX_POSITION_LENGTH,
  tripEditSchema,
} from '.';

const FIRST_STOP_ID = toTestId(1);

const listNumbers = (trip, dayIndex) => listDayStops(trip, dayIndex).map(({ id }) => Number(id.slice(-12)));
const setNote = (note) => ({ type: 'setStopNote', stopId: FIRST_STOP_ID, note });
const removeFirstStop = { type: 'removeStop', stopId: FIRST_STOP_ID };
const setEndDate = (endDate) => ({ type: 'setDates', startDate: '2030-06-10', endDate });
const withReason = (reason) => expect.objectContaining({ reason });

function appendStops(state, dayIndex, numbers) {
  const newStops = numbers.map((number) => ({ stopId: toTestId(number), place: createTestSnapshot(number) }));
  return applyTestChanges(state, buildAppendChanges(state.trip, dayIndex, newStops));
}

describe('dates', () => {
  test.each(['2030-06-10', '2030-07-09'])('accepts a trip from 10 June to %s', (endDate) => {
    expect(createTestTrip([], { endDate }).record.endDate).toBe(endDate);
  });

  test.each([
    ['2030-06-08', 'trip_end_before_start'],
    ['2030-07-10', 'trip_too_long'],
  ])('refuses a trip from 10 June to %s', (endDate, reason) => {
    expect(() => createTestTrip([], { endDate })).toThrow(withReason(reason));
  });

  test('cutting days of 8, 6 and 4 stops fills the last day and unschedules three', () => {
    const before = createTestTrip([0, 0, 8, 6, 4]);
    const { trip } = applyTestChanges(before, [setEndDate('2030-06-12')]);
    expect(listNumbers(trip, 2)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
    expect(listNumbers(trip, null)).toEqual([16, 17, 18]);
    expect(countRelocatedStops(before.trip, trip)).toEqual({ toLastDay: 7, toUnscheduled: 3 });
  });
});

describe('limits', () => {
  test('a merged stop that does not fit is unscheduled, wherever it was inserted', () => {
    const state = createTestTrip([15, 1]);
    const { trip } = applyTestChanges(state, buildMoveChanges(state.trip, toTestId(16), 0, 0));
    expect(listNumbers(trip, null)).toEqual([16]);
  });

  test.each([
    [0, 'trip_day_full'],
    [9, 'trip_day_out_of_range'],
  ])('the device refuses a stop on day index %i', (dayIndex, reason) => {
    const { record, edit } = appendStops(createTestTrip([15]), dayIndex, [16]);
    expect(() => assertStopsPlaced(record, edit)).toThrow(withReason(reason));
  });

  test('one edit can replace a stop of a full day', () => {
    const state = createTestTrip([15]);
    const addition = buildAppendChanges(state.trip, 0, [
      { stopId: toTestId(16), place: createTestSnapshot(16) },
    ]);
    expect(listNumbers(applyTestChanges(state, [...addition, removeFirstStop]).trip, 0)).toContain(16);
  });

  test('refuses the 501st stop', () => {
    expect(() => createTestTrip([501])).toThrow(withReason('trip_full'));
  });

  test.each(['', 'a', 'a00', 'a 0', '../a0'])('rejects the position "%s"', (position) => {
    const changes = [{ type: 'moveStop', stopId: FIRST_STOP_ID, dayIndex: 0, position }];
    expect(tripEditSchema.safeParse({ id: 'edit', tripId: 'trip', editedAt: 1, changes }).success).toBe(
      false,
    );
  });
});

describe('conflicts', () => {
  test('the latest note wins in every arrival order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([10, 20, 30, 40], { minLength: 1 }), (times) => {
        const { trip } = times.reduce(
          (state, time) => applyTestChanges(state, [setNote(`at ${time}`)], time),
          createTestTrip([1]),
        );
        expect(trip.stops[FIRST_STOP_ID].note).toBe(`at ${Math.max(...times)}`);
      }),
    );
  });

  test('a later move does not discard an earlier note', () => {
    const state = createTestTrip([1]);
    const movedState = applyTestChanges(state, buildMoveChanges(state.trip, FIRST_STOP_ID, 2), 20);
    const { trip } = applyTestChanges(movedState, [setNote('Bring hats')], 10);
    expect(trip.stops[FIRST_STOP_ID]).toMatchObject({ dayIndex: 2, note: 'Bring hats' });
  });

  test('an earlier removal loses to a later write', () => {
    const state = applyTestChanges(createTestTrip([1]), [setNote('Booked')], 20);
    expect(listNumbers(applyTestChanges(state, [removeFirstStop], 10).trip, 0)).toEqual([1]);
  });

  test('a tombstone keeps a replayed addition from restoring the stop', () => {
    const state = createTestTrip([1]);
    const removedState = applyTestChanges(state, [removeFirstStop], 20);
    expect(applyTestChanges(removedState, state.edit.changes, 1).trip.stops).toEqual({});
  });

  test('a note that is later than a removal restores the stop and its place', () => {
    const state = createTestTrip([2]);
    const { record } = applyTestChanges(state, [removeFirstStop], 10);
    const changes = attachBaseStops(state.trip, [setNote('Booked')]);
    const { trip } = applyTestChanges({ record, places: {} }, changes, 20);
    expect(trip.stops[FIRST_STOP_ID]).toEqual({ ...state.trip.stops[FIRST_STOP_ID], note: 'Booked' });
  });

  test('refuses a note that is earlier than a removal', () => {
    const state = createTestTrip([1]);
    const removedState = applyTestChanges(state, [removeFirstStop], 20);
    const changes = attachBaseStops(state.trip, [setNote('Too early')]);
    expect(() => applyTestChanges(removedState, changes, 10)).toThrow(withReason('trip_stop_removed'));
  });

  test('the last write to a stop is in effect in every arrival order', () => {
    const initialState = createTestTrip([1]);
    const [, addFirstStop] = initialState.edit.changes;
    const writeArbitrary = fc.constantFrom(
      { change: removeFirstStop, expectedStop: undefined },
      ...[
        [addFirstStop, { dayIndex: 0, plannedTime: null, note: '' }],
        [setNote('Booked'), { note: 'Booked' }],
        [setNote('Bring hats'), { note: 'Bring hats' }],
        [{ type: 'setStopTime', stopId: FIRST_STOP_ID, plannedTime: '09:00' }, { plannedTime: '09:00' }],
        [...buildMoveChanges(initialState.trip, FIRST_STOP_ID, 2), { dayIndex: 2 }],
      ].map(([change, fields]) => ({ change, expectedStop: expect.objectContaining(fields) })),
    );
    const arrivalsArbitrary = fc.uniqueArray(
      fc.record({ write: writeArbitrary, time: fc.integer({ min: 2, max: 99 }) }),
      { minLength: 1, maxLength: 5, selector: ({ time }) => time },
    );

    function applyUnlessRefused(state, { write, time }) {
      try {
        return applyTestChanges(state, attachBaseStops(initialState.trip, [write.change]), time);
      } catch (error) {
        if (error.reason === 'trip_stop_removed') return state;
        throw error;
      }
    }

    fc.assert(
      fc.property(arrivalsArbitrary, (arrivals) => {
        const { trip } = arrivals.reduce(applyUnlessRefused, initialState);
        const lastArrival = arrivals.toSorted((first, second) => first.time - second.time).at(-1);
        expect(trip.stops[FIRST_STOP_ID]).toEqual(lastArrival.write.expectedStop);
      }),
      { numRuns: 1_000 },
    );
  });

  test('refuses a note without a base stop for a removed stop', () => {
    const state = applyTestChanges(createTestTrip([1]), [removeFirstStop]);
    expect(() => applyTestChanges(state, [setNote('Too late')])).toThrow(withReason('trip_stop_removed'));
  });
});

describe('change builders', () => {
  test('a move writes one stop and puts it at the requested index', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 8 }), fc.nat(7), (stopNumber, index) => {
        const state = createTestTrip([8]);
        const changes = buildMoveChanges(state.trip, toTestId(stopNumber), 0, index);
        expect(changes).toHaveLength(1);
        expect(listNumbers(applyTestChanges(state, changes).trip, 0)[index]).toBe(stopNumber);
      }),
    );
  });

  test('moves between two stops that have the same position', () => {
    const emptyState = createTestTrip([0, 1]);
    const changes = [2, 3].flatMap((number) => appendStops(emptyState, 0, [number]).edit.changes);
    const state = applyTestChanges(emptyState, changes);
    const { trip } = applyTestChanges(state, buildMoveChanges(state.trip, FIRST_STOP_ID, 0, 1));
    expect(listNumbers(trip, 0)).toEqual([2, 1, 3]);
  });

  test('positions stay within their limit when one gap is split 500 times', () => {
    let state = createTestTrip([3]);
    for (let moveCount = 0; moveCount < 500; moveCount += 1) {
      state = applyTestChanges(state, buildMoveChanges(state.trip, listDayStops(state.trip, 0)[2].id, 0, 1));
    }
    expect(listDayStops(state.trip, 0)[1].position.length).toBeLessThanOrEqual(MAX_POSITION_LENGTH);
  });

  test('undo reverts an edit of several changes', () => {
    const before = createTestTrip([3, 0, 8, 6, 4]);
    const changeArbitrary = fc.shuffledSubarray([
      setEndDate('2030-06-12'),
      { type: 'setTitle', title: 'Renamed' },
      { type: 'removeStop', stopId: toTestId(2) },
      setNote('Changed'),
      ...buildMoveChanges(before.trip, toTestId(3), 2, 0),
      ...appendStops(before, 1, [99]).edit.changes,
    ]);
    fc.assert(
      fc.property(changeArbitrary, (changes) => {
        const after = applyTestChanges(before, changes);
        expect(applyTestChanges(after, buildUndoChanges(before.trip, after.trip)).trip).toEqual(before.trip);
      }),
    );
  });

  test('a duplicate has the same length and stops from its new start date', () => {
    const { trip } = createTestTrip([2, 1]);
    const copy = applyTestChanges(null, buildDuplicateChanges(trip, 'Again', '2031-12-30')).trip;
    expect(copy).toEqual({ ...trip, title: 'Again', startDate: '2031-12-30', endDate: '2032-01-03' });
  });
});
