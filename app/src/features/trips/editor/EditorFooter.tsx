import { listDayStops, type Trip } from '@kinroam/domain/trips';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { InlineIcon } from '../../../components/InlineIcon';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../services/connectivity';
import { DirectionsSheet } from '../sharing/DirectionsSheet';
import { useTripStore } from '../tripStore';
import { usePendingEditCount, useRefusedEdits } from '../useTrips';

function SaveStatus({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const pendingCount = usePendingEditCount(tripId);
  const refusedCount = useRefusedEdits(tripId).length;
  const hasSyncFailed = useTripStore((state) => state.syncError !== null);
  const isWaiting = !useIsOnline() || hasSyncFailed;

  function getLabel(): string {
    if (pendingCount > 0)
      return isWaiting ? t('trips.sync.waiting', { count: pendingCount }) : t('trips.sync.saving');
    return refusedCount > 0 ? t('trips.sync.refused', { count: refusedCount }) : t('trips.sync.saved');
  }

  return (
    <View role="status" style={styles.status}>
      <InlineIcon
        icon={pendingCount + refusedCount === 0 ? CloudCheck : CloudUpload}
        size={16}
        tone="secondary"
      />
      <Text variant="caption" tone="secondary" style={styles.statusText}>
        {getLabel()}
      </Text>
    </View>
  );
}

/** The save status, and directions for the day `dayIndex` if there is one with stops. */
export function EditorFooter({ trip, dayIndex }: { trip: Trip; dayIndex: number | null }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const places = dayIndex === null ? [] : listDayStops(trip, dayIndex).map(({ place }) => place);
  return (
    <>
      <SaveStatus tripId={trip.id} />
      {places.length > 0 && (
        <Button icon={Navigation} label={t('places.openInGoogleMaps')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <DirectionsSheet
          places={places}
          initialMode={trip.settings.travelMode}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
});
