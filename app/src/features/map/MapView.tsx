import type { Coordinates } from '@kinroam/domain/geo';
import { SECOND_MS } from '@kinroam/domain/time';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import {
  mapEventSchema,
  parseMessage,
  type MapCamera,
  type MapCommand,
  type MapMarker,
  type MapStatus,
} from '../../../map-page/messages';
import type { MapHostHandle } from '../../services/platform/mapHost';
import { useServices } from '../../services/services';
import { useMapPalette } from './useMapPalette';

export type { MapCamera, MapMarker, MapStatus };

/** The strip at the bottom of the map that holds the Mapbox logo and the attribution. Nothing may cover it. */
export const ATTRIBUTION_HEIGHT = 32;

const PAGE_LOAD_TIMEOUT_MS = 20 * SECOND_MS;

interface MapViewProps {
  /** The map's accessible name. */
  label: string;
  /** The map moves whenever this is a new object that `onCameraChange` did not supply. */
  camera: MapCamera;
  markers: MapMarker[];
  /** The height that a header covers, in points. */
  topInset?: number;
  /** Raises the logo and the attribution, in points. */
  bottomInset?: number;
  /** The height that controls cover above the attribution, in points. */
  controlsHeight?: number;
  onCameraChange?(camera: MapCamera): void;
  onMarkerPress?(markerId: string): void;
  onMapPress?(coordinates: Coordinates): void;
  /** To retry after a failure, mount the view again. */
  onStatusChange?(status: MapStatus): void;
}

/** A Mapbox map that fills its parent. Each mount is a billed map load. */
export function MapView(props: MapViewProps): ReactElement {
  const { label, camera, markers, topInset = 0, bottomInset = 0, controlsHeight = 0, onStatusChange } = props;
  const { Host } = useServices().platform.map;
  const palette = useMapPalette();
  const hostRef = useRef<MapHostHandle>(null);
  // Rises each time the page starts, which sends the scene and the camera again.
  const [pageLoadCount, setPageLoadCount] = useState(0);
  const reportedCameras = useRef(new WeakSet<MapCamera>());

  function handleMessage(json: string): void {
    const event = parseMessage(mapEventSchema, json);
    switch (event?.type) {
      case 'ready':
        reportedCameras.current = new WeakSet();
        setPageLoadCount((count) => count + 1);
        return onStatusChange?.('ready');
      case 'statusChange':
        return onStatusChange?.(event.status);
      case 'cameraChange':
        reportedCameras.current.add(event.camera);
        return props.onCameraChange?.(event.camera);
      case 'markerPress':
        return props.onMarkerPress?.(event.markerId);
      case 'mapPress':
        return props.onMapPress?.(event.coordinates);
    }
  }

  // A string, so that an equal scene is not sent twice.
  const sceneJson = JSON.stringify({
    type: 'setScene',
    scene: {
      label,
      palette,
      markers,
      topInset,
      bottomInset,
      controlsInset: ATTRIBUTION_HEIGHT + controlsHeight,
    },
  } satisfies MapCommand);
  useEffect(() => {
    if (pageLoadCount > 0) hostRef.current?.postMessage(sceneJson);
  }, [pageLoadCount, sceneJson]);

  useEffect(() => {
    // Sending a reported camera back would interrupt the user's next gesture.
    if (pageLoadCount === 0 || reportedCameras.current.has(camera)) return;
    hostRef.current?.postMessage(JSON.stringify({ type: 'setCamera', camera } satisfies MapCommand));
  }, [pageLoadCount, camera]);

  const handleLoadTimeout = useEffectEvent(() => onStatusChange?.('failed'));
  useEffect(() => {
    if (pageLoadCount > 0) return;
    const timer = setTimeout(handleLoadTimeout, PAGE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pageLoadCount]);

  return (
    <View style={styles.map}>
      <Host
        ref={hostRef}
        label={label}
        onMessage={handleMessage}
        onError={() => onStatusChange?.('failed')}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  map: { position: 'absolute', inset: 0, backgroundColor: theme.colors.mapLand },
}));
