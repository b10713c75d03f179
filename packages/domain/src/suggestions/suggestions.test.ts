import { createTestSnapshot, createTestTrip } from '../../test/tripFixtures';
import { listSelectedCategories } from './categories';
import { evaluatePlace } from './evaluatePlace';
import { listNearestFacilities } from './facilities';
import { listStopTargets } from './facilityTargets';
import { compareSuggestionRanks, SUGGESTION_RADIUS_METERS } from './score';

const createChild = (ageBand, needs = [], interests = []) => ({ ageBand, needs, interests });

function evaluateTestPlace(overrides, children, distanceMeters = 0, mode = 'weekend') {
  const radiusMeters = SUGGESTION_RADIUS_METERS[mode];
  return evaluatePlace(createTestSnapshot(1, overrides), { children, distanceMeters, radiusMeters });
}

describe('the suggestion score', () => {
  const oneChild = [createChild('3-5', ['step_free', 'changing_table'])];
  const twoChildren = [createChild('3-5'), createChild('13+')];
  const threeChildren = [
    createChild('3-5', ['step_free', 'changing_table']),
    createChild('3-5', ['step_free']),
    createChild('13+', ['quiet_space']),
  ];
  const twoAmenities = ['step_free', 'changing_table'];

  test.each([
    ['0.4 + 0.3 + 0.2 + 0.1', 1, { score: 5, amenities: twoAmenities }, oneChild, 0, 'weekend'],
    ['0 + 0 + 0 + 0', 0, { score: 1, ageBands: [] }, oneChild, 25_000, 'weekend'],
    ['0.36 + 0.15 + 0.2 + 0.08', 0.79, { score: 4.6, amenities: ['step_free'] }, oneChild, 5_000, 'weekend'],
    ['0.2 (New) + 0.3 (no needs) + 0.1 + 0.05', 0.65, {}, twoChildren, 12_500, 'weekend'],
    [
      '0.33 + 0.2 + 0.1333 + 0.0708',
      0.734,
      { score: 4.3, amenities: twoAmenities },
      threeChildren,
      7_300,
      'weekend',
    ],
    [
      '0.33 + 0.2 + 0.1333 + 0.0927',
      0.756,
      { score: 4.3, amenities: twoAmenities },
      threeChildren,
      7_300,
      'holiday',
    ],
    ['0.2 + 0.3 + 0.1 + 0 (100 km)', 0.6, {}, twoChildren, 100_000, 'holiday'],
  ])('%s is %d', (_terms, expectedScore, overrides, children, distanceMeters, mode) => {
    expect(evaluateTestPlace(overrides, children, distanceMeters, mode).score).toBe(expectedScore);
  });

  test('its reasons separate met, unmet and unknown needs', () => {
    const place = {
      amenities: ['step_free'],
      absentAmenities: ['changing_table'],
      interests: ['art', 'water'],
    };
    expect(evaluateTestPlace(place, [...threeChildren, createChild('3-5', [], ['water'])]).reasons).toEqual({
      suitedAgeBands: ['3-5'],
      unsuitedAgeBands: ['13+'],
      metNeeds: ['step_free'],
      unmetNeeds: ['changing_table'],
      unknownNeeds: ['quiet_space'],
      matchedInterests: ['water'],
    });
  });

  test('interests break a tie but never outrank a higher score', () => {
    const ranks = [
      { placeId: 'near', score: 0.7, matchedInterestCount: 0, distanceMeters: 10 },
      { placeId: 'interesting', score: 0.7, matchedInterestCount: 2, distanceMeters: 90 },
      { placeId: 'best', score: 0.701, matchedInterestCount: 0, distanceMeters: 900 },
    ];
    const placeIds = ranks.sort(compareSuggestionRanks).map(({ placeId }) => placeId);
    expect(placeIds).toEqual(['best', 'interesting', 'near']);
  });

  test('outings are all suggested categories but restaurants', () => {
    const outings = listSelectedCategories('outings');
    expect(listSelectedCategories('all').filter((category) => !outings.includes(category))).toEqual([
      'restaurant',
    ]);
  });
});

describe('listNearestFacilities', () => {
  const origin = { lat: 0, lng: 0 };

  function createFacility(id, lat, hours = null, kind = 'toilet') {
    return { id, name: id, category: 'toilets', lat, lng: 0, matches: [{ kind, evidence: null }], hours };
  }

  /** From 09:00 to 17:00 on `localDate`. */
  function createHours(localDate, utcOffsetMinutes = 0) {
    const intervalsByDate = { [localDate]: [{ start: 540, end: 1020 }] };
    return { schedule: { source: 'hours', intervalsByDate }, utcOffsetMinutes };
  }

  function listIds(...areaFacilities) {
    const areas = areaFacilities.map((facilities) => ({ facilities }));
    const query = { kind: 'toilet', origin, timestamp: Date.parse('2027-01-12T19:00Z') };
    return listNearestFacilities(areas, query).map(({ facility }) => facility.id);
  }

  test('lists each facility of the kind once, nearest first', () => {
    const [near, far] = [createFacility('near', 0.001), createFacility('far', 0.01)];
    expect(listIds([far, createFacility('cafe', 0, null, 'food')], [near, far])).toEqual(['near', 'far']);
  });

  test('leaves out a facility that is closed in its own time zone', () => {
    const london = createFacility('london', 0, createHours('2027-01-12'));
    const newYork = createFacility('new-york', 0, createHours('2027-01-12', -300));
    expect(listIds([london, newYork])).toEqual(['new-york']);
  });

  test('keeps a facility whose stored hours have expired', () => {
    expect(listIds([createFacility('old', 0, createHours('2027-01-01'))])).toEqual(['old']);
  });

  test('prefers the copy of a facility that knows the current hours', () => {
    const copies = ['2027-06-01', '2027-01-12', '2027-01-01'].map((date) => [
      createFacility('a', 0, createHours(date)),
    ]);
    expect(listIds(...copies)).toEqual([]);
  });

  test('leaves out a facility beyond 25 km', () => {
    expect(listIds([createFacility('distant', 0.226)])).toEqual([]);
  });
});

describe('listStopTargets', () => {
  function createTrip(stops) {
    const { trip } = createTestTrip([], { endDate: '2030-06-30' });
    const entries = stops.map(([dayIndex, lat], index) => [
      index,
      { dayIndex, place: { id: `p${index}`, lat, lng: 0 } },
    ]);
    return { ...trip, stops: Object.fromEntries(entries) };
  }

  const listDates = (stops, today) =>
    listStopTargets([createTrip(stops)], today).map(({ startDate }) => startDate);

  test('lists stops from today on, soonest first, with an unscheduled stop today', () => {
    expect(
      listDates(
        [
          [3, 1],
          [0, 2],
          [null, 3],
        ],
        '2030-06-11',
      ),
    ).toEqual(['2030-06-11', '2030-06-13']);
  });

  test('neighbouring stops share an area while its opening hours last', () => {
    expect(
      listDates(
        [
          [0, 0],
          [6, 0.001],
          [7, 0.001],
        ],
        '2030-01-01',
      ),
    ).toEqual(['2030-06-10', '2030-06-17']);
  });
});
