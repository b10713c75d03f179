import { z } from 'zod';
import { documentIdSchema } from '../callable';

export const suggestionModeSchema = z.enum(['weekend', 'holiday']);
export type SuggestionMode = z.infer<typeof suggestionModeSchema>;

export const SUGGESTION_RADIUS_METERS: Record<SuggestionMode, number> = { weekend: 25_000, holiday: 100_000 };

/** A place that the member reviewed within this many days is not suggested. */
export const RECENT_REVIEW_DAYS = 90;

const FAMILY_SCORE_WEIGHT = 0.4;
const NEEDS_WEIGHT = 0.3;
const AGE_WEIGHT = 0.2;
const DISTANCE_WEIGHT = 0.1;
const NEW_PLACE_FRACTION = 0.5;

export interface ScoreInputs {
  /** The displayed family score, or null for "New". */
  familyScore: number | null;
  metNeedCount: number;
  needCount: number;
  suitedChildCount: number;
  childCount: number;
}

/** An empty set of requirements is fully met. */
function getFraction(metCount: number, totalCount: number): number {
  return totalCount === 0 ? 1 : metCount / totalCount;
}

/** From 0 to 1. It has three decimals, so that near-equal places tie and interests decide between them. */
export function getSuggestionScore(
  inputs: ScoreInputs,
  distanceMeters: number,
  radiusMeters: number,
): number {
  const { familyScore, metNeedCount, needCount, suitedChildCount, childCount } = inputs;
  const score =
    FAMILY_SCORE_WEIGHT * (familyScore === null ? NEW_PLACE_FRACTION : (familyScore - 1) / 4) +
    NEEDS_WEIGHT * getFraction(metNeedCount, needCount) +
    AGE_WEIGHT * getFraction(suitedChildCount, childCount) +
    DISTANCE_WEIGHT * Math.max(0, 1 - distanceMeters / radiusMeters);
  return Math.round(score * 1_000) / 1_000;
}

export const suggestionRankSchema = z.object({
  placeId: documentIdSchema,
  score: z.number(),
  matchedInterestCount: z.int(),
  distanceMeters: z.number(),
});
export type SuggestionRank = z.infer<typeof suggestionRankSchema>;

/** Best first: by score, then matched interests, then distance. The id makes the order total. */
export function compareSuggestionRanks(first: SuggestionRank, second: SuggestionRank): number {
  return (
    second.score - first.score ||
    second.matchedInterestCount - first.matchedInterestCount ||
    first.distanceMeters - second.distanceMeters ||
    first.placeId.localeCompare(second.placeId)
  );
}
