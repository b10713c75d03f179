import type { Coordinates } from '@kinroam/domain/geo';
import { CATEGORIES, type Category } from '@kinroam/domain/places';
import { getSearchWords } from '@kinroam/domain/search';
import { EXACT_MATCH_SCORE, getProximity, PREFIX_MATCH_SCORE } from './ranking';

const BASE_SCORE = 2;
const PROMINENCE_WEIGHT = 0.4;
/** How much a category word of the name counts when the query omits it, as "Zoo" for "central park". */
const OMITTED_CATEGORY_WORD_WEIGHT = 0.5;
const PROXIMITY_WEIGHT = 5;
const HALF_PROXIMITY_METERS = 10_000;
/** Scripts that do not separate words, where a query may start anywhere in the name. */
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;
/** Toilets are named after what encloses them, and appear only when the query asks for them. */
const TOILET_PATTERN = /^toil/;
const CATEGORY_WORDS = new Map(CATEGORIES.map((category) => [category, getSearchWords(category)]));

export interface PlaceCandidate extends Coordinates {
  category: Category;
  reviewCount: number;
  prominence: number;
  /** The search words of the name and of each alternate name. */
  wordsByName: string[][];
  resortWords: string[];
  locationWords: string[];
}

function matchesWord(queryWord: string, word: string): boolean {
  if (word.startsWith(queryWord) || queryWord === `${word}s`) return true;
  return word.includes(queryWord) && UNSPACED_SCRIPT_PATTERN.test(queryWord);
}

function matchesAnyWord(queryWord: string, words: string[]): boolean {
  return words.some((word) => matchesWord(queryWord, word));
}

/** The fraction of the name that the query spells out. "Louvre" covers most of "Louvre Museum". */
function getNameCoverage(queryWords: string[], nameWords: string[], categoryWords: string[]): number {
  let coveredLength = 0;
  let totalLength = 0;
  for (const word of nameWords) {
    const matchedLength = queryWords.find((queryWord) => matchesWord(queryWord, word))?.length ?? 0;
    const isOmittedCategory = matchedLength === 0 && categoryWords.includes(word);
    coveredLength += Math.min(matchedLength, word.length);
    totalLength += word.length * (isOmittedCategory ? OMITTED_CATEGORY_WORD_WEIGHT : 1);
  }
  return coveredLength / Math.max(1, totalLength);
}

/**
 * Null unless each query word matches the name, the category or the location. A query of only location
 * words asks for the region and not for each place in it.
 */
function scoreName(queryWords: string[], nameWords: string[], candidate: PlaceCandidate): number | null {
  const categoryWords = CATEGORY_WORDS.get(candidate.category) ?? [];
  const otherWords = queryWords.filter(
    (word) => !matchesAnyWord(word, nameWords) && !matchesAnyWord(word, categoryWords),
  );
  if (otherWords.length === queryWords.length) return null;
  if (!otherWords.every((word) => matchesAnyWord(word, candidate.locationWords))) return null;
  // "basel" asks for the city before it asks for "Basel Zoo".
  if (queryWords.every((word) => candidate.locationWords.includes(word))) return PREFIX_MATCH_SCORE;
  const coverage = getNameCoverage(queryWords, nameWords, categoryWords);
  return PREFIX_MATCH_SCORE + (EXACT_MATCH_SCORE - PREFIX_MATCH_SCORE) * coverage;
}

/** Null when `candidate` does not match `queryWords`. */
export function scorePlace(
  candidate: PlaceCandidate,
  queryWords: string[],
  origin: Coordinates | null,
): number | null {
  if (candidate.category === 'toilets' && !queryWords.some((word) => TOILET_PATTERN.test(word))) return null;
  const nameScores = candidate.wordsByName.flatMap((words) => scoreName(queryWords, words, candidate) ?? []);
  if (queryWords.every((word) => matchesAnyWord(word, candidate.resortWords)))
    nameScores.push(PREFIX_MATCH_SCORE);
  if (nameScores.length === 0) return null;
  const prominence = candidate.prominence + Math.log10(1 + candidate.reviewCount);
  const proximity = getProximity(origin, candidate, HALF_PROXIMITY_METERS);
  return BASE_SCORE + Math.max(...nameScores) + PROMINENCE_WEIGHT * prominence + PROXIMITY_WEIGHT * proximity;
}
