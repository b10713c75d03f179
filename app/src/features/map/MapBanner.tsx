import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, OfflineBanner } from '../../components/Banner';
import { useIsOnline } from '../../services/connectivity';
import type { MapStatus } from './MapView';

interface MapBannerProps {
  mapStatus: MapStatus;
  isShowingCachedPlaces: boolean;
  onReloadMap(): void;
  onRetry(): void;
}

export function MapBanner({
  mapStatus,
  isShowingCachedPlaces,
  onReloadMap,
  onRetry,
}: MapBannerProps): ReactElement {
  const { t } = useTranslation();
  // Offline, missing tiles are expected, and the offline banner explains them.
  const isOnline = useIsOnline();
  const isMapFailureShown = mapStatus === 'failed' || (mapStatus === 'tiles_failed' && isOnline);
  return (
    <>
      <OfflineBanner isShowingSavedData={isShowingCachedPlaces} onRetry={onRetry} style={styles.banner} />
      {isMapFailureShown && (
        <Banner
          message={t(mapStatus === 'failed' ? 'map.failure.page' : 'map.failure.tiles')}
          action={{ label: t('common.retry'), onPress: onReloadMap }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ banner: { marginHorizontal: theme.spacing.lg } }));
