import { buildItineraryChanges, type PlannedDay } from '@kinroam/domain/planner';
import type { Trip } from '@kinroam/domain/trips';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { showErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { editTrip, showUndoNotice } from '../../trips/tripActions';
import { TripLoader } from '../../trips/TripLoader';
import { PlaceListSkeleton } from '../../places/PlaceListSkeleton';
import { SettingsSummary } from '../settings/SettingsSummary';
import { usePlannerInput } from '../usePlannerInput';
import { PlanPreview } from './PlanPreview';
import { useItinerary } from './useItinerary';

function AcceptButton({ tripId, days }: { tripId: string; days: PlannedDay[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stopCount = days.reduce((count, { stops }) => count + stops.length, 0);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => editTrip(tripId, (trip) => buildItineraryChanges(trip, days, randomUUID)),
    onSuccess: (editedTrip) => {
      const dayCount = days.filter(({ stops }) => stops.length > 0).length;
      navigation.goBack();
      showUndoNotice(editedTrip, t('planner.plan.accepted', { count: dayCount }));
    },
    onError: showErrorNotice,
  });
  return (
    <Button
      label={t('planner.plan.accept', { count: stopCount })}
      isDisabled={stopCount === 0}
      isLoading={isPending || isSuccess}
      onPress={mutate}
    />
  );
}

function PlanContent({ trip, dates }: { trip: Trip; dates: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const input = usePlannerInput(trip);
  const { query, replaceDay } = useItinerary(trip, dates, input);
  const [isEdited, setIsEdited] = useState(false);
  const days = query.data;

  if (days && (isEdited || days.some(({ stops }) => stops.length > 0))) {
    return (
      <Screen
        title={t('planner.plan.title')}
        isScrollable={false}
        actions={<Button variant="quiet" label={t('planner.plan.discard')} onPress={navigation.goBack} />}
        footer={<AcceptButton tripId={trip.id} days={days} />}
      >
        <PlanPreview
          trip={trip}
          days={days}
          input={input}
          onChangeDay={(day) => {
            setIsEdited(true);
            replaceDay(day);
          }}
        />
      </Screen>
    );
  }
  const baseName = (trip.settings.accommodation ?? trip.destination).name;
  return (
    <Screen title={t('planner.plan.title')}>
      <SettingsSummary trip={trip} />
      {query.isFetching && <PlaceListSkeleton hasHeading />}
      {query.isError && !query.isFetching && (
        <ErrorState title={t('planner.plan.failed')} error={query.error} onRetry={query.refetch} />
      )}
      {days && (
        <EmptyState
          title={t('planner.plan.noPlacesTitle')}
          message={
            days.every(({ isLate }) => isLate)
              ? t('planner.plan.tooLate')
              : t('planner.plan.noPlaces', { name: baseName })
          }
        />
      )}
    </Screen>
  );
}

export function PlanScreen(): ReactElement {
  const { tripId, dates } = useRouteParams<'PlanDays'>();
  return <TripLoader tripId={tripId}>{(trip) => <PlanContent trip={trip} dates={dates} />}</TripLoader>;
}
