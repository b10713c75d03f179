import type { OpeningSchedule } from '@kinroam/domain/places';
import type { Candidate, PlannerInput, SearchArea } from '@kinroam/domain/planner';
import type { MemberContext } from '../core/operation';
import type { OpeningRule } from '../places/openingHours/openingRule';
import { expandOpeningRule } from '../places/openingHours/openingSchedule';
import { openPlaceIndex, type PlaceIndex } from '../places/placeIndex/openPlaceIndex';
import { toRowSnapshot } from '../places/placeIndex/placeRow';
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

/** Returns a function that lists the family's suggestions in an area of `index`, best first. */
export function createCandidateFinder(index: PlaceIndex, input: PlannerInput): FindCandidates {
  const { children } = input;
  const excludedPlaceIds = new Set(input.excludedPlaceIds);
  const getSchedule = createScheduleLookup();
  return async (area, limitPerCategory) => {
    const rankedRows = await rankRows(index, { ...area, children, excludedPlaceIds, limitPerCategory });
    return rankedRows.map(({ row, score, matchedInterestCount }) => ({
      place: toRowSnapshot(row),
      score,
      matchedInterestCount,
      hasListedHours: Boolean(row.openingRule?.openingHours),
      getSchedule: (date) => getSchedule(row.openingRule, date),
    }));
  };
}

/** As suggestions do, it also excludes the places that the member reviewed recently. */
export async function openCandidateFinder(
  { firestore, clock, user }: MemberContext,
  input: PlannerInput,
): Promise<FindCandidates> {
  const [index, reviewedPlaceIds] = await Promise.all([
    openPlaceIndex(firestore),
    readRecentlyReviewedPlaceIds(firestore, user.id, clock.now()),
  ]);
  const excludedPlaceIds = [...input.excludedPlaceIds, ...reviewedPlaceIds];
  return createCandidateFinder(index, { ...input, excludedPlaceIds });
}
