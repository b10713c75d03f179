import { TRIP_PHASES, type Trip, type TripPhase } from '@kinroam/domain/trips';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { OfflineBanner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/routes';
import { RADII, SPACING } from '../../theme/tokens';
import { GuestInvitation } from '../auth/GuestInvitation';
import { useAccess } from '../auth/useAccess';
import { useGatedAction } from '../auth/useGatedAction';
import { refreshTrips } from './tripActions';
import { TRIP_CARD_HEIGHT, TripCard } from './TripCard';
import { useTripStore } from './tripStore';
import { TripSyncBanners } from './TripSyncBanners';
import { useAreTripsLoading, useTripsByPhase } from './useTrips';

const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg };

/** A phase is the heading of the trips that follow it. */
type TripListItem = TripPhase | Trip;

function TripList({ items }: { items: TripListItem[] }): ReactElement {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void refreshTrips().then(() => setIsRefreshing(false));
  }

  return (
    <RecyclingList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {typeof item === 'string' ? (
            <SectionHeader title={t(`trips.list.phases.${item}`)} />
          ) : (
            <TripCard trip={item} />
          )}
        </View>
      )}
      ListHeaderComponent={<TripSyncBanners />}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
    />
  );
}

function EmptyTripList({ onCreate }: { onCreate(): void }): ReactElement {
  const { t } = useTranslation();
  const isLoading = useAreTripsLoading();
  const firstLoadError = useTripStore(({ revision, syncError }) => (revision === null ? syncError : null));

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton width="35%" height={24} />
        <Skeleton height={TRIP_CARD_HEIGHT} radius={RADII.card} />
        <Skeleton height={TRIP_CARD_HEIGHT} radius={RADII.card} />
      </SkeletonGroup>
    );
  }
  if (firstLoadError !== null) {
    return (
      <>
        <OfflineBanner />
        <ErrorState error={firstLoadError} onRetry={() => void refreshTrips()} />
      </>
    );
  }
  return (
    <>
      <TripSyncBanners />
      <EmptyState
        title={t('trips.list.emptyTitle')}
        message={t('trips.list.emptyMessage')}
        action={{ label: t('trips.create'), icon: Plus, onPress: onCreate }}
      />
    </>
  );
}

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { needsOnboarding } = useAccess('reader');
  const tripsByPhase = useTripsByPhase();
  const openNewTrip = useGatedAction('writer', t('trips.list.signInToPlan'), () =>
    navigation.navigate('NewTrip'),
  );
  const items = TRIP_PHASES.flatMap((phase): TripListItem[] =>
    tripsByPhase[phase].length === 0 ? [] : [phase, ...tripsByPhase[phase]],
  );

  if (items.length === 0) {
    return (
      <Screen isTab title={t('common.tabs.Trips')}>
        {needsOnboarding ? (
          <GuestInvitation title={t('trips.list.guestTitle')} message={t('trips.list.guestMessage')} />
        ) : (
          <EmptyTripList onCreate={openNewTrip} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.Trips')}
      actions={<IconButton variant="primary" icon={Plus} label={t('trips.create')} onPress={openNewTrip} />}
    >
      <TripList items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ item: { paddingVertical: spacing.xs + 2 } }));
