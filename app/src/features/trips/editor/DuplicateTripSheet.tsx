import { buildDuplicateChanges, fitTripTitle, shiftTripDates, type Trip } from '@kinroam/domain/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { Calendar } from '../form/Calendar';
import { createTrip } from '../tripActions';

const NO_DATES = { startDate: null, endDate: null };

export function DuplicateTripSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [startDate, setStartDate] = useState<string | null>(null);

  async function duplicateTrip(): Promise<void> {
    if (startDate === null) return;
    onClose();
    const title = fitTripTitle(t('trips.editor.duplicateTitle', { title: trip.title }));
    const tripId = await createTrip(buildDuplicateChanges(trip, title, startDate));
    navigation.replace('TripEditor', { tripId });
    showNotice({ message: t('trips.editor.duplicated') });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('trips.editor.duplicate')}
      footer={
        <Button
          label={t('trips.editor.duplicate')}
          isDisabled={startDate === null}
          onPress={() => duplicateTrip().catch(showErrorNotice)}
        />
      }
    >
      <Text tone="secondary">{t('trips.editor.duplicateHint')}</Text>
      <Calendar
        {...(startDate === null ? NO_DATES : shiftTripDates(trip, startDate))}
        onSelect={setStartDate}
      />
    </Sheet>
  );
}
