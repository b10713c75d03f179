import {
  buildDetailChanges,
  countRelocatedStops,
  type Trip,
  type ValidTripDraft,
} from '@kinroam/domain/trips';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { editTrip, showUndoNotice, type EditedTrip } from '../tripActions';
import { TripLoader } from '../TripLoader';
import { TripForm } from './TripForm';

function announceRelocatedStops(editedTrip: EditedTrip): void {
  const { toLastDay, toUnscheduled } = countRelocatedStops(editedTrip.before, editedTrip.after);
  const sentences = [
    toLastDay > 0 && t('trips.form.movedToLastDay', { count: toLastDay }),
    toUnscheduled > 0 && t('trips.form.movedToUnscheduled', { count: toUnscheduled }),
  ].filter(Boolean);
  if (sentences.length > 0) showUndoNotice(editedTrip, sentences.join(' '));
}

function EditTripForm({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  // Only what differs from the trip as it was opened is saved, so another device's changes survive.
  const [openedTrip] = useState(trip);
  const { id, title, destination, startDate, endDate } = openedTrip;

  async function saveTrip({ dates, ...fields }: ValidTripDraft): Promise<string> {
    const changes = buildDetailChanges(openedTrip, { ...openedTrip, ...fields, ...dates });
    announceRelocatedStops(await editTrip(id, () => changes));
    return id;
  }

  return (
    <TripForm
      title={t('trips.form.editTitle')}
      submitLabel={t('common.save')}
      initialDraft={{ title, destination, dates: { startDate, endDate } }}
      onSubmit={saveTrip}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function EditTripScreen(): ReactElement {
  const { tripId } = useRouteParams<'EditTrip'>();
  return <TripLoader tripId={tripId}>{(trip) => <EditTripForm trip={trip} />}</TripLoader>;
}
