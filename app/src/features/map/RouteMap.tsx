import type { Coordinates } from '@kinroam/domain/geo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../components/EmptyState';
import { MapView, type MapMarker, type MapStatus } from './MapView';
import { useLayoutSize } from './useLayoutSize';
import { fitCamera, isSameCamera, STREET_ZOOM } from './viewport';

const ROUTE_PADDING = { top: 40, bottom: 64, horizontal: 56 };

interface RouteMapProps {
  stops: (Coordinates & { id: string; name: string })[];
  bottomInset?: number;
  onStopPress?(stopId: string): void;
}

/** Numbered stops joined by a line, in a view that fills its parent. It is empty without stops. */
export function RouteMap({ stops, bottomInset = 0, onStopPress }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const [status, setStatus] = useState<MapStatus>('ready');

  const padding = { ...ROUTE_PADDING, bottom: ROUTE_PADDING.bottom + bottomInset };
  const fittedCamera = size && fitCamera(stops, size, padding, STREET_ZOOM);
  // A new camera object moves the map, so an equal one must not replace it.
  const [camera, setCamera] = useState(fittedCamera);
  if (!isSameCamera(camera, fittedCamera)) setCamera(fittedCamera);

  const markers = stops.map(({ id, name, lat, lng }, index): MapMarker => {
    const stopNumber = index + 1;
    const label = t('map.markers.stop', { stopNumber, name });
    return { kind: 'stop', id, lat, lng, stopNumber, caption: name, label };
  });

  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: () => setStatus('ready') };
    return <EmptyState isCompact title={t('map.failure.title')} action={action} />;
  }
  return (
    <View style={styles.container} onLayout={handleLayout}>
      {camera && (
        <MapView
          label={t('map.routeLabel')}
          camera={camera}
          markers={markers}
          bottomInset={bottomInset}
          onMarkerPress={onStopPress}
          onStatusChange={setStatus}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
