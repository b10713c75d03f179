import type { Trip } from '@kinroam/domain/trips';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/routes';
import { RADII } from '../../theme/tokens';
import { TRIP_CARD_HEIGHT } from './TripCard';
import { useAreTripsLoading, useTrip } from './useTrips';

interface TripLoaderProps {
  tripId: string;
  children(trip: Trip): ReactElement;
}

/** Renders the screen of one trip, or says that the trip is gone, as it can be at any moment. */
export function TripLoader({ tripId, children: renderScreen }: TripLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trip = useTrip(tripId);
  const isLoading = useAreTripsLoading();
  // A screen that slides away after its trip was deleted stays blank.
  const isFocused = useIsFocused();
  if (trip) return renderScreen(trip);

  return (
    <Screen>
      {isLoading && (
        <SkeletonGroup>
          <Skeleton height={TRIP_CARD_HEIGHT} radius={RADII.card} />
          <Skeleton width="70%" height={38} radius={RADII.full} />
        </SkeletonGroup>
      )}
      {!isLoading && isFocused && (
        <EmptyState
          scene="rain"
          title={t('trips.editor.missingTitle')}
          message={t('trips.editor.missingMessage')}
          action={{
            label: t('common.tabs.Trips'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Trips' }),
          }}
        />
      )}
    </Screen>
  );
}
