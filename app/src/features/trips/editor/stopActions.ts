import { buildMoveChanges, buildStopChanges, type TripStop } from '@kinroam/domain/trips';
import { t } from 'i18next';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { formatDayName } from '../formatTrip';
import { editTrip, showUndoNotice } from '../tripActions';

// These report their own failures, because they run as the stop's sheet closes.

export type StopFields = Pick<TripStop, 'plannedTime' | 'note'>;

/** Saves the fields that differ from `openedStop`. After a failure, Retry still holds the typed text. */
export function saveStopFields(tripId: string, openedStop: TripStop, fields: StopFields): void {
  const changes = buildStopChanges(openedStop, { ...openedStop, ...fields });
  if (changes.length === 0) return;
  editTrip(tripId, () => changes).catch((error: unknown) => {
    const action = { label: t('common.retry'), onPress: () => saveStopFields(tripId, openedStop, fields) };
    showNotice({ type: 'error', message: getErrorMessage(error), action });
  });
}

export function moveStopToDay(tripId: string, stopId: string, dayIndex: number | null): void {
  editTrip(tripId, (trip) => buildMoveChanges(trip, stopId, dayIndex))
    .then((editedTrip) => showUndoNotice(editedTrip, t('trips.stop.moved', { day: formatDayName(dayIndex) })))
    .catch(showErrorNotice);
}

export function removeStop(tripId: string, { id: stopId, place }: TripStop): void {
  editTrip(tripId, () => [{ type: 'removeStop', stopId }])
    .then((editedTrip) => showUndoNotice(editedTrip, t('trips.stop.removed', { name: place.name })))
    .catch(showErrorNotice);
}
