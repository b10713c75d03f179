import type { Child } from '@kinroam/domain/family';
import { checkDay, type StopWarning } from '@kinroam/domain/planner';
import { addDays } from '@kinroam/domain/time';
import { listDayStops, type Trip } from '@kinroam/domain/trips';
import { t } from 'i18next';
import { formatLocalTime } from '../../format/dates';
import { formatDuration } from '../../format/numbers';

function formatWarning(warning: StopWarning): string {
  switch (warning.type) {
    case 'opens_later':
    case 'closes_soon':
      return t(`planner.warnings.${warning.type}`, { time: formatLocalTime(warning.time) });
    case 'long_walk':
      return t('planner.warnings.long_walk', { duration: formatDuration(warning.durationMinutes) });
    case 'unmet_need':
      return t('suggestions.reasons.unmetNeed', { need: t(`vocabulary.amenities.${warning.need}`) });
    default:
      return t(`planner.warnings.${warning.type}`);
  }
}

/** The texts of a day's checks, by stop id. */
export function getStopWarnings(trip: Trip, dayIndex: number, children: Child[]): Record<string, string[]> {
  const stops = listDayStops(trip, dayIndex);
  const date = addDays(trip.startDate, dayIndex);
  const warnings = checkDay(stops, { date, settings: trip.settings, children });
  return Object.fromEntries(stops.map(({ id }, index) => [id, warnings[index]?.map(formatWarning) ?? []]));
}
