export const MIN_REVIEW_COUNT_FOR_SCORE = 3;

/** The mean to one decimal, or null ("New") below the review threshold. Sub-scores use the same rule. */
export function getDisplayedScore(scoreSum: number, reviewCount: number): number | null {
  if (reviewCount < MIN_REVIEW_COUNT_FOR_SCORE) return null;
  return Math.round((scoreSum * 10) / reviewCount) / 10;
}
