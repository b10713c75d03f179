import { addDays } from '@kinroam/domain/time';

export const DAYS_PER_WEEK = 7;

/** The first day of the month that is `monthCount` months after that of `localDate`. */
export function getMonthStart(localDate: string, monthCount = 0): string {
  const date = new Date(localDate);
  date.setUTCMonth(date.getUTCMonth() + monthCount, 1);
  return date.toISOString().slice(0, 10);
}

/** The whole weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks(monthStart: string, firstWeekday: number): string[][] {
  const leadingDayCount = (new Date(monthStart).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks: string[][] = [];
  let weekStart = addDays(monthStart, -leadingDayCount);
  while (weekStart < nextMonthStart) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index)));
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
