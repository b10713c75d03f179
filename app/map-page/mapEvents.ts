import type { Coordinates } from '@kinroam/domain/geo';
import type { LngLat, Map as MapboxMap } from 'mapbox-gl';
import { postEvent } from './bridge';
import type { MapCamera } from './messages';

const CAMERA_ANIMATION_MS = 450;

function toCoordinates(position: LngLat): Coordinates {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}

/** Reports each resting position to the app. Returns the function that moves the camera. */
export function connectCamera(map: MapboxMap): (camera: MapCamera) => void {
  function reportCamera(): void {
    postEvent({
      type: 'cameraChange',
      camera: { center: toCoordinates(map.getCenter()), zoom: map.getZoom() },
    });
  }
  map.on('moveend', reportCamera);

  return ({ center, zoom }) => {
    // Stopping fires `moveend`, whose position would replace the app's newer camera.
    map.off('moveend', reportCamera);
    map.stop();
    map.on('moveend', reportCamera);
    // An animation to a distant position would load the tiles along the way.
    const isNearby = map.getBounds()?.contains(center) ?? false;
    map.easeTo({ center, zoom, duration: isNearby ? CAMERA_ANIMATION_MS : 0 });
  };
}

export function reportPresses(map: MapboxMap): void {
  map.on('click', ({ lngLat }) => postEvent({ type: 'mapPress', coordinates: toCoordinates(lngLat) }));
}

/** A tile or style error lasts until a later camera position loads without one. */
export function reportTileStatus(map: MapboxMap): void {
  let hasError = false;
  map.on('movestart', () => {
    hasError = false;
  });
  map.on('error', () => {
    hasError = true;
    postEvent({ type: 'statusChange', status: 'tiles_failed' });
  });
  map.on('idle', () => {
    if (!hasError) postEvent({ type: 'statusChange', status: 'ready' });
  });
}
