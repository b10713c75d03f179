import { listDayIndexes, listDayStops, MAX_STOPS_PER_DAY, type Trip } from '@kinroam/domain/trips';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { joinDetails } from '../../format/lists';
import { formatDayTitle } from './formatTrip';

interface DayListProps {
  trip: Trip;
  /** A day that already holds this place cannot be chosen. */
  placeId: string;
  onSelect(dayIndex: number | null): void;
}

/** The days that a stop can go to, then Unscheduled. */
export function DayList({ trip, placeId, onSelect }: DayListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {listDayIndexes(trip).map((dayIndex) => {
        const stops = listDayStops(trip, dayIndex);
        const isFull = dayIndex !== null && stops.length >= MAX_STOPS_PER_DAY;
        const hasPlace = stops.some((stop) => stop.placeId === placeId);
        return (
          <ListRow
            key={String(dayIndex)}
            title={formatDayTitle(trip, dayIndex)}
            subtitle={joinDetails([
              t('trips.stopCount', { count: stops.length }),
              isFull && t('trips.dayFull'),
              hasPlace && t('trips.add.alreadyAdded'),
            ])}
            trailing={hasPlace ? <Icon icon={CircleCheck} tone="positive" /> : undefined}
            // A disabled row would be too faint for its reason to be read.
            onPress={isFull || hasPlace ? undefined : () => onSelect(dayIndex)}
          />
        );
      })}
    </ListGroup>
  );
}
