import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { OfflineBanner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { useIsOnline } from '../../services/connectivity';
import { GuestInvitation } from '../auth/GuestInvitation';
import { useAccess } from '../auth/useAccess';
import { PlaceListSkeleton } from '../places/PlaceListSkeleton';
import { PlaceRow } from '../places/PlaceRow';
import { SavePlaceButton } from './SavePlaceButton';
import { useSavedPlaces } from './useSavedPlaces';

function NoSavedPlaces({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { needsOnboarding } = useAccess('reader');

  if (needsOnboarding) {
    return <GuestInvitation title={t('savedPlaces.purpose')} message={t('savedPlaces.emptyMessage')} />;
  }
  if (isLoading && !isOnline) {
    return (
      <EmptyState
        scene="rain"
        title={t('savedPlaces.notDownloadedTitle')}
        message={t('savedPlaces.notDownloadedMessage')}
      />
    );
  }
  if (isLoading) return <PlaceListSkeleton />;
  return (
    <EmptyState
      scene="beach"
      title={t('savedPlaces.emptyTitle')}
      message={t('savedPlaces.emptyMessage')}
      action={{
        label: t('savedPlaces.explore'),
        icon: MapIcon,
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    />
  );
}

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { savedPlaces, isLoading } = useSavedPlaces();

  if (savedPlaces.length === 0) {
    return (
      <Screen title={t('savedPlaces.title')}>
        <NoSavedPlaces isLoading={isLoading} />
      </Screen>
    );
  }
  return (
    <Screen title={t('savedPlaces.title')} isScrollable={false}>
      <OfflineBanner style={styles.item} />
      <RecyclingList
        data={savedPlaces}
        keyExtractor={({ place }) => place.id}
        // By default the list would hide a place that is added at the top, as Undo does.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { place } }) => (
          <View style={styles.item}>
            <PlaceRow
              place={place}
              onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
              trailing={<SavePlaceButton place={place} variant="plain" />}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  item: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
