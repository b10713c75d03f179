import fc from 'fast-check';
import {
  createCandidate,
  createChild,
  createHours,
  createRequest,
  FIRST_DATE,
} from '../../test/plannerFixtures';
import { applyTestChanges, createTestSnapshot, createTestTrip, toTestId } from '../../test/tripFixtures';
import { buildUndoChanges, listDayStops } from '../trips';
import {
  buildItineraryChanges,
  buildReplacementChanges,
  checkDay,
  getRouteMeters,
  listIndoorAlternatives,
  listPlannableDates,
  optimizeStopOrder,
} from '.';

const napWindow = { start: '13:00', end: '14:30' };
const context = { ...createRequest({ settings: { napWindow } }), date: FIRST_DATE };

function createStop(plannedTime, schedule = null, northMeters = 0, fields = {}) {
  return { place: createCandidate(1, 'museum', northMeters, fields).place, schedule, plannedTime };
}

describe('checkDay', () => {
  const hours = createHours(FIRST_DATE, [{ start: 600, end: 1_020 }]);

  it.each([
    ['10:00', []],
    ['09:00', [{ type: 'opens_later', time: '10:00' }]],
    ['16:30', [{ type: 'closes_soon', time: '17:00' }]],
    ['17:00', [{ type: 'closed' }]],
    ['12:00', [{ type: 'runs_into_nap' }]],
    ['13:00', [{ type: 'starts_in_nap' }]],
    ['14:30', []],
  ])('checks a museum at %s', (plannedTime, expected) => {
    expect(checkDay([createStop(plannedTime, hours)], context)).toEqual([expected]);
  });

  it('warns of a closing day without a planned time', () => {
    expect(checkDay([createStop(null, createHours(FIRST_DATE, []))], context)).toEqual([
      [{ type: 'closed_all_day' }],
    ]);
  });

  it('does not call unknown hours or darkness closed', () => {
    const daylight = createHours(FIRST_DATE, [{ start: 400, end: 1_000 }], 'daylight');
    expect(checkDay([createStop('20:00'), createStop('21:00', daylight)], context)).toEqual([[], []]);
  });

  it('measures a walk against the youngest child', () => {
    const stops = [createStop(null), createStop(null, null, 1_500)];
    const checkWalk = (...ageBands) =>
      checkDay(stops, { ...context, children: ageBands.map((band) => createChild(band)) })[1];
    expect(checkWalk('13+')).toEqual([]);
    expect(checkWalk('13+', '3-5')).toEqual([{ type: 'long_walk', durationMinutes: 29 }]);
  });

  it('warns only of a need that is known to be unmet', () => {
    const children = [createChild('6-9', ['step_free', 'quiet_space'])];
    const stop = createStop(null, null, 0, { absentAmenities: ['step_free', 'changing_table'] });
    expect(checkDay([stop], { ...context, children })).toEqual([[{ type: 'unmet_need', need: 'step_free' }]]);
  });
});

describe('optimizeStopOrder', () => {
  const pointArbitrary = fc.record({
    lat: fc.noBias(fc.integer({ min: 0, max: 500 })).map((offset) => 37.7 + offset / 10_000),
    lng: fc.noBias(fc.integer({ min: 0, max: 500 })).map((offset) => -122.5 + offset / 10_000),
  });
  const stopArbitrary = fc.record({
    place: pointArbitrary,
    plannedTime: fc.constantFrom(null, null, null, '10:00'),
  });

  function listPermutations(items) {
    if (items.length === 0) return [[]];
    return items.flatMap((item, index) =>
      listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
    );
  }

  it('keeps every stop, and each timed stop at its index', () => {
    fc.assert(
      fc.property(
        fc.array(stopArbitrary, { maxLength: 15, size: 'max' }),
        fc.option(pointArbitrary),
        (stops, base) => {
          const indexes = optimizeStopOrder(stops, base).map((stop) => stops.indexOf(stop));
          expect(indexes.toSorted((first, second) => first - second)).toEqual([...stops.keys()]);
          expect(stops.filter(({ plannedTime }, index) => plannedTime && indexes[index] !== index)).toEqual(
            [],
          );
        },
      ),
      { numRuns: 25 },
    );
  });

  it('is within 2% of the brute-force optimum', () => {
    fc.assert(
      fc.property(fc.array(stopArbitrary, { maxLength: 6 }), fc.option(pointArbitrary), (stops, base) => {
        const lengths = listPermutations(stops)
          .filter((order) => stops.every((stop, index) => !stop.plannedTime || order[index] === stop))
          .map((order) => getRouteMeters(order, base));
        expect(getRouteMeters(optimizeStopOrder(stops, base), base)).toBeLessThanOrEqual(
          1.02 * Math.min(...lengths),
        );
      }),
    );
  });
});

describe('listIndoorAlternatives', () => {
  function listNames(candidates, plannedTimes) {
    const searches = plannedTimes.map((plannedTime, index) => ({
      stop: { stopId: `stop-${index}`, ...context.destination, plannedTime },
      candidates,
    }));
    return listIndoorAlternatives(searches, context).map(({ places }) => places.map(({ name }) => name));
  }

  it('offers only indoor activities that are open at the time of the stop', () => {
    const candidates = [
      createCandidate(1, 'park', 0),
      createCandidate(2, 'restaurant', 0),
      createCandidate(3, 'aquarium', 0, { intervals: [{ start: 840, end: 1_080 }] }),
      createCandidate(4, 'museum', 900),
    ];
    expect(listNames(candidates, ['10:00'])).toEqual([['Place 4']]);
  });

  it('shares the places between the stops', () => {
    const candidates = [createCandidate(1, 'museum', 0), createCandidate(2, 'aquarium', 900)];
    expect(listNames(candidates, [null, null])).toEqual([['Place 1'], ['Place 2']]);
  });
});

describe('trip changes', () => {
  const listNames = (trip, dayIndex) => listDayStops(trip, dayIndex).map(({ place }) => place.name);

  it('plans only the empty days that are not over', () => {
    expect(listPlannableDates(createTestTrip([0, 0, 1]).trip, '2030-06-11')).toEqual([
      '2030-06-11',
      '2030-06-13',
      '2030-06-14',
    ]);
  });

  it('keeps a stop that was added during the preview, and does not repeat it', () => {
    const state = createTestTrip([0, 1]);
    const stops = [1, 2].map((index) => ({
      place: createTestSnapshot(index),
      schedule: null,
      plannedTime: '10:00',
    }));
    const changes = buildItineraryChanges(state.trip, [{ date: '2030-06-11', stops }], () => toTestId(99));
    expect(listNames(applyTestChanges(state, changes).trip, 1)).toEqual(['Place 1', 'Place 2']);
  });

  describe('replacing a stop of a full day', () => {
    const before = createTestTrip([15]);
    const replacements = { [toTestId(2)]: createTestSnapshot(50) };
    const after = applyTestChanges(
      before,
      buildReplacementChanges(before.trip, replacements, () => toTestId(99)),
    );

    it('moves it to Unscheduled', () => {
      expect(listNames(after.trip, 0).slice(0, 3)).toEqual(['Place 1', 'Place 50', 'Place 3']);
      expect(listNames(after.trip, null)).toEqual(['Place 2']);
    });

    it('can be undone', () => {
      expect(applyTestChanges(after, buildUndoChanges(before.trip, after.trip)).trip).toEqual(before.trip);
    });
  });
});
