import type { Child } from '../family';
import { getDistanceMeters } from '../geo';
import type { OpeningSchedule, PlaceSnapshot } from '../places';
import type { TripSettings } from '../trips';

/** A suggested place that the planner may choose. */
export interface Candidate {
  place: PlaceSnapshot;
  /** The suggestion score. */
  score: number;
  matchedInterestCount: number;
  hasListedHours: boolean;
  /** Called only for the few candidates that are tried, because expanding opening hours is slow. */
  getSchedule(date: string): OpeningSchedule | null;
}

/** What is fixed while one day is planned. */
export interface DayContext {
  date: string;
  settings: TripSettings;
  children: Child[];
}

/** Two listings of one kind within this distance are usually one place, or parts of one. */
const DUPLICATE_RADIUS_METERS = 150;
/** The same, for a zoo and its aquarium. */
export const MAX_DUPLICATE_RADIUS_METERS = 500;

function isAnimalPark({ category }: PlaceSnapshot): boolean {
  return category === 'zoo' || category === 'aquarium';
}

/** A natural history museum and its aquarium are often listed separately. */
function isExhibition({ category }: PlaceSnapshot): boolean {
  return category === 'museum' || category === 'aquarium';
}

export function isMeal({ category }: PlaceSnapshot): boolean {
  return category === 'restaurant';
}

export function isIndoor({ amenities }: PlaceSnapshot): boolean {
  return amenities.includes('indoor');
}

/** The children whom none of `places` suits. A meal does not count. */
export function listUnservedChildren(places: PlaceSnapshot[], children: Child[]): Child[] {
  return children.filter(
    ({ ageBand }) => !places.some((place) => !isMeal(place) && place.ageBands.includes(ageBand)),
  );
}

/** Whether a parent would see `second` as a repeat of `first`. That includes two branches of a chain. */
export function isRepeat(first: PlaceSnapshot, second: PlaceSnapshot): boolean {
  if (first.name === second.name) return true;
  if (isAnimalPark(first) && isAnimalPark(second))
    return getDistanceMeters(first, second) <= MAX_DUPLICATE_RADIUS_METERS;
  const isSameKind = first.category === second.category || (isExhibition(first) && isExhibition(second));
  return isSameKind && !isMeal(first) && getDistanceMeters(first, second) <= DUPLICATE_RADIUS_METERS;
}

export function excludeRepeats<Item extends Candidate>(candidates: Item[], places: PlaceSnapshot[]): Item[] {
  return candidates.filter((candidate) => !places.some((place) => isRepeat(place, candidate.place)));
}
