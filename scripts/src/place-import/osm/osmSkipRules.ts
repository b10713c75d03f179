import type { Category } from '@kinroam/domain/places';
import type { SkipReason } from '../importSummary';
import type { OsmTags } from './osmElements';
import { matchesAnyTag, parseAge, type TagMatcher } from './osmTags';

const MIN_ADULT_ONLY_AGE = 16;
const RESTRICTED_ACCESS_PATTERN =
  /^no$|private|permit|resident|member|student|employee|staff|military|restricted|emergency/i;
const LIFECYCLE_STATES = ['disused', 'abandoned', 'demolished', 'closed', 'construction', 'proposed'];
const FEATURE_KEYS = ['amenity', 'leisure', 'tourism'];
const CLOSED_HOURS_PATTERN = /^"?(closed|off)\b[^;,]*$/i;

const ADULT_TAGS: TagMatcher = {
  amenity: ['bar', 'pub', 'nightclub', 'casino', 'gambling', 'stripclub', 'brothel', 'hookah_lounge'],
  leisure: ['adult_gaming_centre'],
  craft: ['brewery', 'distillery', 'winery'],
  industrial: ['brewery', 'distillery'],
  shop: ['erotic', 'cannabis', 'alcohol', 'wine', 'tobacco', 'bookmaker'],
  cuisine: ['shisha', 'hookah', 'cannabis'],
  museum: ['erotic', 'sex'],
  nudism: ['yes', 'designated', 'obligatory', 'customary', 'permissive'],
  adult: ['yes', 'only'],
  children: ['no'],
};

const PRIVATE_TAGS: TagMatcher = { 'garden:type': ['residential', 'private', 'school'], private: ['yes'] };
const CLOSED_TAGS: TagMatcher = { shop: ['vacant'], landuse: ['construction', 'brownfield'] };
const ENCLOSURE_TAGS: TagMatcher = { zoo: ['enclosure'], attraction: ['animal'] };

/** Per category, what mappers also put under its tags. */
const NON_OUTING_TAGS: Partial<Record<Category, TagMatcher>> = {
  park: {
    'garden:type': ['landscaping', 'flowerbed', 'bioswale', 'street_side', 'green_wall'],
    landuse: ['allotments', 'cemetery'],
    amenity: ['grave_yard'],
    historic: ['memorial'],
  },
  theme_park: { shop: ['travel_agency'] },
  library: { library: ['academic', 'university', 'research', 'school'] },
  attraction: {
    sport: ['scuba_diving'],
    natural: ['reef'],
    historic: ['memorial', 'boundary_stone', 'tomb', 'milestone', 'wayside_cross'],
    landuse: ['cemetery'],
    amenity: ['grave_yard', 'parking', 'bank', 'fast_food', 'school', 'university', 'college', 'prison'],
  },
};

/** Anything can be tagged as an attraction, so one needs evidence that it is a known or managed sight. */
const SIGHT_KEYS = ['wikidata', 'wikipedia', 'website', 'opening_hours', 'fee', 'attraction', 'natural'];
const SIGHT_TAGS: TagMatcher = {
  leisure: ['miniature_golf', 'maze'],
  waterway: ['waterfall'],
  historic: ['castle', 'fort', 'ruins', 'archaeological_site', 'ship', 'locomotive'],
  man_made: ['lighthouse', 'windmill', 'watermill', 'tower', 'observatory'],
};

/** A customer of a zoo is any visitor, but these belong to a hotel or a shop. */
const CUSTOMER_FACILITIES: Category[] = ['swimming', 'toilets', 'beach'];

export function hasRestrictedAccess(tags: OsmTags): boolean {
  return RESTRICTED_ACCESS_PATTERN.test(tags.access ?? '') || matchesAnyTag(tags, PRIVATE_TAGS);
}

/** `disused:amenity=pub` on a café is its former use, so a prefix counts only with the current value. */
function hasLifecycleState(tags: OsmTags, state: string): boolean {
  if (tags[state] === 'yes') return true;
  return FEATURE_KEYS.some((key) => tags[key] !== undefined && tags[`${state}:${key}`] === tags[key]);
}

function isClosed(tags: OsmTags): boolean {
  return (
    LIFECYCLE_STATES.some((state) => hasLifecycleState(tags, state)) ||
    matchesAnyTag(tags, CLOSED_TAGS) ||
    CLOSED_HOURS_PATTERN.test(tags.opening_hours ?? '') ||
    Date.parse(tags.end_date ?? '') < Date.now()
  );
}

function isAdultOnly(tags: OsmTags): boolean {
  return matchesAnyTag(tags, ADULT_TAGS) || (parseAge(tags.min_age) ?? 0) >= MIN_ADULT_ONLY_AGE;
}

function isSight(tags: OsmTags): boolean {
  if (tags.shop ?? tags.office) return false;
  return SIGHT_KEYS.some((key) => key in tags) || matchesAnyTag(tags, SIGHT_TAGS);
}

export function getOsmSkipReason(tags: OsmTags, category: Category): SkipReason | null {
  if (hasRestrictedAccess(tags)) return 'private';
  if (isClosed(tags)) return 'closed';
  if (isAdultOnly(tags)) return 'adult';
  if (matchesAnyTag(tags, ENCLOSURE_TAGS)) return 'part_of_larger_place';
  if (tags.access?.startsWith('customer') && CUSTOMER_FACILITIES.includes(category)) return 'customers_only';
  if (matchesAnyTag(tags, NON_OUTING_TAGS[category] ?? {})) return 'not_an_outing';
  if (category === 'attraction' && !isSight(tags)) return 'not_an_outing';
  return null;
}
