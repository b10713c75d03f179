import type { OpenInterval } from '@kinroam/domain/places';
import { toMinuteOfDay } from '@kinroam/domain/time';

/** In the order of `Date.getUTCDay`. */
const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const DAY_RANGE = `${WEEKDAY}(?:-${WEEKDAY})?`;
const TIME = '(?:(?:[01]\\d|2[0-3]):[0-5]\\d|24:00)';
const RULE_PATTERN = new RegExp(
  `^(${DAY_RANGE}(?:, ?${DAY_RANGE})*) (?:(${TIME}-${TIME}(?:, ?${TIME}-${TIME})*)|off|closed)$`,
);

/** A range can wrap, as "Fr-Mo" does. */
function includesWeekday(dayRange: string, weekday: number): boolean {
  const [first = 0, last = first] = dayRange.split('-').map((name) => WEEKDAYS.indexOf(name));
  return first <= last ? first <= weekday && weekday <= last : weekday >= first || weekday <= last;
}

/**
 * The intervals of `localDate` for plain weekly hours, such as "Mo-Fr 09:00-12:00,13:00-17:00; We off". Null for
 * any other syntax. Most places have such hours, and `opening_hours` is slow to load and to parse them.
 */
export function expandWeeklyHours(openingHours: string, localDate: string): OpenInterval[] | null {
  const weekday = new Date(localDate).getUTCDay();
  let intervals: OpenInterval[] = [];
  for (const rule of openingHours.split(/; ?/)) {
    const [, dayRanges, timeRanges] = RULE_PATTERN.exec(rule) ?? [];
    if (dayRanges === undefined) return null;

    const ruleIntervals = (timeRanges?.split(/, ?/) ?? []).map((timeRange) => {
      const [start = 0, end = 0] = timeRange.split('-').map(toMinuteOfDay);
      return { start, end };
    });
    // Other intervals pass midnight, or need merging.
    const areAscending = ruleIntervals.every(
      ({ start, end }, index) => start < end && start > (ruleIntervals[index - 1]?.end ?? -1),
    );
    if (!areAscending) return null;
    if (dayRanges.split(/, ?/).some((dayRange) => includesWeekday(dayRange, weekday)))
      intervals = ruleIntervals;
  }
  return intervals;
}
