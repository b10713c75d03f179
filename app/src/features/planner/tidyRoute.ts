import { buildRouteChanges, getRouteMeters } from '@kinroam/domain/planner';
import { listDayStops, type Trip } from '@kinroam/domain/trips';
import { t } from 'i18next';
import { showNotice } from '../../components/Notice';
import { formatDistance } from '../../format/numbers';
import { editTrip, showUndoNotice } from '../trips/tripActions';

function getDayMeters(trip: Trip, dayIndex: number): number {
  return getRouteMeters(listDayStops(trip, dayIndex), trip.settings.accommodation);
}

export async function tidyRoute(trip: Trip, dayIndex: number): Promise<void> {
  const changes = buildRouteChanges(trip, dayIndex);
  if (changes.length === 0) return showNotice({ type: 'info', message: t('planner.route.unchanged') });

  const editedTrip = await editTrip(trip.id, () => changes);
  const savedMeters = getDayMeters(editedTrip.before, dayIndex) - getDayMeters(editedTrip.after, dayIndex);
  showUndoNotice(editedTrip, t('planner.route.tidied', { distance: formatDistance(savedMeters) }));
}
