import { createReviewTotals, createTestPlace } from '../../test/placeFixtures';
import {
  EMPTY_FILTERS,
  findMostRestrictiveFilter,
  getAmenityEvidence,
  getOpenStateAt,
  matchesPlaceFilters,
  toPlaceSnapshot,
  UNKNOWN_OPEN_STATE,
} from '.';

function createSummary(overrides = {}, openState = UNKNOWN_OPEN_STATE) {
  return { ...toPlaceSnapshot(createTestPlace(overrides)), openState };
}

describe('toPlaceSnapshot', () => {
  test('a correction outranks the listing', () => {
    expect(createSummary({ name: 'Old', corrections: { name: 'Corrected' } }).name).toBe('Corrected');
  });

  test('the score appears with the third review', () => {
    expect(createSummary({ reviewTotals: createReviewTotals(9, 2) }).score).toBeNull();
    expect(createSummary({ reviewTotals: createReviewTotals(12, 3) }).score).toBe(4);
  });

  test('two endorsements add an age band, and one does not', () => {
    const { ageBands } = createSummary({ ageBands: ['6-9'], ageBandEndorsements: { '0-2': 2, '3-5': 1 } });
    expect(ageBands).toEqual(['0-2', '6-9']);
  });

  test("a member's photo outranks a directory photo as the cover", () => {
    const { cover } = createSummary({ coverPhotoId: 'photo-1', photoUrls: ['https://example.com/a.jpg'] });
    expect(cover).toEqual({ source: 'member', photoId: 'photo-1' });
  });
});

test.each([
  [undefined, 0, 0, 'unknown', 'none'],
  [true, 0, 0, 'yes', 'map_data'],
  [false, 0, 0, 'no', 'map_data'],
  [true, 1, 2, 'no', 'parents'],
  [false, 1, 0, 'yes', 'parents'],
  [true, 2, 2, 'disputed', 'parents'],
])(
  'map data %s with %i yes and %i no votes is %s from %s',
  (sourceValue, yesCount, noCount, state, source) => {
    const place = {
      sourceAmenities: { fenced: sourceValue },
      amenityVotes: { fenced: { yesCount, noCount, lastVotedAt: 1 } },
    };
    expect(getAmenityEvidence(place, 'fenced')).toMatchObject({ state, source });
  },
);

test.each([
  [false, 'category'],
  [true, 'map_data'],
])('a park with indoor %s has that value from %s', (indoor, expectedSource) => {
  const place = { category: 'park', sourceAmenities: { indoor }, amenityVotes: {} };
  expect(getAmenityEvidence(place, 'indoor').source).toBe(expectedSource);
});

describe('matchesPlaceFilters', () => {
  const zoo = { category: 'zoo', ageBands: ['3-5'], sourceAmenities: { step_free: true } };

  test.each([
    ['any listed category matches', zoo, { categories: ['park', 'zoo'] }, true],
    ['any listed interest matches', zoo, { interests: ['art', 'animals'] }, true],
    ['every age band is required', zoo, { ageBands: ['0-2', '3-5'] }, false],
    ['an unknown need does not match', zoo, { needs: ['step_free', 'quiet_space'] }, false],
    ['every group is required', zoo, { categories: ['zoo'], isFree: true }, false],
    ['toilets are absent by default', { category: 'toilets' }, {}, false],
    ['toilets appear when asked for', { category: 'toilets' }, { categories: ['toilets'] }, true],
    ['a minimum score excludes New', { reviewTotals: createReviewTotals(10, 2) }, { minScore: 1 }, false],
    [
      'a mean of 3.96 meets a minimum of 4',
      { reviewTotals: createReviewTotals(99, 25) },
      { minScore: 4 },
      true,
    ],
  ])('%s', (_title, place, filters, isMatch) => {
    expect(matchesPlaceFilters(createSummary(place), { ...EMPTY_FILTERS, ...filters })).toBe(isMatch);
  });

  test.each([
    ['open', true],
    ['daylight', true],
    ['closed', false],
    ['unknown', false],
  ])('"open now" on a place that is %s gives %s', (status, isMatch) => {
    const place = createSummary({}, { status, changesAt: null });
    expect(matchesPlaceFilters(place, { ...EMPTY_FILTERS, isOpenNow: true })).toBe(isMatch);
  });
});

describe('findMostRestrictiveFilter', () => {
  const filters = { ...EMPTY_FILTERS, categories: ['playground'], needs: ['quiet_space'] };
  const createCounter = (places) => (candidateFilters) =>
    places.filter((place) => matchesPlaceFilters(place, candidateFilters)).length;

  test('names the group whose removal restores the most places', () => {
    const quietZoo = createSummary({ category: 'zoo', sourceAmenities: { quiet_space: true } });
    const places = [createSummary(), createSummary(), quietZoo];
    expect(findMostRestrictiveFilter(filters, createCounter(places))).toBe('needs');
  });

  test('names no group in an empty area', () => {
    expect(findMostRestrictiveFilter(filters, createCounter([]))).toBeNull();
  });
});

describe('getOpenStateAt', () => {
  const lateHours = [
    { start: 0, end: 120 },
    { start: 1080, end: 1440 },
  ];
  const dayHours = [{ start: 540, end: 1020 }];
  const allDay = [{ start: 0, end: 1440 }];

  test.each([
    ['before opening', dayHours, 539, 'closed', '09:00'],
    ['at opening', dayHours, 540, 'open', '17:00'],
    ['at closing', dayHours, 1020, 'closed', '09:00'],
    ['hours past midnight', lateHours, 1200, 'open', '02:00'],
    ['always open', allDay, 0, 'open', null],
    ['closed for days', [], 600, 'closed', null],
  ])('%s', (_title, intervals, minuteOfDay, status, changesAt) => {
    const schedule = {
      source: 'hours',
      intervalsByDate: { '2027-01-11': intervals, '2027-01-12': intervals },
    };
    expect(getOpenStateAt(schedule, '2027-01-11', minuteOfDay)).toEqual({ status, changesAt });
  });
});
