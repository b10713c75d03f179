import type { PlaceSnapshot } from '@kinroam/domain/places';
import { buildReplacementChanges, findIndoorAlternativesContract } from '@kinroam/domain/planner';
import type { Trip, TripStop } from '@kinroam/domain/trips';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { showErrorNotice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/services';
import { PlaceListSkeleton } from '../../places/PlaceListSkeleton';
import { editTrip, showUndoNotice } from '../../trips/tripActions';
import { PLANNER_QUERY_OPTIONS, usePlannerInput } from '../usePlannerInput';
import { ReplacementOptions } from './ReplacementOptions';

type Selection = Record<string, PlaceSnapshot | undefined>;

interface RainPlanSheetProps {
  trip: Trip;
  date: string;
  /** The outdoor stops of the day. */
  stops: TripStop[];
  onClose(): void;
}

export function RainPlanSheet({ trip, date, stops, onClose }: RainPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const request = {
    ...usePlannerInput(trip),
    date,
    stops: stops.map(({ id, place: { lat, lng }, plannedTime }) => ({ stopId: id, lat, lng, plannedTime })),
  };
  const { data, error, isFetching, refetch } = useQuery({
    ...PLANNER_QUERY_OPTIONS,
    queryKey: ['planner', 'indoorAlternatives', request],
    queryFn: () => callFunction(findIndoorAlternativesContract, request),
  });
  const [choices, setChoices] = useState<Selection>({});
  const alternatives = data?.alternatives ?? [];
  const selection: Selection = Object.fromEntries(
    alternatives.map(({ stopId, places }) => [stopId, stopId in choices ? choices[stopId] : places[0]]),
  );
  const count = Object.values(selection).filter(Boolean).length;

  async function replaceStops(): Promise<void> {
    onClose();
    const editedTrip = await editTrip(trip.id, (latestTrip) =>
      buildReplacementChanges(latestTrip, selection, randomUUID),
    );
    showUndoNotice(editedTrip, t('planner.rain.accepted', { count }));
  }

  return (
    <Sheet
      isOpen
      title={t('planner.rain.title')}
      onClose={onClose}
      footer={
        <Button
          label={count === 0 ? t('planner.rain.nothingSelected') : t('planner.rain.accept', { count })}
          isDisabled={count === 0}
          onPress={() => replaceStops().catch(showErrorNotice)}
        />
      }
    >
      <Text tone="secondary">{t('planner.rain.message')}</Text>
      {isFetching && <PlaceListSkeleton hasHeading />}
      {error && !isFetching && (
        <ErrorState isCompact title={t('planner.rain.failed')} error={error} onRetry={refetch} />
      )}
      {alternatives.map(({ stopId, places }) => {
        const stop = trip.stops[stopId];
        return (
          stop && (
            <ReplacementOptions
              key={stopId}
              stop={stop}
              places={places}
              selectedPlace={selection[stopId]}
              onSelect={(place) => setChoices({ ...choices, [stopId]: place })}
            />
          )
        );
      })}
    </Sheet>
  );
}
