import {
  AGE_BANDS,
  getCategoryDefaults,
  MAX_PLACE_NAME_LENGTH,
  type AgeBand,
  type Category,
} from '@kinroam/domain/places';
import { parseWikidataId, type PlaceCandidate } from '../placeCandidate';
import { inferInterests } from '../placeInterests';
import {
  cleanText,
  listAlternateNames,
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  truncateText,
} from '../placeText';
import { isGenericName } from '../screening/screenText';
import { getOsmAmenities, hasFamilySignal } from './osmAmenities';
import type { OsmTags } from './osmElements';
import type { OsmGeometry } from './osmGeometry';
import { parseAge } from './osmTags';

/** OpenStreetMap stores coordinates to seven decimals. */
const COORDINATE_DECIMALS = 7;
const ALTERNATE_NAME_KEYS = ['name', 'name:en', 'int_name', 'alt_name', 'official_name', 'short_name'];
const TRANSLATED_NAME_KEYS = ['es', 'fr', 'de', 'it', 'pt', 'zh', 'ja'].map((language) => `name:${language}`);
const TOPIC_KEYS = ['name', 'name:en', 'museum', 'historic', 'natural', 'leisure', 'attraction', 'amenity'];

function readTag(tags: OsmTags, key: string): string {
  const value = tags[key];
  return value === undefined ? '' : cleanText(value);
}

/** The name on the sign, unless a reader of the English interface could not read it. Empty if generic. */
export function getOsmName(tags: OsmTags): string {
  const localName = readTag(tags, 'name');
  const name = /\p{Script=Latin}/u.test(localName) ? localName : readTag(tags, 'name:en') || localName;
  return isGenericName(name) ? '' : truncateText(name, MAX_PLACE_NAME_LENGTH);
}

function formatAddress(tags: OsmTags): string {
  const street = readTag(tags, 'addr:street') || readTag(tags, 'addr:place');
  if (street === '') return readTag(tags, 'addr:full');
  const streetLine = cleanText(`${readTag(tags, 'addr:housenumber')} ${street}`);
  const parts = [streetLine, readTag(tags, 'addr:city'), readTag(tags, 'addr:postcode')];
  return parts.filter((part) => part !== '').join(', ');
}

function overlapsAges(ageBand: AgeBand, minAge = 0, maxAge = Infinity): boolean {
  const [youngest = 0, oldest = Infinity] = ageBand.split('-').map((age) => parseInt(age));
  return oldest >= minAge && youngest <= maxAge;
}

/** A stated `max_age` replaces the category's range, while a `min_age` alone only narrows it. */
function getAgeBands(tags: OsmTags, category: Category): AgeBand[] {
  const defaultBands = getCategoryDefaults(category).ageBands;
  const [minAge, maxAge] = [parseAge(tags.min_age), parseAge(tags.max_age)];
  const allowedBands = AGE_BANDS.filter((band) => overlapsAges(band, minAge, maxAge));
  if (allowedBands.length === 0) return defaultBands;
  if (maxAge !== undefined) return allowedBands;

  const typicalBands = allowedBands.filter(
    (band) => defaultBands.includes(band) || (band === '0-2' && tags.baby === 'yes'),
  );
  return typicalBands.length > 0 ? typicalBands : allowedBands;
}

export function createOsmCandidate(
  sourceId: string,
  tags: OsmTags,
  category: Category,
  { position, outline }: OsmGeometry,
): PlaceCandidate {
  const name = getOsmName(tags);
  const otherNames = [...ALTERNATE_NAME_KEYS, ...TRANSLATED_NAME_KEYS].map((key) => readTag(tags, key));
  const description = readTag(tags, 'description:en') || readTag(tags, 'description');
  return {
    sourceId,
    sourceIds: [sourceId],
    wikidataId: parseWikidataId(tags.wikidata),
    name,
    isNameGenerated: false,
    alternateNames: name === '' ? [] : listAlternateNames(name, otherNames),
    category,
    lat: Number(position.lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(position.lng.toFixed(COORDINATE_DECIMALS)),
    address: truncateText(formatAddress(tags), MAX_ADDRESS_LENGTH),
    countryCode: '',
    description: truncateText(description, MAX_DESCRIPTION_LENGTH),
    sourceAmenities: getOsmAmenities(tags),
    photoUrls: [],
    ageBands: getAgeBands(tags, category),
    interests: inferInterests(category, TOPIC_KEYS.map((key) => tags[key]).join(' ')),
    openingHours: readTag(tags, 'opening_hours') || null,
    outline,
    requiresNearbyPlayground: category === 'restaurant' && !hasFamilySignal(tags),
  };
}
