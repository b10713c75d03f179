import type { OpenInterval } from '@kinroam/domain/places';
import { HOUR_MS, MINUTE_MS, MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '@kinroam/domain/time';
import { getTimes } from 'suncalc';
import { getUtcOffsetMinutes } from './localTime';
import type { OpeningRule } from './openingRule';

/** `sunset`, or a variable time such as `(sunset-00:30)`. */
const SUN_EVENT_PATTERN =
  /\(\s*(dawn|sunrise|sunset|dusk)\s*([+-])\s*(\d\d:\d\d)\s*\)|\b(dawn|sunrise|sunset|dusk)\b/gi;

function clampToDay(minute: number): number {
  return Math.min(Math.max(minute, 0), MINUTES_PER_DAY);
}

/** Returns a function from the name of a sun event to its local minute on `localDate`. */
function createSunEventLookup(
  { lat, lng, timeZone }: OpeningRule,
  localDate: string,
): (event: string) => number {
  const utcMidnight = Date.parse(localDate);
  const midnight = utcMidnight - getUtcOffsetMinutes(timeZone, utcMidnight + 12 * HOUR_MS) * MINUTE_MS;
  const times = getTimes(new Date(midnight + 12 * HOUR_MS), lat, lng);
  return (event) => {
    const time = times[event];
    if (time instanceof Date) return clampToDay(Math.round((time.getTime() - midnight) / MINUTE_MS));
    // Near the poles an event may not occur: the light then lasts all day, or not at all.
    if (times.alwaysDown) return MINUTES_PER_DAY / 2;
    return event === 'dawn' || event === 'sunrise' ? 0 : MINUTES_PER_DAY;
  };
}

export function getDaylightIntervals(rule: OpeningRule, localDate: string): OpenInterval[] {
  const getEventMinute = createSunEventLookup(rule, localDate);
  const interval = { start: getEventMinute('sunrise'), end: getEventMinute('sunset') };
  return interval.start < interval.end ? [interval] : [];
}

/** Replaces sun events by clock times, because opening_hours would compute them in the server's time zone. */
export function replaceSunEvents(openingHours: string, rule: OpeningRule, localDate: string): string {
  return openingHours.replace(
    SUN_EVENT_PATTERN,
    (match, offsetEvent?: string, sign?: string, offset: string = '00:00') => {
      const eventMinute = createSunEventLookup(rule, localDate)((offsetEvent ?? match).toLowerCase());
      const minute = clampToDay(eventMinute + toMinuteOfDay(offset) * (sign === '-' ? -1 : 1));
      return minute === MINUTES_PER_DAY ? '24:00' : toLocalTime(minute);
    },
  );
}
