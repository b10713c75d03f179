import { buildAppendChanges, DEFAULT_TRIP_SETTINGS, type ValidTripDraft } from '@kinroam/domain/trips';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { createTrip } from '../tripActions';
import { getPlaceDestination } from './getPlaceDestination';
import { getDefaultTitle, TripForm } from './TripForm';

export function NewTripScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const firstPlace = useRouteParams<'NewTrip'>()?.firstPlace;
  const destination = firstPlace ? getPlaceDestination(firstPlace) : null;

  function saveTrip({ dates, ...fields }: ValidTripDraft): Promise<string> {
    const newStops = firstPlace ? [{ stopId: randomUUID(), place: firstPlace }] : [];
    return createTrip([
      { type: 'createTrip', details: { ...fields, ...dates, settings: DEFAULT_TRIP_SETTINGS } },
      ...buildAppendChanges({ stops: {} }, 0, newStops),
    ]);
  }

  return (
    <TripForm
      title={t('trips.form.newTitle')}
      submitLabel={t('trips.form.create')}
      initialDraft={{
        title: getDefaultTitle(destination),
        destination,
        dates: { startDate: null, endDate: null },
      }}
      onSubmit={saveTrip}
      onSaved={(tripId) => navigation.replace('TripEditor', { tripId })}
    />
  );
}
