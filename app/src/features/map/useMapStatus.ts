import { useState } from 'react';
import { useIsOnline } from '../../services/connectivity';
import type { MapStatus } from './MapView';

interface MapStatusState {
  status: MapStatus;
  /** The `key` of the `MapView`. */
  reloadCount: number;
  setStatus(status: MapStatus): void;
  reloadMap(): void;
}

/** Mapbox GL does not request a failed style again, so a map that failed offline reloads on reconnection. */
export function useMapStatus(): MapStatusState {
  const [status, setStatus] = useState<MapStatus>('ready');
  const [reloadCount, setReloadCount] = useState(0);
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);

  function reloadMap(): void {
    setStatus('ready');
    setReloadCount(reloadCount + 1);
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && status === 'tiles_failed') reloadMap();
  }
  return { status, reloadCount, setStatus, reloadMap };
}
