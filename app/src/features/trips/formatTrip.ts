import { countStops, getDayDate, type Trip } from '@kinroam/domain/trips';
import { t } from 'i18next';
import { formatLocalDate, formatLocalDateRange } from '../../format/dates';
import { joinDetails } from '../../format/lists';

/** "San Francisco · 14 Jun – 18 Jun · 11 stops" */
export function formatTripSummary(trip: Trip): string {
  return joinDetails([
    trip.destination.name,
    formatLocalDateRange(trip.startDate, trip.endDate),
    t('trips.stopCount', { count: countStops(trip) }),
  ]);
}

/** "Day 2" or "Unscheduled" */
export function formatDayName(dayIndex: number | null): string {
  return dayIndex === null ? t('trips.unscheduled') : t('trips.day', { number: dayIndex + 1 });
}

/** "Day 2 · Tuesday 15 June" or "Unscheduled" */
export function formatDayTitle(trip: Trip, dayIndex: number | null): string {
  const date = getDayDate(trip, dayIndex);
  return joinDetails([formatDayName(dayIndex), date && formatLocalDate(date, 'long')]);
}
