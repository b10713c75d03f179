import {
  findStopAlternativesContract,
  getReplacedStop,
  type PlannedDay,
  type StopAlternativesRequest,
} from '@kinroam/domain/planner';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatLocalTime } from '../../../format/dates';
import { useServices } from '../../../services/services';
import { PlaceListSkeleton } from '../../places/PlaceListSkeleton';
import { PlaceRow } from '../../places/PlaceRow';
import { PLANNER_QUERY_OPTIONS } from '../usePlannerInput';

interface SwapSheetProps {
  request: StopAlternativesRequest;
  /** Receives the changed day. */
  onSelect(day: PlannedDay): void;
  onClose(): void;
}

export function SwapSheet({ request, onSelect, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { day, stopIndex } = request;
  const { data, error, isFetching, refetch } = useQuery({
    ...PLANNER_QUERY_OPTIONS,
    queryKey: ['planner', 'stopAlternatives', request],
    queryFn: () => callFunction(findStopAlternativesContract, request),
  });
  const otherStops = day.stops.filter((_, index) => index !== stopIndex);

  return (
    <Sheet
      isOpen
      title={t('planner.swap.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('planner.swap.remove')}
          onPress={() => onSelect({ ...day, stops: otherStops })}
        />
      }
    >
      <Text tone="secondary">{t('planner.instead', { name: getReplacedStop(request).place.name })}</Text>
      {isFetching && <PlaceListSkeleton />}
      {error && !isFetching && <ErrorState isCompact error={error} onRetry={refetch} />}
      {data?.days.length === 0 && (
        <EmptyState isCompact title={t('planner.swap.noneTitle')} message={t('planner.swap.none')} />
      )}
      {data?.days.map((alternativeDay) => {
        const { place, plannedTime } = getReplacedStop({ day: alternativeDay, stopIndex });
        return (
          <PlaceRow
            key={place.id}
            place={place}
            detail={formatLocalTime(plannedTime)}
            onPress={() => onSelect(alternativeDay)}
          />
        );
      })}
    </Sheet>
  );
}
