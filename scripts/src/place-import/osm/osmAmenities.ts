import { AMENITIES, type Amenity, type PlaceListing } from '@kinroam/domain/places';
import type { OsmTags } from './osmElements';
import { matchesAnyTag, type TagMatcher } from './osmTags';

const ACCESSIBLE = ['yes', 'designated'];
const OFFERED = ['yes', 'only'];

const ALLERGY_DIET_TAGS: TagMatcher = {
  'diet:gluten_free': OFFERED,
  'diet:lactose_free': OFFERED,
  'diet:dairy_free': OFFERED,
  'diet:nut_free': OFFERED,
  'diet:egg_free': OFFERED,
};
const CHANGING_TABLE_TAGS: TagMatcher = { changing_table: ['yes'], diaper: ['yes', 'room', 'bench'] };

/** An amenity that matches neither side stays unknown, as `wheelchair=limited` does. */
const AMENITY_TAGS: Partial<Record<Amenity, { yes: TagMatcher; no?: TagMatcher }>> = {
  step_free: { yes: { wheelchair: ACCESSIBLE }, no: { wheelchair: ['no'] } },
  stroller_friendly: { yes: { wheelchair: ACCESSIBLE, stroller: ACCESSIBLE }, no: { stroller: ['no'] } },
  changing_table: { yes: CHANGING_TABLE_TAGS, no: { changing_table: ['no'], diaper: ['no'] } },
  allergy_aware: { yes: ALLERGY_DIET_TAGS },
  toilets: {
    yes: { toilets: ['yes'], 'toilets:wheelchair': ACCESSIBLE, amenity: ['toilets'] },
    no: { toilets: ['no'] },
  },
  cafe: { yes: { amenity: ['cafe'], cafe: ['yes'] } },
  indoor: {
    yes: { indoor: ['yes', 'room'], location: ['indoor'] },
    no: { indoor: ['no'], location: ['outdoor'], museum: ['open_air'] },
  },
  free_entry: { yes: { fee: ['no'] }, no: { fee: ['yes'] } },
  fenced: { yes: { barrier: ['fence', 'wall'], fenced: ['yes'] }, no: { fenced: ['no'] } },
};

const FAMILY_SIGNAL_TAGS: TagMatcher = {
  ...ALLERGY_DIET_TAGS,
  ...CHANGING_TABLE_TAGS,
  amenity: ['ice_cream'],
  ice_cream: ['yes'],
  kids_area: ['yes', 'designated', 'limited'],
  'kids_area:indoor': ['yes'],
  'kids_area:outdoor': ['yes'],
};

export function getOsmAmenities(tags: OsmTags): PlaceListing['sourceAmenities'] {
  const amenities: PlaceListing['sourceAmenities'] = {};
  for (const amenity of AMENITIES) {
    const { yes = {}, no = {} } = AMENITY_TAGS[amenity] ?? {};
    if (matchesAnyTag(tags, no)) amenities[amenity] = false;
    else if (matchesAnyTag(tags, yes)) amenities[amenity] = true;
  }
  return amenities;
}

export function hasFamilySignal(tags: OsmTags): boolean {
  const hasHighChair = /^(yes|[1-9]\d*)$/.test(tags.highchair ?? '');
  const servesIceCream = /ice_cream|gelato|frozen_yog/.test(tags.cuisine ?? '');
  return hasHighChair || servesIceCream || matchesAnyTag(tags, FAMILY_SIGNAL_TAGS);
}
