import { estimateTravelMinutes, getDistanceMeters, type Coordinates, type EstimatedTravelMode } from '../geo';
import { addDays } from '../time';
import { getTripPlaceIds, type Trip, type TripStop } from './trip';
import { getTripPhase, type TripPhase } from './tripDates';

/** For this long after a trip, its places are left out of suggestions. */
const RECENT_TRIP_DAYS = 90;

/** Beyond this great-circle distance, a family on foot is assumed to take a vehicle. */
const MAX_WALKING_METERS = 3_000;

export function countStops(trip: Trip): number {
  return Object.keys(trip.stops).length;
}

/** Current and upcoming trips start soonest first; past trips start latest first. */
export function groupTripsByPhase(trips: Trip[], today: string): Record<TripPhase, Trip[]> {
  const groups: Record<TripPhase, Trip[]> = { current: [], upcoming: [], past: [] };
  const sortedTrips = [...trips].sort(
    (first, second) => first.startDate.localeCompare(second.startDate) || first.createdAt - second.createdAt,
  );
  for (const trip of sortedTrips) groups[getTripPhase(trip, today)].push(trip);
  groups.past.reverse();
  return groups;
}

/** The places in trips that are upcoming, current, or ended within 90 days. Sorted. */
export function listRecentTripPlaceIds(trips: Trip[], today: string): string[] {
  const earliestEndDate = addDays(today, -RECENT_TRIP_DAYS);
  const recentTrips = trips.filter(({ endDate }) => endDate >= earliestEndDate);
  return [...new Set(recentTrips.flatMap((trip) => [...getTripPlaceIds(trip)]))].sort();
}

/** The stops whose planned time is earlier than that of the timed stop before them. */
export function getOutOfOrderStopIds(dayStops: TripStop[]): Set<string> {
  const stopIds = new Set<string>();
  let previousTime = '';
  for (const { id, plannedTime } of dayStops) {
    if (plannedTime === null) continue;
    if (plannedTime < previousTime) stopIds.add(id);
    previousTime = plannedTime;
  }
  return stopIds;
}

/** The index of the stop that the nap precedes; `dayStops.length` when it comes last. Null without planned times. */
export function getNapIndex(dayStops: Pick<TripStop, 'plannedTime'>[], napStart: string): number | null {
  if (dayStops.every(({ plannedTime }) => plannedTime === null)) return null;
  const index = dayStops.findIndex(({ plannedTime }) => plannedTime !== null && plannedTime >= napStart);
  return index === -1 ? dayStops.length : index;
}

/** What an edit did to the stops that it did not name, for the notice after a change of dates. */
export function countRelocatedStops(before: Trip, after: Trip): { toLastDay: number; toUnscheduled: number } {
  const relocatedStops = Object.values(after.stops).filter(
    ({ id, dayIndex }) => id in before.stops && before.stops[id]?.dayIndex !== dayIndex,
  );
  const toUnscheduled = relocatedStops.filter(({ dayIndex }) => dayIndex === null).length;
  return { toLastDay: relocatedStops.length - toUnscheduled, toUnscheduled };
}

export interface TravelLeg {
  /** Great-circle distance. */
  distanceMeters: number;
  durationMinutes: number;
  mode: EstimatedTravelMode;
}

export function estimateTravelLeg(
  from: Coordinates,
  to: Coordinates,
  preferredMode: EstimatedTravelMode,
): TravelLeg {
  const distanceMeters = getDistanceMeters(from, to);
  const mode = distanceMeters > MAX_WALKING_METERS ? 'driving' : preferredMode;
  return { distanceMeters, durationMinutes: estimateTravelMinutes(distanceMeters, mode), mode };
}
