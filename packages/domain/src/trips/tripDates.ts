import { addDays, countDaysBetween, localDateSchema } from '../time';
import { MAX_TRIP_DAYS } from './limits';

export const tripDateSchema = localDateSchema.startsWith('20');

export interface TripDates {
  startDate: string;
  endDate: string;
}

export const TRIP_PHASES = ['current', 'upcoming', 'past'] as const;
export type TripPhase = (typeof TRIP_PHASES)[number];

export function countTripDays({ startDate, endDate }: TripDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** The date of each day, by day index. */
export function listTripDates(dates: TripDates): string[] {
  return Array.from({ length: countTripDays(dates) }, (_, dayIndex) => addDays(dates.startDate, dayIndex));
}

/** Every day index, then null for Unscheduled. */
export function listDayIndexes(dates: TripDates): (number | null)[] {
  return [...listTripDates(dates).keys(), null];
}

export function getTripDatesErrorReason(dates: TripDates): 'trip_end_before_start' | 'trip_too_long' | null {
  const dayCount = countTripDays(dates);
  if (dayCount < 1) return 'trip_end_before_start';
  return dayCount > MAX_TRIP_DAYS ? 'trip_too_long' : null;
}

export function getTripPhase({ startDate, endDate }: TripDates, today: string): TripPhase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'past' : 'current';
}

/** The day index of `today`, or null outside the trip. */
export function getTodayIndex(dates: TripDates, today: string): number | null {
  return getTripPhase(dates, today) === 'current' ? countDaysBetween(dates.startDate, today) : null;
}

/** Dates of the same length that begin on `startDate`. */
export function shiftTripDates(dates: TripDates, startDate: string): TripDates {
  return { startDate, endDate: addDays(startDate, countTripDays(dates) - 1) };
}

/** Null for Unscheduled. */
export function getDayDate({ startDate }: TripDates, dayIndex: number | null): string | null {
  return dayIndex === null ? null : addDays(startDate, dayIndex);
}
