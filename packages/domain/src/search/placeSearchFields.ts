import type { Category, PlaceListing } from '../places';
import { getPrefix, getSearchWords } from './searchText';

const MIN_PREFIX_LENGTH = 3;
const MAX_PREFIX_LENGTH = 8;
/** In a key of several words, each word is cut to this length. */
const KEY_STEM_LENGTH = 4;
const MAX_INDEXED_NAME_WORDS = 6;
export const MAX_PLACE_SEARCH_KEYS = 200;

/** How far families travel for a category, which decides between places of the same name. */
export const CATEGORY_PROMINENCE: Record<Category, number> = {
  theme_park: 2,
  zoo: 2,
  aquarium: 2,
  museum: 1.5,
  attraction: 1.5,
  beach: 1.5,
  park: 1,
  swimming: 1,
  indoor_play: 1,
  library: 1,
  playground: 1,
  restaurant: 0,
  toilets: 0,
};

export type SearchablePlace = Pick<
  PlaceListing,
  'sourceId' | 'name' | 'isNameGenerated' | 'alternateNames' | 'category' | 'locality' | 'description'
> & { wikidataId?: string | null };

/** The fields of `places/{id}` that `searchPlaces` queries. */
export interface PlaceSearchFields {
  /** The place's rank under each of its keys. Ordering by one key also selects the places that have it. */
  searchRanks: Record<string, number>;
}

function listWordPrefixes(word: string): string[] {
  const prefixes = [];
  for (let length = MIN_PREFIX_LENGTH; length <= MAX_PREFIX_LENGTH; length++) {
    prefixes.push(getPrefix(word, length));
  }
  return prefixes;
}

function getSortedStems(words: string[]): string[] {
  return words.map((word) => getPrefix(word, KEY_STEM_LENGTH)).sort();
}

/** Every pair and triple of `words`, in the order that `getQuerySearchKey` uses. */
function listCombinationKeys(words: string[]): string[] {
  const stems = getSortedStems([...new Set(words)]);
  return stems.flatMap((first, firstIndex) => {
    const laterStems = stems.slice(firstIndex + 1);
    return laterStems.flatMap((second, secondIndex) => [
      `${first} ${second}`,
      ...laterStems.slice(secondIndex + 1).map((third) => `${first} ${second} ${third}`),
    ]);
  });
}

function listNameKeys(name: string, contextWords: string[]): string[] {
  const words = getSearchWords(name).slice(0, MAX_INDEXED_NAME_WORDS);
  return [...words.flatMap(listWordPrefixes), ...listCombinationKeys([...words, ...contextWords])];
}

/** Words that a query may add to the name, as in "prado museum madrid". */
function getPlaceContextWords(place: SearchablePlace): string[] {
  return getSearchWords(`${place.category} ${place.locality}`);
}

/** Families search for a resort, which only the descriptions of its parks name: "Theme park at Walt Disney World". */
export function getResortWords({ category, description }: SearchablePlace): string[] {
  return category === 'theme_park' ? getSearchWords(description).slice(0, MAX_INDEXED_NAME_WORDS) : [];
}

/** Wikidata numbered the best-known subjects first: Q160409 (Central Park) gives 6.6, and Q50000000 gives 1.6. */
function getWikidataBonus(id: string): number {
  if (!/^Q[1-9]\d*$/.test(id)) return 0;
  return Math.min(7, Math.max(1, 17 - 2 * Math.log10(Number(id.slice(1)))));
}

/** From 0 to 14. A Wikidata id, a description and translated names indicate a well-known place. */
export function getPlaceProminence(place: SearchablePlace): number {
  const wikidataBonus = getWikidataBonus(place.wikidataId ?? place.sourceId);
  const descriptionBonus = place.description === '' ? 0 : 1;
  const translationBonus = Math.min(4, Math.log2(1 + place.alternateNames.length));
  return CATEGORY_PROMINENCE[place.category] + wikidataBonus + descriptionBonus + translationBonus;
}

/**
 * Write these with every place, and again when its name or category changes. Among the places that share
 * a key, a short name ranks higher, because the query covers more of it.
 */
export function getPlaceSearchFields(place: SearchablePlace): PlaceSearchFields {
  if (place.isNameGenerated || place.category === 'toilets') return { searchRanks: {} };
  const keys = new Set([
    ...listNameKeys(place.name, getPlaceContextWords(place)),
    ...place.alternateNames.flatMap((name) => listNameKeys(name, [])),
    ...listCombinationKeys(getResortWords(place)),
  ]);
  const rank = getPlaceProminence(place) - getSearchWords(place.name).length;
  return {
    searchRanks: Object.fromEntries([...keys].slice(0, MAX_PLACE_SEARCH_KEYS).map((key) => [key, rank])),
  };
}

/** The key of the places that match `queryWords`. Of a long query, the last word often names the city. */
export function getQuerySearchKey(queryWords: string[]): string {
  if (queryWords.length === 1) return getPrefix(queryWords.join(''), MAX_PREFIX_LENGTH);
  return getSortedStems([...queryWords.slice(0, 2), ...queryWords.slice(2).slice(-1)]).join(' ');
}
