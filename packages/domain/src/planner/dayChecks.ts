import { listFamilyNeeds } from '../family';
import { getOpenStateAt, type Need } from '../places';
import { toMinuteOfDay } from '../time';
import { estimateTravelLeg, type TripStop } from '../trips';
import type { DayContext } from './candidates';
import { isLongWalk, VISIT_MINUTES } from './estimates';
import { overlapsNap } from './scheduling';

type CheckedStop = Pick<TripStop, 'place' | 'schedule' | 'plannedTime'>;

export type StopWarning =
  | { type: 'closed_all_day' | 'closed' | 'starts_in_nap' | 'runs_into_nap' }
  | { type: 'opens_later' | 'closes_soon'; time: string }
  | { type: 'long_walk'; durationMinutes: number }
  | { type: 'unmet_need'; need: Need };

/** Unknown hours and the daylight rule give no warning: nothing states that the place is closed. */
function checkOpeningHours({ place, schedule, plannedTime }: CheckedStop, date: string): StopWarning[] {
  const intervals = schedule?.source === 'hours' ? schedule.intervalsByDate[date] : undefined;
  if (intervals?.length === 0) return [{ type: 'closed_all_day' }];
  if (intervals === undefined || plannedTime === null) return [];

  const startMinute = toMinuteOfDay(plannedTime);
  const { status, changesAt } = getOpenStateAt(schedule, date, startMinute);
  const laterTime = changesAt !== null && changesAt > plannedTime ? changesAt : null;
  if (status === 'closed') return [laterTime ? { type: 'opens_later', time: laterTime } : { type: 'closed' }];
  const closesDuringVisit =
    laterTime !== null && toMinuteOfDay(laterTime) < startMinute + VISIT_MINUTES[place.category];
  return closesDuringVisit ? [{ type: 'closes_soon', time: laterTime }] : [];
}

function checkNap(stop: CheckedStop, next: CheckedStop | undefined, { settings }: DayContext): StopWarning[] {
  if (stop.plannedTime === null) return [];
  const startMinute = toMinuteOfDay(stop.plannedTime);
  if (overlapsNap(startMinute, startMinute + 1, settings.napWindow)) return [{ type: 'starts_in_nap' }];

  const nextStartMinute = next?.plannedTime ? toMinuteOfDay(next.plannedTime) : Infinity;
  const endMinute = Math.min(startMinute + VISIT_MINUTES[stop.place.category], nextStartMinute);
  return overlapsNap(startMinute, endMinute, settings.napWindow) ? [{ type: 'runs_into_nap' }] : [];
}

function checkWalk(previous: CheckedStop | undefined, stop: CheckedStop, context: DayContext): StopWarning[] {
  if (previous === undefined) return [];
  const leg = estimateTravelLeg(previous.place, stop.place, context.settings.travelMode);
  return isLongWalk(leg, context.children)
    ? [{ type: 'long_walk', durationMinutes: leg.durationMinutes }]
    : [];
}

function checkNeeds({ place }: CheckedStop, context: DayContext): StopWarning[] {
  return listFamilyNeeds(context)
    .filter((need) => place.absentAmenities.includes(need))
    .map((need) => ({ type: 'unmet_need', need }));
}

/** The warnings of each of a day's `stops`, by index. It uses only what a trip stores, so it works offline. */
export function checkDay(stops: CheckedStop[], context: DayContext): StopWarning[][] {
  return stops.map((stop, index) => [
    ...checkOpeningHours(stop, context.date),
    ...checkNap(stop, stops[index + 1], context),
    ...checkWalk(stops[index - 1], stop, context),
    ...checkNeeds(stop, context),
  ]);
}
