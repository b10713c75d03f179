import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinroam/domain/time';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { cacheFormatters } from './formatterCache';
import { uses24HourClock } from './locale';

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

/** No time zone changes its offset on this date, so every time of day exists. */
const REFERENCE_DATE = '2001-01-15';

const getDateFormatter = cacheFormatters(
  (languageTag, style: DateStyle) =>
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

/** Formats `YYYY-MM-DD` without converting it between time zones. */
export function formatLocalDate(localDate: string, style: DateStyle = 'medium'): string {
  return getDateFormatter(style).format(Date.parse(localDate));
}

/** Formats an instant in the phone's time zone. */
export function formatDate(timestamp: number, style: DateStyle = 'medium'): string {
  return formatLocalDate(dayjs(timestamp).format('YYYY-MM-DD'), style);
}

// Times avoid `Intl`: Hermes counts the hours from 1 to 24 on Android, and ignores the 24-hour setting on iOS.

/** Formats an instant in the phone's time zone. */
export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format(uses24HourClock() ? 'HH:mm' : 'h:mm A');
}

/** Formats `HH:mm` without converting it between time zones. */
export function formatLocalTime(localTime: string): string {
  return formatTime(dayjs(`${REFERENCE_DATE}T${localTime}`).valueOf());
}

/** "9 AM" or "09". */
export function formatLocalHour(hour: number): string {
  return dayjs(REFERENCE_DATE)
    .hour(hour)
    .format(uses24HourClock() ? 'HH' : 'h A');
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
