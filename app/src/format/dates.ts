import { DAY_MS, HOUR_MS, MINUTE_MS, toMinuteOfDay } from '@kinroam/domain/time';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { getHourCycle, getLanguageTag } from './locale';

// Hermes has neither `Intl.RelativeTimeFormat` nor `formatRange`, so those texts come from i18next.

const DATE_STYLES = {
  /** "Mon 14" */
  weekdayAndDay: { weekday: 'short', day: 'numeric' },
  /** "Monday" */
  weekday: { weekday: 'long' },
  /** "M" */
  weekdayNarrow: { weekday: 'narrow' },
  /** "14 Jun" */
  short: { day: 'numeric', month: 'short' },
  /** "14 Jun 2027" */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** "Monday 14 June" */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** "June" */
  month: { month: 'long' },
  /** "June 2027" */
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

function formatClockTime(timestamp: number, timeZone?: string): string {
  const options = { timeStyle: 'short', hourCycle: getHourCycle(), timeZone } as const;
  return new Intl.DateTimeFormat(getLanguageTag(), options).format(timestamp);
}

/** Formats an instant in the phone's time zone. */
export function formatDate(timestamp: number, style: DateStyle = 'medium'): string {
  return new Intl.DateTimeFormat(getLanguageTag(), DATE_STYLES[style]).format(timestamp);
}

/** Formats an instant in the phone's time zone. */
export function formatTime(timestamp: number): string {
  return formatClockTime(timestamp);
}

/** Formats `YYYY-MM-DD` without converting it between time zones. */
export function formatLocalDate(localDate: string, style: DateStyle = 'medium'): string {
  const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
  return new Intl.DateTimeFormat(getLanguageTag(), options).format(Date.parse(localDate));
}

/** Formats `HH:mm` without converting it between time zones. */
export function formatLocalTime(localTime: string): string {
  return formatClockTime(toMinuteOfDay(localTime) * MINUTE_MS, 'UTC');
}

/** "9 am" or "09". */
export function formatLocalHour(hour: number): string {
  const options = { hour: 'numeric', hourCycle: getHourCycle(), timeZone: 'UTC' } as const;
  return new Intl.DateTimeFormat(getLanguageTag(), options).format(hour * HOUR_MS);
}

/** "14 Jun – 18 Jun", with the year where it is not the current one. */
export function formatLocalDateRange(startDate: string, endDate: string, now = Date.now()): string {
  const endYear = dayjs(endDate).year();
  const isSingleYear = dayjs(startDate).year() === endYear;
  const end = formatLocalDate(endDate, isSingleYear && endYear === dayjs(now).year() ? 'short' : 'medium');
  if (startDate === endDate) return end;
  return t('common.range', { start: formatLocalDate(startDate, isSingleYear ? 'short' : 'medium'), end });
}

/** "Just now", "5 min ago", "2 h ago", "3 days ago", then the date. */
export function formatRelativeTime(timestamp: number, now = Date.now()): string {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) return t('common.time.justNow');
  if (ageMs < HOUR_MS) return t('common.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < MAX_RELATIVE_AGE_MS) return t('common.time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  return formatDate(timestamp, dayjs(timestamp).isSame(now, 'year') ? 'short' : 'medium');
}

/** Completes "You can try again …". */
export function formatRetryTime(retryAt: number | null, now = Date.now()): string {
  if (retryAt === null || retryAt - now < MINUTE_MS) return t('common.time.shortly');
  // Rounded up, so that the limit has reset at the displayed minute.
  const retryMinute = Math.ceil(retryAt / MINUTE_MS) * MINUTE_MS;
  const time = formatTime(retryMinute);
  if (dayjs(now).isSame(retryMinute, 'day')) return t('common.time.todayAt', { time });
  if (dayjs(now).add(1, 'day').isSame(retryMinute, 'day')) return t('common.time.tomorrowAt', { time });
  return t('common.time.onDateAt', { date: formatDate(retryMinute, 'short'), time });
}
