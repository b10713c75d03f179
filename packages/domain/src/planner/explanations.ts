import { listFamilyAgeBands, type Child } from '../family';
import type { AgeBand, PlaceSnapshot } from '../places';
import { countActivities } from './buildDay';
import { isMeal, listUnservedChildren } from './candidates';
import type { PlannedDay, PlannedStop } from './contracts';
import { ACTIVITIES_PER_DAY } from './planItinerary';
import { isPlayAfterMuseum } from './utility';

export type StopRole = 'main' | 'lunch' | 'play_after_museum' | 'for_other_child' | 'nearby';

/** Why `place` follows `earlierPlaces` in a planned day. */
export function getStopRole(
  place: PlaceSnapshot,
  earlierPlaces: PlaceSnapshot[],
  children: Child[],
): StopRole {
  if (isMeal(place)) return 'lunch';
  if (earlierPlaces.length === 0) return 'main';
  if (isPlayAfterMuseum(place, earlierPlaces)) return 'play_after_museum';
  const unservedChildren = listUnservedChildren(earlierPlaces, children);
  return unservedChildren.some(({ ageBand }) => place.ageBands.includes(ageBand))
    ? 'for_other_child'
    : 'nearby';
}

/** What the planner could not find for a day. */
export function getDayGaps(
  stops: PlannedStop[],
  children: Child[],
): { lacksLunch: boolean; unservedAgeBands: AgeBand[] } {
  const places = stops.map(({ place }) => place);
  return {
    lacksLunch: !places.some(isMeal),
    unservedAgeBands: listFamilyAgeBands({ children: listUnservedChildren(places, children) }),
  };
}

/** Whether a whole day has less than even the relaxed pace asks for. */
export function hasFewPlaces(days: PlannedDay[]): boolean {
  return days.some(({ stops, isLate }) => !isLate && countActivities(stops) < ACTIVITIES_PER_DAY.relaxed);
}
