import {
  getOpenStateAt,
  UNKNOWN_OPEN_STATE,
  type OpeningSchedule,
  type OpenInterval,
  type OpenState,
  type Place,
} from '@kinroam/domain/places';
import { addDays, MINUTE_MS } from '@kinroam/domain/time';
import { expandOpeningHours } from './expandOpeningHours';
import { toLocalDateTime } from './localTime';
import { getOpeningRule, type OpeningRule } from './openingRule';
import { getDaylightIntervals, replaceSunEvents } from './sunEvents';

function getIntervals(rule: OpeningRule, localDate: string): OpenInterval[] | null {
  if (rule.openingHours === null) return getDaylightIntervals(rule, localDate);
  return expandOpeningHours(
    replaceSunEvents(rule.openingHours, rule, localDate),
    rule.countryCode,
    localDate,
  );
}

/** The schedule of `dayCount` local dates from `startDate`, or null when none of them is known. */
export function expandOpeningRule(
  rule: OpeningRule | null,
  startDate: string,
  dayCount: number,
): OpeningSchedule | null {
  if (rule === null) return null;
  const intervalsByDate: OpeningSchedule['intervalsByDate'] = {};
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const localDate = addDays(startDate, dayIndex);
    const intervals = getIntervals(rule, localDate);
    if (intervals !== null) intervalsByDate[localDate] = intervals;
  }
  if (Object.keys(intervalsByDate).length === 0) return null;
  return { source: rule.openingHours === null ? 'daylight' : 'hours', intervalsByDate };
}

export function getOpeningSchedule(
  place: Place,
  startDate: string,
  dayCount: number,
): OpeningSchedule | null {
  return expandOpeningRule(getOpeningRule(place), startDate, dayCount);
}

interface Evaluation {
  epochMinute: number;
  localDate: string;
  schedule: OpeningSchedule | null;
  openState: OpenState;
}

// The rows of a cached leaf share rule objects, so each rule is expanded once a day and evaluated once a minute.
const latestEvaluations = new WeakMap<OpeningRule, Evaluation>();

export function getOpenState(rule: OpeningRule | null, timestamp: number): OpenState {
  if (rule === null) return UNKNOWN_OPEN_STATE;
  const epochMinute = Math.floor(timestamp / MINUTE_MS);
  const latest = latestEvaluations.get(rule);
  if (latest?.epochMinute === epochMinute) return latest.openState;

  const { localDate, minuteOfDay } = toLocalDateTime(rule.timeZone, timestamp);
  const schedule = latest?.localDate === localDate ? latest.schedule : expandOpeningRule(rule, localDate, 2);
  const openState = getOpenStateAt(schedule, localDate, minuteOfDay);
  latestEvaluations.set(rule, { epochMinute, localDate, schedule, openState });
  return openState;
}

const latestIntervals = new WeakMap<OpeningRule, { localDate: string; intervals: OpenInterval[] }>();

/** `isOpen(getOpenState(rule, timestamp))` for scans of many rules: it does not expand the next day. */
export function isOpenAt(rule: OpeningRule | null, timestamp: number): boolean {
  if (rule === null) return false;
  const { localDate, minuteOfDay } = toLocalDateTime(rule.timeZone, timestamp);
  let day = latestIntervals.get(rule);
  if (day?.localDate !== localDate) {
    day = { localDate, intervals: getIntervals(rule, localDate) ?? [] };
    latestIntervals.set(rule, day);
  }
  return day.intervals.some(({ start, end }) => start <= minuteOfDay && minuteOfDay < end);
}
