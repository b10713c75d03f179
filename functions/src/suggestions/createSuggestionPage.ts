import type { RequestOf } from '@kinroam/domain/callable';
import {
  evaluatePlace,
  SUGGESTION_PAGE_SIZE,
  SUGGESTION_RADIUS_METERS,
  suggestionRankSchema,
  type getSuggestionsContract,
  type Suggestion,
  type SuggestionPage,
} from '@kinroam/domain/suggestions';
import type { PlaceIndex } from '../places/placeIndex/openPlaceIndex';
import { toRowSummary } from '../places/placeIndex/placeRow';
import { rankRows, type RankedRow } from './rankRows';

interface PageQuery extends Omit<RequestOf<typeof getSuggestionsContract>, 'tripPlaceIds'> {
  excludedPlaceIds: ReadonlySet<string>;
  timestamp: number;
}

/** The best row of each category, except that of the best row overall. Matched interests come first. */
function listHighlightRows(rankedRows: RankedRow[]): RankedRow[] {
  const categories = new Set(rankedRows.map(({ row }) => row.category));
  return [...categories]
    .slice(1)
    .flatMap((category) => rankedRows.find(({ row }) => row.category === category) ?? [])
    .sort((first, second) => second.matchedInterestCount - first.matchedInterestCount);
}

export async function createSuggestionPage(index: PlaceIndex, query: PageQuery): Promise<SuggestionPage> {
  const { children, categories, cursor, timestamp } = query;
  const radiusMeters = SUGGESTION_RADIUS_METERS[query.mode];
  const allRows = await rankRows(index, {
    ...query,
    radiusMeters,
    limitPerCategory: SUGGESTION_PAGE_SIZE + 1,
  });
  const rankedRows = allRows.filter(({ row }) => categories.includes(row.category));
  const pageRows = rankedRows.slice(0, SUGGESTION_PAGE_SIZE);
  const highlightRows = cursor === null ? listHighlightRows(rankedRows) : [];

  function toSuggestion({ row, distanceMeters }: RankedRow): Suggestion {
    const place = toRowSummary(row, timestamp);
    return { place, ...evaluatePlace(place, { children, distanceMeters, radiusMeters }) };
  }

  return {
    suggestions: pageRows.map(toSuggestion),
    highlights: highlightRows.map(toSuggestion).filter(({ reasons }) => reasons.suitedAgeBands.length > 0),
    nextCursor: rankedRows.length > pageRows.length ? suggestionRankSchema.parse(pageRows.at(-1)) : null,
  };
}
