import type { TripChange } from '@kinroam/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatLocalDateRange, formatLocalTime } from '../../format/dates';
import { joinDetails } from '../../format/lists';
import type { QueueEntry } from './sync/tripStorage';
import { dismissRefusedEdits } from './tripActions';
import { useTrip } from './useTrips';

const MAX_LISTED_CHANGES = 3;

/** What the member entered, so that they can copy it. */
function formatChangeValue(change: TripChange): string | null {
  switch (change.type) {
    case 'createTrip':
      return change.details.title;
    case 'setTitle':
      return change.title;
    case 'setDestination':
      return change.destination.name;
    case 'setDates':
      return formatLocalDateRange(change.startDate, change.endDate);
    case 'addStop':
      return change.place.name;
    case 'setStopTime':
      return change.plannedTime && formatLocalTime(change.plannedTime);
    case 'setStopNote':
      return change.note;
    default:
      return null;
  }
}

function RefusedEditCard({ entry: { edit, refusalReason } }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const trip = useTrip(edit.tripId);
  return (
    <Card>
      {trip && <Text variant="bodyStrong">{trip.title}</Text>}
      {edit.changes.slice(0, MAX_LISTED_CHANGES).map((change, index) => (
        <Text key={index} selectable>
          {joinDetails([t(`trips.sync.changes.${change.type}`), formatChangeValue(change)])}
        </Text>
      ))}
      <Text variant="label" tone="danger">
        {t(`errors.${refusalReason ?? 'unexpected'}`)}
      </Text>
    </Card>
  );
}

export function RefusedEditsSheet({
  entries,
  onClose,
}: {
  entries: QueueEntry[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();

  function dismissEntries(): void {
    onClose();
    dismissRefusedEdits(entries.map(({ edit }) => edit.id)).catch(showErrorNotice);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('trips.sync.refusedTitle')}
      footer={<Button label={t('trips.sync.dismiss')} onPress={dismissEntries} />}
    >
      {entries.map((entry) => (
        <RefusedEditCard key={entry.edit.id} entry={entry} />
      ))}
    </Sheet>
  );
}
