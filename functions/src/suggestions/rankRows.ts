import { listFamilyInterests, listFamilyNeeds, type Child } from '@kinroam/domain/family';
import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import { AGE_BANDS, AMENITIES, INTERESTS, type Category } from '@kinroam/domain/places';
import {
  compareSuggestionRanks,
  getSuggestionScore,
  isSuggestedCategory,
  type ScoreInputs,
  type SuggestionRank,
} from '@kinroam/domain/suggestions';
import { getDistanceToExtent } from '@kinroam/domain/spatial';
import type { PlaceIndex } from '../places/placeIndex/openPlaceIndex';
import { toBitSet, type PlaceRow } from '../places/placeIndex/placeRow';
import { listLeavesInRadius } from '../places/placeIndex/rowQueries';

export interface RankingQuery {
  children: Child[];
  origin: Coordinates;
  /** Nothing beyond it is ranked, and the distance factor reaches 0 at it. */
  radiusMeters: number;
  excludedPlaceIds: ReadonlySet<string>;
  limitPerCategory: number;
  /** Only rows that rank after it are returned. */
  cursor?: SuggestionRank | null;
}

export interface RankedRow extends SuggestionRank {
  row: PlaceRow;
}

/** The best rows of one category so far. */
class TopRows {
  /** A row with a lower score cannot be among the best `limit`. */
  minScore = 0;
  private rows: RankedRow[] = [];

  constructor(private readonly limit: number) {}

  addRow(row: RankedRow): void {
    if (this.rows.push(row) < 2 * this.limit) return;
    this.rows = this.listRows();
    this.minScore = this.rows.at(-1)?.score ?? 0;
  }

  listRows(): RankedRow[] {
    return this.rows.sort(compareSuggestionRanks).slice(0, this.limit);
  }
}

function countBits(bits: number): number {
  return bits === 0 ? 0 : 1 + countBits(bits & (bits - 1));
}

/** The counts of `evaluatePlace`, on bit sets. */
function createRowMatcher(
  children: Child[],
): (row: PlaceRow) => ScoreInputs & { matchedInterestCount: number } {
  const needs = listFamilyNeeds({ children });
  const needBits = toBitSet(AMENITIES, needs);
  const interestBits = toBitSet(INTERESTS, listFamilyInterests({ children }));
  const childAgeBits = children.map(({ ageBand }) => toBitSet(AGE_BANDS, [ageBand]));
  return (row) => ({
    familyScore: row.score,
    metNeedCount: countBits(row.amenityBits & needBits),
    needCount: needs.length,
    suitedChildCount: childAgeBits.reduce((count, bit) => count + countBits(row.ageBandBits & bit), 0),
    childCount: children.length,
    matchedInterestCount: countBits(row.interestBits & interestBits),
  });
}

/**
 * The best `limitPerCategory` rows of each suggested category, merged best first. The result is exact, so its
 * first `limitPerCategory` rows are also the best overall.
 */
export async function rankRows(index: PlaceIndex, query: RankingQuery): Promise<RankedRow[]> {
  const { children, origin, radiusMeters, excludedPlaceIds, limitPerCategory, cursor } = query;
  const matchRow = createRowMatcher(children);
  const topRowsByCategory = new Map<Category, TopRows>();
  const leaves = listLeavesInRadius(index.leaves, origin, radiusMeters).map(({ leaf }) => leaf);

  for (const { entry, content: rows } of await index.loadRows(leaves)) {
    const minDistanceMeters = getDistanceToExtent(origin, entry.extent);
    for (const row of rows) {
      if (!isSuggestedCategory(row.category)) continue;
      const topRows = topRowsByCategory.get(row.category) ?? new TopRows(limitPerCategory);
      const match = matchRow(row);
      // The score at the leaf's nearest point is an upper bound, which rejects most rows without trigonometry.
      if (getSuggestionScore(match, minDistanceMeters, radiusMeters) < topRows.minScore) continue;

      const distanceMeters = getDistanceMeters(origin, row);
      const score = getSuggestionScore(match, distanceMeters, radiusMeters);
      if (distanceMeters > radiusMeters || score < topRows.minScore || excludedPlaceIds.has(row.id)) continue;
      const { matchedInterestCount } = match;
      const rankedRow = { row, placeId: row.id, score, matchedInterestCount, distanceMeters };
      if (cursor && compareSuggestionRanks(rankedRow, cursor) <= 0) continue;
      topRows.addRow(rankedRow);
      topRowsByCategory.set(row.category, topRows);
    }
  }
  return [...topRowsByCategory.values()]
    .flatMap((topRows) => topRows.listRows())
    .sort(compareSuggestionRanks);
}
