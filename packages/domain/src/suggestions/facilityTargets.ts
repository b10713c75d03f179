import { getDistanceMeters } from '../geo';
import { addDays } from '../time';
import { getDayDate, type Trip } from '../trips';
import { FACILITY_SCHEDULE_DAYS, type FacilityTarget } from './facilities';

/** An area serves every origin within this distance of its own. */
export const FACILITY_AREA_RADIUS_METERS = 300;

/** Four stops a day for a month. The storage budget holds fewer in a dense city. */
const MAX_STOP_TARGETS = 120;

export interface StopTarget extends FacilityTarget {
  placeId: string;
  startDate: string;
}

function listTripTargets(trip: Trip, today: string): StopTarget[] {
  const unscheduledDate = trip.startDate > today ? trip.startDate : today;
  return Object.values(trip.stops).map(({ place: { id, lat, lng }, dayIndex }) => ({
    placeId: id,
    origin: { lat, lng },
    startDate: getDayDate(trip, dayIndex) ?? unscheduledDate,
  }));
}

function coversTarget(earlierTarget: StopTarget, target: StopTarget): boolean {
  return (
    getDistanceMeters(earlierTarget.origin, target.origin) <= FACILITY_AREA_RADIUS_METERS &&
    target.startDate < addDays(earlierTarget.startDate, FACILITY_SCHEDULE_DAYS)
  );
}

/** The areas to store for the stops of `trips` from `today` on, soonest first. Neighbouring stops share one. */
export function listStopTargets(trips: Trip[], today: string): StopTarget[] {
  const candidates = trips
    .flatMap((trip) => listTripTargets(trip, today))
    .filter(({ startDate }) => startDate >= today)
    .sort(
      (first, second) =>
        first.startDate.localeCompare(second.startDate) || first.placeId.localeCompare(second.placeId),
    );
  const targets: StopTarget[] = [];
  for (const candidate of candidates) {
    if (targets.length === MAX_STOP_TARGETS) break;
    if (!targets.some((target) => coversTarget(target, candidate))) targets.push(candidate);
  }
  return targets;
}
