import { addDays } from '@kinroam/domain/time';
import dayjs from 'dayjs';

export const DAYS_PER_WEEK = 7;

/** The first day of the month that is `monthCount` months after that of `localDate`. */
export function getMonthStart(localDate: string, monthCount = 0): string {
  return dayjs(localDate).add(monthCount, 'month').format('YYYY-MM-01');
}

/** The whole weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks(monthStart: string, firstWeekday: number): string[][] {
  const month = dayjs(monthStart);
  const leadingDayCount = (month.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + month.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingDayCount),
    ),
  );
}
