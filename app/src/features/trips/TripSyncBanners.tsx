import { isTransientError } from '@kinroam/domain/callable';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, OfflineBanner } from '../../components/Banner';
import { showErrorNotice } from '../../components/Notice';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAccess } from '../auth/useAccess';
import { RefusedEditsSheet } from './RefusedEditsSheet';
import { dismissUnreadableEdits, refreshTrips } from './tripActions';
import { useTripStore } from './tripStore';
import { useRefusedEdits } from './useTrips';

function RefusedEditsBanner({ tripId }: { tripId?: string }): ReactNode {
  const { t } = useTranslation();
  const entries = useRefusedEdits(tripId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (entries.length === 0) return null;
  return (
    <>
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={t('trips.sync.refused', { count: entries.length })}
        action={{ label: t('trips.sync.review'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <RefusedEditsSheet entries={entries} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function UnreadableEditsBanner(): ReactNode {
  const { t } = useTranslation();
  const count = useTripStore((state) => state.unreadableEditCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={t('trips.sync.unreadable', { count })}
      action={{
        label: t('trips.sync.dismiss'),
        onPress: () => void dismissUnreadableEdits().catch(showErrorNotice),
      }}
    />
  );
}

/** Everything that keeps one trip, or all trips, from being current or editable. */
export function TripSyncBanners({ tripId }: { tripId?: string }): ReactElement {
  const { t } = useTranslation();
  const syncError = useTripStore((state) => state.syncError);
  const isSuspended = useAccess('writer').reason === 'member_suspended';
  const isRetrying = syncError !== null && isTransientError(syncError);
  const retrySync = (): void => void refreshTrips();
  return (
    <View style={styles.banners}>
      <OfflineBanner isShowingSavedData={isRetrying} onRetry={retrySync} />
      {syncError !== null && !isRetrying && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={getErrorMessage(syncError)}
          action={{ label: t('common.retry'), onPress: retrySync }}
        />
      )}
      {isSuspended && <Banner message={t('errors.member_suspended')} />}
      <RefusedEditsBanner tripId={tripId} />
      <UnreadableEditsBanner />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ banners: { gap: spacing.sm } }));
