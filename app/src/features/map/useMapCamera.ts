import type { SearchResult } from '@kinroam/domain/search';
import { HOUR_MS, SECOND_MS, timestampSchema } from '@kinroam/domain/time';
import { useState } from 'react';
import { z } from 'zod';
import { mapCameraSchema, type MapCamera } from '../../../map-page/messages';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { useDebouncedValue } from '../../services/useDebouncedValue';
import { useDevicePosition } from '../../services/useDevicePosition';
import { useFamily } from '../family/useFamily';
import { useRecentSearches } from '../search/useRecentSearches';
import { getCameraAt, isSameCamera, NEIGHBORHOOD_ZOOM, STREET_ZOOM, WALKING_ZOOM } from './viewport';

/** A later launch is a new outing, which starts from the device's position or the home area again. */
const CAMERA_RESTORE_PERIOD_MS = 12 * HOUR_MS;
const POSITION_TIMEOUT_MS = 2 * SECOND_MS;
const WORLD_CAMERA: MapCamera = { center: { lat: 25, lng: -30 }, zoom: 1 };

const lastCameraSchema = z.object({ camera: mapCameraSchema, movedAt: timestampSchema });

const LAST_CAMERA_STATE: StoredStateDefinition<z.infer<typeof lastCameraSchema> | null> = {
  name: 'mapCamera',
  schema: lastCameraSchema,
  defaultValue: null,
  scope: 'user',
};

export function getSearchResultCamera(result: SearchResult): MapCamera {
  return result.type === 'place'
    ? getCameraAt(result.place, STREET_ZOOM)
    : getCameraAt(result.region, result.region.zoom);
}

/** Where the map is until the user moves it. Null while that is unknown. It never waits for the network. */
function useStartCamera(): MapCamera | null {
  const { value: lastCamera, isLoaded } = useStoredState(LAST_CAMERA_STATE);
  const { position, isLocating } = useDevicePosition();
  const { family } = useFamily();
  const recentSearches = useRecentSearches();
  const isPositionOverdue = useDebouncedValue(isLocating, POSITION_TIMEOUT_MS, false);
  const [mountedAt] = useState(Date.now);
  // Following later positions would reset the list while the user reads it on the move.
  const [firstPosition, setFirstPosition] = useState(position);
  if (position && !firstPosition) setFirstPosition(position);

  if (!isLoaded || !recentSearches.isLoaded) return null;
  if (lastCamera && mountedAt - lastCamera.movedAt < CAMERA_RESTORE_PERIOD_MS) return lastCamera.camera;
  if (isLocating && !isPositionOverdue) return null;
  if (firstPosition) return getCameraAt(firstPosition, WALKING_ZOOM);
  if (family?.home) return getCameraAt(family.home, NEIGHBORHOOD_ZOOM);
  const [lastResult] = recentSearches.recentResults;
  return lastResult ? getSearchResultCamera(lastResult) : (lastCamera?.camera ?? WORLD_CAMERA);
}

interface MapCameraState {
  camera: MapCamera | null;
  /** There is no position, home area or search to start from, so the map shows the world. */
  needsDestination: boolean;
  moveCamera(camera: MapCamera): void;
}

export function useMapCamera(): MapCameraState {
  const { setValue: storeLastCamera } = useStoredState(LAST_CAMERA_STATE);
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);

  // A new camera object moves the map, so an equal one must not replace it.
  const latestStartCamera = useStartCamera();
  const [startCamera, setStartCamera] = useState(latestStartCamera);
  if (latestStartCamera && !isSameCamera(startCamera, latestStartCamera)) setStartCamera(latestStartCamera);

  const camera = movedCamera ?? startCamera;

  function moveCamera(nextCamera: MapCamera): void {
    // The page also reports the end of a move that the app requested, and each resize.
    if (isSameCamera(camera, nextCamera)) return;
    setMovedCamera(nextCamera);
    storeLastCamera({ camera: nextCamera, movedAt: Date.now() }).catch(console.warn);
  }

  return { camera, needsDestination: camera === WORLD_CAMERA, moveCamera };
}
