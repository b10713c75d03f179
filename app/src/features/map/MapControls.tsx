import type { Coordinates } from '@kinroam/domain/geo';
import { useMutation } from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LocationPermissionSheet } from '../../components/LocationPermissionSheet';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { formatNumber } from '../../format/numbers';
import { useDevicePosition } from '../../services/useDevicePosition';
import { formatPlaceCount } from './formatPlaceCount';
import { MapCard } from './MapCard';
import { ATTRIBUTION_HEIGHT } from './MapView';

interface MapControlsProps {
  placeCount: number | undefined;
  needsDestination: boolean;
  primaryAction: ReactNode;
  /** The preview or the empty state. */
  card: ReactNode;
  onShowList(): void;
  onPosition(position: Coordinates): void;
  onLayout(event: LayoutChangeEvent): void;
}

function DestinationPrompt({ onLocate }: { onLocate(): void }): ReactElement {
  const { t } = useTranslation();
  const isDenied = useDevicePosition().permission === 'denied';
  return (
    <MapCard>
      <EmptyState
        isCompact
        title={t('map.start.title')}
        message={t(isDenied ? 'map.start.deniedMessage' : 'map.start.message')}
        action={isDenied ? undefined : { label: t('map.start.nearMe'), icon: LocateFixed, onPress: onLocate }}
      />
    </MapCard>
  );
}

function ListButton({
  placeCount,
  onPress,
}: {
  placeCount: number | undefined;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const places = placeCount === undefined ? null : formatPlaceCount(placeCount);
  const countLabel = useIsNarrowScreen() && placeCount !== undefined ? formatNumber(placeCount) : places;
  const accessibleLabel = places ? t('map.showListLabel', { places }) : t('map.showList');

  if (isLargeText)
    return <IconButton variant="floating" icon={List} label={accessibleLabel} onPress={onPress} />;
  return (
    <Button
      variant="secondary"
      isPill
      isFloating
      icon={List}
      label={countLabel ?? t('map.showList')}
      aria-label={accessibleLabel}
      onPress={onPress}
    />
  );
}

/** The buttons and the card at the bottom of the map, above the Mapbox logo and attribution. */
export function MapControls(props: MapControlsProps): ReactElement {
  const { placeCount, needsDestination, primaryAction, card, onShowList, onPosition, onLayout } = props;
  const { t } = useTranslation();
  const { permission, requestPosition } = useDevicePosition();
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(false);
  const locateMutation = useMutation({
    mutationFn: requestPosition,
    onSuccess(position) {
      if (position) onPosition(position);
      else showNotice({ type: 'error', message: t('common.location.unavailable') });
    },
    onError: showErrorNotice,
  });

  function locateDevice(): void {
    if (permission === 'granted') locateMutation.mutate();
    else setIsPermissionSheetOpen(true);
  }

  return (
    <View pointerEvents="box-none" style={styles.controls} onLayout={onLayout}>
      <View pointerEvents="box-none" style={styles.buttons}>
        <View pointerEvents="box-none" style={styles.primaryAction}>
          {primaryAction}
        </View>
        <View style={styles.mapButtons}>
          <ListButton placeCount={placeCount} onPress={onShowList} />
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('map.locate')}
            isLoading={locateMutation.isPending}
            onPress={locateDevice}
          />
        </View>
      </View>
      {needsDestination && !card ? <DestinationPrompt onLocate={locateDevice} /> : card}
      <LocationPermissionSheet
        isOpen={isPermissionSheetOpen}
        onClose={() => setIsPermissionSheetOpen(false)}
        onPosition={onPosition}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  controls: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    marginTop: 'auto',
    marginHorizontal: spacing.lg,
    marginBottom: ATTRIBUTION_HEIGHT,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  primaryAction: { flexGrow: 1, alignItems: 'flex-start' },
  mapButtons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
