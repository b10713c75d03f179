import type { OpeningSchedule, PlaceSnapshot } from '@kinroam/domain/places';
import { excludeRepeats, type Candidate, type PlannerInput, type SearchArea } from '@kinroam/domain/planner';
import type { MemberContext } from '../core/operation';
import type { OpeningRule } from '../places/openingHours/openingRule';
import { expandOpeningRule } from '../places/openingHours/openingSchedule';
import { openPlaceIndex, type PlaceIndex } from '../places/placeIndex/openPlaceIndex';
import { toRowSnapshot } from '../places/placeIndex/placeRow';
import { listLeavesInRadius } from '../places/placeIndex/rowQueries';
import { rankRows } from '../suggestions/rankRows';
import { readRecentlyReviewedPlaceIds } from '../suggestions/readRecentlyReviewedPlaceIds';

/** Enough for a playground and a lunch beside a zoo at the edge of a large city. */
export const ITINERARY_CANDIDATES_PER_CATEGORY = 1_000;
export const ALTERNATIVE_CANDIDATES_PER_CATEGORY = 40;

export type FindCandidates = (area: SearchArea, limitPerCategory: number) => Promise<Candidate[]>;

/** Neighbouring rows share rule objects, so each rule is expanded once for a date. */
function createScheduleLookup(): (rule: OpeningRule | null, date: string) => OpeningSchedule | null {
  const schedulesByRule = new Map<OpeningRule | null, Map<string, OpeningSchedule | null>>();
  return (rule, date) => {
    const schedulesByDate = schedulesByRule.get(rule) ?? new Map<string, OpeningSchedule | null>();
    if (!schedulesByDate.has(date)) schedulesByDate.set(date, expandOpeningRule(rule, date, 1));
    schedulesByRule.set(rule, schedulesByDate);
    return schedulesByDate.get(date) ?? null;
  };
}

/** The places among `placeIds` that are in or near `area`. */
async function findPlacesById(
  index: PlaceIndex,
  { origin, radiusMeters }: SearchArea,
  placeIds: ReadonlySet<string>,
): Promise<PlaceSnapshot[]> {
  if (placeIds.size === 0) return [];
  const leaves = listLeavesInRadius(index.leaves, origin, radiusMeters).map(({ leaf }) => leaf);
  const loadedLeaves = await index.loadRows(leaves);
  return loadedLeaves
    .flatMap(({ content }) => content.filter(({ id }) => placeIds.has(id)))
    .map(toRowSnapshot);
}

/**
 * Returns a function that lists the family's suggestions in an area, best first. It omits the places in
 * `input.excludedPlaceIds`, those that the member reviewed recently, and the repeats of both.
 * `shouldExcludeRepeats` selects the omitted places whose repeats are omitted too.
 */
export async function openCandidateFinder(
  { firestore, clock, user }: MemberContext,
  input: PlannerInput,
  shouldExcludeRepeats: (excludedPlace: PlaceSnapshot) => boolean = () => true,
): Promise<FindCandidates> {
  const [index, reviewedPlaceIds] = await Promise.all([
    openPlaceIndex(firestore),
    readRecentlyReviewedPlaceIds(firestore, user.id, clock.now()),
  ]);
  const { children } = input;
  const excludedPlaceIds = new Set([...input.excludedPlaceIds, ...reviewedPlaceIds]);
  const getSchedule = createScheduleLookup();

  return async (area, limitPerCategory) => {
    const rankedRows = await rankRows(index, { ...area, children, excludedPlaceIds, limitPerCategory });
    const candidates = rankedRows.map(({ row, score, matchedInterestCount }): Candidate => ({
      place: toRowSnapshot(row),
      score,
      matchedInterestCount,
      hasListedHours: Boolean(row.openingRule?.openingHours),
      getSchedule: (date) => getSchedule(row.openingRule, date),
    }));
    const excludedPlaces = await findPlacesById(index, area, excludedPlaceIds);
    return excludeRepeats(candidates, excludedPlaces.filter(shouldExcludeRepeats));
  };
}
