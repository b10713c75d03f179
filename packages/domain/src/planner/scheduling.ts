import { toLocalTime, toMinuteOfDay } from '../time';
import { estimateTravelLeg, type TripSettings } from '../trips';
import { isMeal, type DayContext } from './candidates';
import type { PlannedStop, UntimedStop } from './contracts';
import { isLongWalk, VISIT_MINUTES } from './estimates';
import { listOpenIntervals } from './openIntervals';

/** Minutes since local midnight. */
export interface StartRange {
  earliest: number;
  latest: number;
}

export const DAY_END_MINUTE = toMinuteOfDay('18:30');
export const LUNCH_START_RANGE: StartRange = {
  earliest: toMinuteOfDay('11:15'),
  latest: toMinuteOfDay('14:30'),
};

const TIME_STEP_MINUTES = 15;
const MAX_DRIVING_MINUTES = 25;

function roundUpToStep(minuteOfDay: number): number {
  return Math.ceil(minuteOfDay / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
}

export function getEndMinute({ place, plannedTime }: PlannedStop): number {
  return toMinuteOfDay(plannedTime) + VISIT_MINUTES[place.category];
}

export function overlapsNap(start: number, end: number, napWindow: TripSettings['napWindow']): boolean {
  return napWindow !== null && start < toMinuteOfDay(napWindow.end) && end > toMinuteOfDay(napWindow.start);
}

/** The estimated minutes from `previous` to `stop`, or null when that is too far for the children. */
function getTravelMinutes(previous: UntimedStop, stop: UntimedStop, context: DayContext): number | null {
  const { travelMode } = context.settings;
  const leg = estimateTravelLeg(previous.place, stop.place, travelMode);
  const isTooFar =
    leg.mode !== travelMode ||
    isLongWalk(leg, context.children) ||
    (leg.mode === 'driving' && leg.durationMinutes > MAX_DRIVING_MINUTES);
  return isTooFar ? null : leg.durationMinutes;
}

/**
 * Times `stop` at the first minute of `range` that the family can reach from `previous`, and at which the
 * whole visit is within the opening hours and outside the nap. Null when there is no such minute.
 */
export function scheduleStop(
  stop: UntimedStop,
  previous: PlannedStop | undefined,
  range: StartRange,
  context: DayContext,
): PlannedStop | null {
  const travelMinutes = previous ? getTravelMinutes(previous, stop, context) : 0;
  if (travelMinutes === null) return null;

  const visitMinutes = VISIT_MINUTES[stop.place.category];
  const arrivalMinute = previous ? getEndMinute(previous) + travelMinutes : 0;
  const latestMinute = Math.min(
    range.latest,
    isMeal(stop.place) ? LUNCH_START_RANGE.latest : DAY_END_MINUTE - visitMinutes,
  );
  const openIntervals = listOpenIntervals(stop, context.date);

  const earliestMinute = roundUpToStep(Math.max(range.earliest, arrivalMinute));
  for (let start = earliestMinute; start <= latestMinute; start += TIME_STEP_MINUTES) {
    const end = start + visitMinutes;
    const isOpen = openIntervals.some((interval) => interval.start <= start && end <= interval.end);
    if (isOpen && !overlapsNap(start - travelMinutes, end, context.settings.napWindow)) {
      return { ...stop, plannedTime: toLocalTime(start) };
    }
  }
  return null;
}

/** Keeps the order of `stops` and delays each as little as possible. Null when one of them no longer fits. */
export function rescheduleStops(stops: PlannedStop[], context: DayContext): PlannedStop[] | null {
  const scheduledStops: PlannedStop[] = [];
  for (const stop of stops) {
    const range = { earliest: toMinuteOfDay(stop.plannedTime), latest: DAY_END_MINUTE };
    const scheduledStop = scheduleStop(stop, scheduledStops.at(-1), range, context);
    if (scheduledStop === null) return null;
    scheduledStops.push(scheduledStop);
  }
  return scheduledStops;
}
