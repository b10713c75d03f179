import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { MapView, type MapCamera, type MapMarker } from '../../map/MapView';
import { useMapStatus } from '../../map/useMapStatus';

const PIN_SIZE = 44;
const NO_MARKERS: MapMarker[] = [];

interface PinPickerProps {
  camera: MapCamera;
  onChange(camera: MapCamera): void;
}

/** A map that moves beneath a pin fixed at its centre. */
export function PinPicker({ camera, onChange }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const { status, reloadCount, setStatus, reloadMap } = useMapStatus();
  return (
    <View style={styles.picker}>
      <MapView
        key={reloadCount}
        label={t('reviews.addPlace.map')}
        camera={camera}
        markers={NO_MARKERS}
        onCameraChange={onChange}
        onMapPress={(center) => onChange({ ...camera, center })}
        onStatusChange={setStatus}
      />
      <View aria-hidden style={styles.pin}>
        <MapPin size={PIN_SIZE} color={colors.inverse} fill={colors.foreground} strokeWidth={1.25} />
      </View>
      {status !== 'ready' && (
        <Banner
          message={t('reviews.addPlace.mapFailed')}
          action={{ label: t('common.retry'), onPress: reloadMap }}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  picker: { flex: 1 },
  // The tip of the icon, not its middle, marks the centre.
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: -PIN_SIZE * 0.92,
    pointerEvents: 'none',
  },
  banner: { margin: spacing.lg },
}));
