import { createPlaceShareText } from '@kinroam/domain/google-maps';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { showErrorNotice } from '../../../components/Notice';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useServices } from '../../../services/services';
import { useReportAction } from '../../safety/useSafetyActions';
import { useOpenInGoogleMaps } from '../useOpenInGoogleMaps';

export function SharePlaceButton({ place }: { place: PlaceSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices().platform;
  return (
    <IconButton
      icon={Share}
      label={t('places.share')}
      onPress={() => void sharing.shareText(createPlaceShareText(place)).catch(showErrorNotice)}
    />
  );
}

export function ReportPlaceButton({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const openReport = useReportAction({ type: 'place', id: placeId, parentId: null });
  return <Button variant="quiet" icon={Flag} label={t('places.detail.report')} onPress={openReport} />;
}

export function PlaceFooter({
  place,
  mainAction,
}: {
  place: PlaceSnapshot;
  mainAction: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const openInGoogleMaps = useOpenInGoogleMaps();
  const isCompact = useIsNarrowScreen() && Boolean(mainAction);
  return (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        icon={isCompact ? undefined : Navigation}
        label={t(isCompact ? 'places.googleMaps' : 'places.openInGoogleMaps')}
        aria-label={t('places.openInGoogleMaps')}
        onPress={() => openInGoogleMaps(place)}
        style={styles.mapsButton}
      />
      {mainAction ? <View style={styles.mainAction}>{mainAction}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mapsButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  mainAction: { flexGrow: 1 },
}));
