import type { Coordinates } from '@kinroam/domain/geo';
import { getSearchWords, hasWordWithPrefix, normalizeSearchText, type Region } from '@kinroam/domain/search';
import { listAbbreviationVariants } from './abbreviations';
import { listEnglishCountryNames } from './countryNames';
import { EXACT_MATCH_SCORE, getProximity, PREFIX_MATCH_SCORE, type Scored } from './ranking';
import type { RegionRow } from './regionStore';

const PROXIMITY_WEIGHT = 3.5;
const HALF_PROXIMITY_METERS = 150_000;
/** GeoNames lists obscure and former names too, so only a complete one counts for much. */
const ALTERNATE_EXACT_SCORE = 4;
const ALTERNATE_PREFIX_SCORE = 1;
const MIN_WELL_KNOWN_POPULATION = 100_000;
/** A city outranks the larger division or country of the same name. */
const KIND_PENALTIES: Record<Region['kind'], number> = { city: 0, country: 1, division: 0.5 };
/** Without a limit, the state of New York would outrank the city. */
const MAX_DIVISION_POPULATION = 2_000_000;

/** The words that may follow the name, as in "paris texas", "san francisco ca" or "vancouver bc". */
function listQualifierWords({ divisionName, divisionCode, countryCode }: RegionRow): string[] {
  const divisionWords = getSearchWords(divisionName ?? '');
  const divisionInitials = divisionWords.map((word) => word.charAt(0)).join('');
  const otherNames = [divisionCode, countryCode, ...listEnglishCountryNames(countryCode)];
  return [...divisionWords, divisionInitials, ...normalizeSearchText(otherNames.join(' ')).split(' ')];
}

function isQualifiedName(row: RegionRow, searchName: string, query: string): boolean {
  if (!query.startsWith(`${searchName} `)) return false;
  const qualifierWords = listQualifierWords(row);
  return getSearchWords(query.slice(searchName.length)).every((word) =>
    hasWordWithPrefix(qualifierWords, word),
  );
}

function listPrimaryNames(row: RegionRow): string[] {
  const primaryName = normalizeSearchText(row.name);
  return [primaryName, ...listAbbreviationVariants(primaryName)];
}

function scoreName(row: RegionRow, searchName: string, query: string): number {
  const isExact = searchName === query || isQualifiedName(row, searchName, query);
  if (!isExact && !searchName.startsWith(query)) return 0;
  if (listPrimaryNames(row).includes(searchName)) {
    return isExact ? EXACT_MATCH_SCORE : PREFIX_MATCH_SCORE;
  }
  return isExact ? ALTERNATE_EXACT_SCORE : ALTERNATE_PREFIX_SCORE;
}

/** When `query` is the name of a region, omits the towns that have it only as an alternate: Waupun was once "Madrid". */
export function omitObscureMatches(matches: Scored<RegionRow>[], query: string): Scored<RegionRow>[] {
  if (!matches.some(({ value: row }) => listPrimaryNames(row).includes(query))) return matches;
  return matches.filter(
    ({ value: row }) =>
      row.kind !== 'city' ||
      row.population >= MIN_WELL_KNOWN_POPULATION ||
      listPrimaryNames(row).some((name) => scoreName(row, name, query) > 0),
  );
}

/** Null when `row` does not match the normalized `query`. */
export function scoreRegion(row: RegionRow, query: string, origin: Coordinates | null): number | null {
  const nameScore = Math.max(0, ...row.searchNames.map((searchName) => scoreName(row, searchName, query)));
  if (nameScore === 0) return null;
  const population =
    row.kind === 'division' ? Math.min(row.population, MAX_DIVISION_POPULATION) : row.population;
  const sizeScore = Math.log10(1 + population) - KIND_PENALTIES[row.kind];
  return nameScore + sizeScore + PROXIMITY_WEIGHT * getProximity(origin, row, HALF_PROXIMITY_METERS);
}
