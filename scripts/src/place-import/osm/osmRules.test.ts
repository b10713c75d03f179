import { createImportContext } from '../importContext';
import { getOsmCategory } from './osmCategory';
import { convertOsmFeatures } from './readOsmFile';

const PLAYGROUND = { leisure: 'playground' };

function convertNode(tags) {
  const { summary } = createImportContext(() => {});
  const geometry = { position: { lat: 1, lng: 2 }, outline: null };
  const { candidates } = convertOsmFeatures([{ sourceId: 'node/1', tags, geometry }], summary);
  return { candidate: candidates[0], skipReason: Object.keys(summary.skipCounts)[0] };
}

test.each([
  ...['private', 'no', 'permit', 'residents'].map((access) => [{ ...PLAYGROUND, access }, 'private']),
  [{ ...PLAYGROUND, disused: 'yes' }, 'closed'],
  [{ ...PLAYGROUND, opening_hours: 'closed' }, 'closed'],
  [{ ...PLAYGROUND, end_date: '2015' }, 'closed'],
  [{ ...PLAYGROUND, min_age: '16' }, 'adult'],
  [{ natural: 'beach', nudism: 'designated' }, 'adult'],
  [{ tourism: 'attraction', attraction: 'animal', name: 'Lions' }, 'part_of_larger_place'],
  [{ tourism: 'attraction', name: 'Fire Pump' }, 'not_an_outing'],
  [{ leisure: 'swimming_pool', access: 'customers', name: 'Lagoon' }, 'customers_only'],
  [{ leisure: 'park' }, 'unnamed'],
  [{ leisure: 'swimming_pool', name: 'Pool' }, 'unnamed'],
])('%j is skipped as %s', (tags, expectedReason) => {
  expect(convertNode(tags).skipReason).toBe(expectedReason);
});

test.each([
  { amenity: 'cafe', name: 'Anchor', 'disused:amenity': 'pub' },
  { tourism: 'museum', name: 'Mill', opening_hours: 'Tu-Su 10:00-17:00; Mo off' },
  { tourism: 'zoo', name: 'City Zoo', access: 'customers' },
])('%j is kept', (tags) => {
  expect(convertNode(tags).candidate).toBeDefined();
});

test.each([
  ['yes', { step_free: true, stroller_friendly: true }],
  ['limited', {}],
  ['no', { step_free: false }],
])('wheelchair=%s gives %j', (wheelchair, expectedAmenities) => {
  expect(convertNode({ ...PLAYGROUND, wheelchair }).candidate.sourceAmenities).toEqual(expectedAmenities);
});

test.each([
  [{ max_age: '5' }, ['0-2', '3-5']],
  [{ min_age: '6' }, ['6-9', '10-12']],
  [{ min_age: '8', max_age: '14' }, ['6-9', '10-12', '13+']],
])('a playground with %j suits %j', (ages, expectedBands) => {
  expect(convertNode({ ...PLAYGROUND, ...ages }).candidate.ageBands).toEqual(expectedBands);
});

test('the subject of a museum becomes an interest', () => {
  expect(convertNode({ tourism: 'museum', name: 'Depot', museum: 'railway' }).candidate.interests).toEqual([
    'vehicles',
  ]);
});

test('the English name replaces a name in another script, which stays searchable', () => {
  const { candidate } = convertNode({ leisure: 'park', name: '上野公園', 'name:en': 'Ueno Park' });
  expect(candidate).toMatchObject({ name: 'Ueno Park', alternateNames: ['上野公園'] });
});

test.each([
  [{}, 'theme_park'],
  [{ leisure: 'park' }, 'theme_park'],
  [{ leisure: 'miniature_golf' }, 'attraction'],
  [{ attraction: 'big_wheel' }, 'attraction'],
  [{ leisure: 'water_park' }, 'swimming'],
  [{ leisure: 'trampoline_park' }, 'indoor_play'],
])('a theme park with %j has the category %s', (tags, expectedCategory) => {
  expect(getOsmCategory({ tourism: 'theme_park', ...tags })).toBe(expectedCategory);
});
