import type { Coordinates } from '../geo';
import { SUGGESTION_RADIUS_METERS } from '../suggestions';
import { countDaysBetween, MINUTES_PER_DAY, type LocalDateTime } from '../time';
import type { TripSettings } from '../trips';
import { CandidatePool } from './candidatePool';
import type { Candidate } from './candidates';
import type { ItineraryRequest, PlannedDay } from './contracts';
import { LATE_START_MINUTE, planDay } from './planDay';
import { rateCandidates } from './utility';

/** Lunch comes on top. */
export const ACTIVITIES_PER_DAY: Record<TripSettings['pace'], number> = { relaxed: 2, balanced: 3, full: 5 };

export interface SearchArea {
  origin: Coordinates;
  radiusMeters: number;
}

export function getItineraryArea({ destination, settings }: ItineraryRequest): SearchArea {
  return {
    origin: settings.accommodation ?? destination,
    radiusMeters: SUGGESTION_RADIUS_METERS[settings.travelMode === 'driving' ? 'holiday' : 'weekend'],
  };
}

/**
 * Plans one day for each of `request.dates`, with no stop before `now`, the time at the destination. The same
 * arguments always give the same plan.
 */
export function planItinerary(
  candidates: Candidate[],
  request: ItineraryRequest,
  now: LocalDateTime,
): PlannedDay[] {
  const { dates, settings, children } = request;
  const base = getItineraryArea(request).origin;
  const days: PlannedDay[] = [];
  const pool = new CandidatePool(rateCandidates(candidates, children), base, settings.travelMode);
  let remainingStopCount = request.maxStopCount;

  for (const date of dates) {
    // Few places are shared between the days, so that the first days do not take them all.
    const activityCount = Math.min(
      ACTIVITIES_PER_DAY[settings.pace],
      Math.ceil(pool.activityCount / (dates.length - days.length)),
    );
    const elapsedMinutes = Math.max(
      0,
      countDaysBetween(date, now.localDate) * MINUTES_PER_DAY + now.minuteOfDay,
    );
    const query = { date, settings, children, base, elapsedMinutes, activityCount, earlierDays: days };
    const stops = planDay(pool, query).slice(0, remainingStopCount);
    days.push({ date, stops, isLate: elapsedMinutes > LATE_START_MINUTE });
    for (const { place } of stops) pool.removePlace(place);
    remainingStopCount -= stops.length;
  }
  return days;
}
