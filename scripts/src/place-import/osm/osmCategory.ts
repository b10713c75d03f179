import type { Category } from '@kinroam/domain/places';
import { correctCategory } from '../correctCategory';
import type { OsmTags } from './osmElements';
import { matchesAnyTag, type TagMatcher } from './osmTags';

/** The first match wins, so a park that is also tagged as an attraction is a park. */
const CATEGORY_MATCHERS: [Category, TagMatcher][] = [
  ['aquarium', { tourism: ['aquarium'] }],
  ['zoo', { tourism: ['zoo'] }],
  ['theme_park', { tourism: ['theme_park'] }],
  ['museum', { tourism: ['museum'], amenity: ['planetarium'] }],
  ['playground', { leisure: ['playground'] }],
  ['indoor_play', { leisure: ['indoor_play', 'trampoline_park'] }],
  ['swimming', { leisure: ['swimming_pool', 'water_park', 'swimming_area'], amenity: ['swimming_pool'] }],
  ['beach', { natural: ['beach'] }],
  ['library', { amenity: ['library'] }],
  ['restaurant', { amenity: ['restaurant', 'cafe', 'ice_cream'] }],
  ['toilets', { amenity: ['toilets'] }],
  ['park', { leisure: ['park', 'garden', 'nature_reserve'], boundary: ['national_park'] }],
  ['attraction', { tourism: ['attraction'], leisure: ['miniature_golf', 'maze'] }],
];

/** Mappers also use `tourism=theme_park` for these, and for a single ride, which has an `attraction` tag. */
const MINOR_AMUSEMENT_TAGS: TagMatcher = {
  leisure: ['miniature_golf', 'maze', 'indoor_play', 'trampoline_park', 'water_park', 'playground'],
};

function getTaggedCategory(tags: OsmTags): Category | null {
  if (tags.tourism === 'theme_park' && (tags.attraction || matchesAnyTag(tags, MINOR_AMUSEMENT_TAGS))) {
    return getTaggedCategory({ ...tags, tourism: 'attraction' });
  }
  if (tags.leisure === 'sports_centre' && tags.sport === 'swimming') return 'swimming';
  if (tags.leisure === 'playground' && tags.indoor === 'yes' && tags.name) return 'indoor_play';
  return CATEGORY_MATCHERS.find(([, matcher]) => matchesAnyTag(tags, matcher))?.[0] ?? null;
}

export function getOsmCategory(tags: OsmTags): Category | null {
  const category = getTaggedCategory(tags);
  return category && correctCategory(category, tags.name ?? '');
}
