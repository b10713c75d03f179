import { placeSnapshotSchema, type PlaceSnapshot } from '@kinroam/domain/places';
import type { Trip } from '@kinroam/domain/trips';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup, ListRow } from '../../components/ListRow';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { Section } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/routes';
import { RADII } from '../../theme/tokens';
import { DayList } from './DayList';
import { formatDayName, formatTripSummary } from './formatTrip';
import { addStop } from './tripActions';
import { useAreTripsLoading, useUpcomingTrips } from './useTrips';

function TripChoices({ trips, onSelect }: { trips: Trip[]; onSelect(tripId: string): void }): ReactElement {
  const { t } = useTranslation();
  const isLoading = useAreTripsLoading();
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={120} radius={RADII.card} />
      </SkeletonGroup>
    );
  }
  if (trips.length === 0) {
    return <EmptyState isCompact title={t('trips.add.noTrips')} message={t('trips.add.noTripsMessage')} />;
  }
  return (
    <ListGroup>
      {trips.map((trip) => (
        <ListRow
          key={trip.id}
          title={trip.title}
          subtitle={formatTripSummary(trip)}
          onPress={() => onSelect(trip.id)}
        />
      ))}
    </ListGroup>
  );
}

/** Asks for a trip, then for a day. It is open while it is mounted. */
export function AddToTripSheet({ place, onClose }: { place: PlaceSnapshot; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trips = useUpcomingTrips();
  const [selectedTripId, setSelectedTripId] = useState<string | null>(null);
  const trip = trips.length === 1 ? trips[0] : trips.find(({ id }) => id === selectedTripId);

  async function addToDay(tripId: string, dayIndex: number | null): Promise<void> {
    onClose();
    await addStop(tripId, dayIndex, place);
    showNotice({
      message: t('trips.add.added', { name: place.name, day: formatDayName(dayIndex) }),
      action: {
        label: t('trips.add.viewTrip'),
        onPress: () => navigation.navigate('TripEditor', { tripId }),
      },
    });
  }

  function openNewTrip(): void {
    onClose();
    navigation.navigate('NewTrip', { firstPlace: placeSnapshotSchema.parse(place) });
  }

  const changeTripButton = trips.length > 1 && (
    <Button variant="quiet" label={t('trips.add.otherTrip')} onPress={() => setSelectedTripId(null)} />
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('trips.add.button')}
      footer={
        <Button
          variant={trips.length === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('trips.add.newTrip')}
          onPress={openNewTrip}
        />
      }
    >
      {trip ? (
        <Section title={trip.title} action={changeTripButton}>
          <DayList
            trip={trip}
            placeId={place.id}
            onSelect={(dayIndex) => addToDay(trip.id, dayIndex).catch(showErrorNotice)}
          />
        </Section>
      ) : (
        <TripChoices trips={trips} onSelect={setSelectedTripId} />
      )}
    </Sheet>
  );
}
