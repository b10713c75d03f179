import { groupItems } from '../collections';
import { getDistanceMeters, type Coordinates, type EstimatedTravelMode } from '../geo';
import type { Category, PlaceSnapshot } from '../places';
import { isMeal, isRepeat, MAX_DUPLICATE_RADIUS_METERS } from './candidates';
import { createRadiusSearch, type RadiusSearch } from './lookups';
import { getLegPenalty, sortByUtility, type RatedCandidate } from './utility';

/** How much a category is worth as the main stop of a day. */
const ANCHOR_BONUSES: Partial<Record<Category, number>> = {
  zoo: 0.45,
  aquarium: 0.4,
  theme_park: 0.25,
  museum: 0.22,
  beach: 0.15,
  indoor_play: 0.15,
  swimming: 0.05,
};
/** These take too long to follow another stop. */
const ANCHOR_ONLY_CATEGORIES: Category[] = ['zoo', 'theme_park'];
const BASE_PENALTY_PER_METER: Record<EstimatedTravelMode, number> = { walking: 0.000015, driving: 0.000005 };
const WALKING_RADIUS_METERS = 1_500;
const DRIVING_RADIUS_METERS = 10_000;
/** With fewer unused places than this within a walk, a family with a car looks further. */
const MIN_WALKABLE_COUNT = 40;
const ANCHORS_PER_CATEGORY = 20;
const NEIGHBOURS_PER_CATEGORY = 6;

function groupByCategory(candidates: RatedCandidate[]): RatedCandidate[][] {
  return [...groupItems(candidates, ({ place }) => place.category).values()];
}

/** The candidates that a plan has not used yet. An anchor is the first and main stop of a day. */
export class CandidatePool {
  activityCount: number;
  private readonly usedCandidates = new Set<RatedCandidate>();
  private readonly findWithinRadius: RadiusSearch<RatedCandidate>;
  private readonly candidatesByName: Map<string, RatedCandidate[]>;
  private readonly anchorGroups: RatedCandidate[][];
  /** An anchor that loses one day is tried again on the next. */
  private readonly neighbourGroupsByAnchor = new Map<RatedCandidate, RatedCandidate[][]>();

  constructor(
    candidates: RatedCandidate[],
    private readonly base: Coordinates,
    private readonly travelMode: EstimatedTravelMode,
  ) {
    const activities = candidates.filter(({ place }) => !isMeal(place));
    this.activityCount = activities.length;
    this.findWithinRadius = createRadiusSearch(candidates);
    this.candidatesByName = groupItems(candidates, ({ place }) => place.name);
    this.anchorGroups = groupByCategory(sortByUtility(activities, (anchor) => this.getAnchorUtility(anchor)));
  }

  getAnchorUtility({ place, utility }: RatedCandidate): number {
    const distancePenalty = getDistanceMeters(this.base, place) * BASE_PENALTY_PER_METER[this.travelMode];
    return utility + (ANCHOR_BONUSES[place.category] ?? 0) - distancePenalty;
  }

  /** The best unused activities of each category. */
  listAnchors(): RatedCandidate[] {
    return this.anchorGroups.flatMap((group) => this.listUnused(group, ANCHORS_PER_CATEGORY));
  }

  /** The best unused candidates of each category around `anchor`. */
  listNeighbours(anchor: RatedCandidate): RatedCandidate[] {
    const groups =
      this.neighbourGroupsByAnchor.get(anchor) ?? groupByCategory(this.rankNeighbours(anchor.place));
    this.neighbourGroupsByAnchor.set(anchor, groups);
    return groups.flatMap((group) => this.listUnused(group, NEIGHBOURS_PER_CATEGORY));
  }

  /** Removes `place` and whatever would repeat it. */
  removePlace(place: PlaceSnapshot): void {
    const sameNameCandidates = this.candidatesByName.get(place.name) ?? [];
    for (const candidate of [
      ...sameNameCandidates,
      ...this.findWithinRadius(place, MAX_DUPLICATE_RADIUS_METERS),
    ]) {
      if (this.usedCandidates.has(candidate) || !isRepeat(place, candidate.place)) continue;
      this.usedCandidates.add(candidate);
      if (!isMeal(candidate.place)) this.activityCount -= 1;
    }
  }

  private listUnused(candidates: RatedCandidate[], limit: number): RatedCandidate[] {
    const unusedCandidates: RatedCandidate[] = [];
    for (const candidate of candidates) {
      if (unusedCandidates.length === limit) break;
      if (!this.usedCandidates.has(candidate)) unusedCandidates.push(candidate);
    }
    return unusedCandidates;
  }

  private findNeighbours(origin: Coordinates): RatedCandidate[] {
    const walkable = this.findWithinRadius(origin, WALKING_RADIUS_METERS);
    const isSufficient = this.listUnused(walkable, MIN_WALKABLE_COUNT).length === MIN_WALKABLE_COUNT;
    return this.travelMode === 'walking' || isSufficient
      ? walkable
      : this.findWithinRadius(origin, DRIVING_RADIUS_METERS);
  }

  private rankNeighbours(origin: Coordinates): RatedCandidate[] {
    const neighbours = this.findNeighbours(origin).filter(
      ({ place }) => !ANCHOR_ONLY_CATEGORIES.includes(place.category),
    );
    return sortByUtility(
      neighbours,
      ({ place, utility }) => utility - getLegPenalty(origin, place, this.travelMode),
    );
  }
}
