import { listFamilyNeeds, listSuitedChildren, type Child } from '../family';
import { getDistanceMeters, type Coordinates, type EstimatedTravelMode } from '../geo';
import type { Category, Need, PlaceSnapshot } from '../places';
import { isMeal, listUnservedChildren, type Candidate, type DayContext } from './candidates';
import { isMinorPlace } from './minorPlaces';

// A utility is a suggestion score, which is from 0 to 1, with these adjustments.

const MET_NEEDS_BONUS = 0.15;
const INTEREST_BONUS = 0.05;
const MAX_REWARDED_INTEREST_COUNT = 2;
const LISTED_HOURS_BONUS = 0.03;
const GENERATED_NAME_PENALTY = 0.02;
const MINOR_PLACE_PENALTY = 0.4;
const LIBRARY_PENALTY = 0.2;
const PLAY_AFTER_MUSEUM_BONUS = 0.2;
const SAME_CATEGORY_PENALTY = 0.4;
const SECOND_OUTING_PENALTY = 0.15;
/** Outweighs every other term, so that each child gets a stop whenever one fits. */
const UNSERVED_CHILD_PENALTY = 2;
const LEG_PENALTY_PER_METER: Record<EstimatedTravelMode, number> = { walking: 0.0004, driving: 0.00004 };

/** Outings that take hours and usually a ticket. One a day is enough. */
const OUTING_CATEGORIES: Category[] = ['museum', 'zoo', 'aquarium', 'theme_park', 'swimming', 'indoor_play'];

export interface RatedCandidate extends Candidate {
  /** What the place is worth to the family, wherever it is. */
  utility: number;
}

function getPlaceUtility(candidate: Candidate, needs: Need[]): number {
  const { place, score, matchedInterestCount, hasListedHours } = candidate;
  const metNeedCount = needs.filter((need) => place.amenities.includes(need)).length;
  return (
    score +
    (MET_NEEDS_BONUS * metNeedCount) / Math.max(1, needs.length) +
    INTEREST_BONUS * Math.min(matchedInterestCount, MAX_REWARDED_INTEREST_COUNT) +
    (hasListedHours ? LISTED_HOURS_BONUS : 0) -
    (place.isNameGenerated ? GENERATED_NAME_PENALTY : 0) -
    (isMinorPlace(place) ? MINOR_PLACE_PENALTY : 0) -
    (place.category === 'library' && matchedInterestCount === 0 ? LIBRARY_PENALTY : 0)
  );
}

/** Omits the candidates that suit no child or are known to lack a need of the family. */
export function rateCandidates(candidates: Candidate[], children: Child[]): RatedCandidate[] {
  const needs = listFamilyNeeds({ children });
  const isSuitable = ({ place }: Candidate): boolean =>
    (children.length === 0 || listSuitedChildren({ children }, place.ageBands).length > 0) &&
    !needs.some((need) => place.absentAmenities.includes(need));
  return candidates
    .filter(isSuitable)
    .map((candidate) => ({ ...candidate, utility: getPlaceUtility(candidate, needs) }));
}

export function getLegPenalty(from: Coordinates, to: Coordinates, travelMode: EstimatedTravelMode): number {
  return getDistanceMeters(from, to) * LEG_PENALTY_PER_METER[travelMode];
}

/** A meal may come between the two. */
export function isPlayAfterMuseum(place: PlaceSnapshot, earlierPlaces: PlaceSnapshot[]): boolean {
  if (place.category !== 'playground') return false;
  return earlierPlaces.filter((earlierPlace) => !isMeal(earlierPlace)).at(-1)?.category === 'museum';
}

export function getVarietyPenalty({ category }: PlaceSnapshot, otherPlaces: PlaceSnapshot[]): number {
  const sameCategoryCount = otherPlaces.filter((other) => other.category === category).length;
  const isSecondOuting =
    OUTING_CATEGORIES.includes(category) &&
    otherPlaces.some((other) => OUTING_CATEGORIES.includes(other.category));
  return SAME_CATEGORY_PENALTY * sameCategoryCount + (isSecondOuting ? SECOND_OUTING_PENALTY : 0);
}

/** What `candidate` is worth as the stop after `earlierPlaces`. */
export function getStopUtility(
  candidate: RatedCandidate,
  earlierPlaces: PlaceSnapshot[],
  { settings }: DayContext,
): number {
  const { place } = candidate;
  const previousPlace = earlierPlaces.at(-1);
  return (
    candidate.utility +
    (isPlayAfterMuseum(place, earlierPlaces) ? PLAY_AFTER_MUSEUM_BONUS : 0) -
    (previousPlace ? getLegPenalty(previousPlace, place, settings.travelMode) : 0) -
    getVarietyPenalty(place, earlierPlaces)
  );
}

export function getUnservedPenalty(places: PlaceSnapshot[], { children }: DayContext): number {
  return UNSERVED_CHILD_PENALTY * listUnservedChildren(places, children).length;
}

/** Highest utility first. Equal items keep their order, so the result is deterministic. */
export function sortByUtility<Item>(items: Item[], getUtility: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, utility: getUtility(item) }))
    .sort((first, second) => second.utility - first.utility)
    .map(({ item }) => item);
}
