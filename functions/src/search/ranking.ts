import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';

/** Regions and places are scored on one scale, where a point equals a tenfold population. */
export interface Scored<Value> {
  value: Value;
  score: number;
}

export const EXACT_MATCH_SCORE = 5;
export const PREFIX_MATCH_SCORE = 3;

/** 1 at the origin, 0.5 at `halfScoreMeters`, and 0 without an origin. */
export function getProximity(
  origin: Coordinates | null,
  target: Coordinates,
  halfScoreMeters: number,
): number {
  return origin ? 1 / (1 + Math.sqrt(getDistanceMeters(origin, target) / halfScoreMeters)) : 0;
}

export function selectBest<Value>(candidates: Scored<Value>[], limit: number): Scored<Value>[] {
  return candidates.toSorted((first, second) => second.score - first.score).slice(0, limit);
}
