import { z } from 'zod';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** An instant, in milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** A calendar date, `YYYY-MM-DD`, local to a place. It is never converted between time zones. */
export const localDateSchema = z.iso.date();

/** A wall-clock time, `HH:mm`, local to a place. */
export const localTimeSchema = z.iso.time({ precision: -1 });

export interface LocalDateTime {
  localDate: string;
  minuteOfDay: number;
}

// Date.parse reads a date-only string as UTC, so this arithmetic ignores the device's zone and daylight saving.
export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function toMinuteOfDay(localTime: string): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3, 5));
}

/** Minute 1440 wraps to `00:00`. */
export function toLocalTime(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
