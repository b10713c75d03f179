import { MAX_INTERVALS_PER_DAY, type OpenInterval } from '@kinroam/domain/places';
import { addDays, MINUTES_PER_DAY } from '@kinroam/domain/time';
import { LRUCache } from 'lru-cache';
import { createRequire } from 'node:module';
import type OpeningHours from 'opening_hours';
import { expandWeeklyHours } from './expandWeeklyHours';

const MAX_CACHED_PARSER_COUNT = 200;
const MAX_CACHED_DAY_COUNT = 50_000;

/** As in "Su,PH" or "PH,Su". */
const HOLIDAY_IN_DAY_LIST_PATTERN = /(?<=Mo|Tu|We|Th|Fr|Sa|Su), ?PH\b|\bPH, ?/g;
const HOLIDAY_RULE_PATTERN = /(^|[;,]) *PH\b[^;]*/g;
/** School holidays differ by region, which a place does not record. The library logs an error or misses them. */
const SCHOOL_HOLIDAY_PATTERN = /\bSH\b/i;

// A parser holds tens of kilobytes of closures, so few are kept, and their results are kept longer.
const parsers = new LRUCache<string, OpeningHours>({ max: MAX_CACHED_PARSER_COUNT });
const expandedDays = new LRUCache<string, { intervals: OpenInterval[] | null }>({
  max: MAX_CACHED_DAY_COUNT,
});

function getParser(openingHours: string, countryCode: string): OpeningHours {
  const key = `${countryCode}|${openingHours}`;
  const cachedParser = parsers.get(key);
  if (cachedParser) return cachedParser;

  // The library is 1.2 MB of code, which most functions never need.
  const Parser: typeof OpeningHours = createRequire(__filename)('opening_hours');
  const address = { country_code: countryCode.toLowerCase(), state: '' };
  const parser = new Parser(openingHours, { lat: 0, lon: 0, address });
  parsers.set(key, parser);
  return parser;
}

const holidaySupportByCountry = new Map<string, boolean>();

/** The library throws, and logs an error, for a country whose public holidays it lacks. */
function hasPublicHolidays(countryCode: string): boolean {
  if (!holidaySupportByCountry.has(countryCode)) {
    try {
      getParser('PH', countryCode).getState();
      holidaySupportByCountry.set(countryCode, true);
    } catch {
      holidaySupportByCountry.set(countryCode, false);
    }
  }
  return holidaySupportByCountry.get(countryCode) === true;
}

/** Without holiday dates, "Tu-Su 09:00-18:00; PH off" is still right on ordinary days. */
function removeUnsupportedHolidays(openingHours: string, countryCode: string): string {
  if (!/\bPH\b/.test(openingHours) || hasPublicHolidays(countryCode)) return openingHours;
  return openingHours.replace(HOLIDAY_IN_DAY_LIST_PATTERN, '').replace(HOLIDAY_RULE_PATTERN, '');
}

/** The library reads and returns wall-clock fields, so server-local dates stand for the place's local time. */
function computeIntervals(parser: OpeningHours, localDate: string): OpenInterval[] | null {
  const dayEnd = new Date(`${addDays(localDate, 1)}T00:00`);
  const toMinute = (date: Date): number =>
    date >= dayEnd ? MINUTES_PER_DAY : date.getHours() * 60 + date.getMinutes();

  const intervals: OpenInterval[] = [];
  for (const [from, to, isUnknown] of parser.getOpenIntervals(new Date(`${localDate}T00:00`), dayEnd)) {
    if (isUnknown) return null;
    const previous = intervals.at(-1);
    if (previous?.end === toMinute(from)) previous.end = toMinute(to);
    else if (from < to) intervals.push({ start: toMinute(from), end: toMinute(to) });
  }
  return intervals;
}

/** The open intervals of `localDate`, or null when `openingHours` is unparsable or uncertain on that date. */
export function expandOpeningHours(
  openingHours: string,
  countryCode: string,
  localDate: string,
): OpenInterval[] | null {
  if (SCHOOL_HOLIDAY_PATTERN.test(openingHours)) return null;
  const key = `${localDate}|${countryCode}|${openingHours}`;
  const cachedDay = expandedDays.get(key);
  if (cachedDay) return cachedDay.intervals;

  let intervals: OpenInterval[] | null;
  try {
    intervals =
      expandWeeklyHours(openingHours, localDate) ??
      computeIntervals(
        getParser(removeUnsupportedHolidays(openingHours, countryCode), countryCode),
        localDate,
      );
  } catch {
    intervals = null;
  }
  if (intervals !== null && intervals.length > MAX_INTERVALS_PER_DAY) intervals = null;
  expandedDays.set(key, { intervals });
  return intervals;
}
