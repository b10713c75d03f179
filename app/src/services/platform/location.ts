import type { Coordinates } from '@kinroam/domain/geo';
import { MINUTE_MS } from '@kinroam/domain/time';
import * as Location from 'expo-location';

/** After `denied`, only the system settings can grant the permission. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off or no fix is available. */
  getPosition(): Promise<Coordinates>;
  /** Calls `listener` as the device moves, in the foreground only. Resolves to the function that stops it. */
  watchPosition(listener: (position: Coordinates) => void): Promise<() => void>;
}

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const WATCH_DISTANCE_METERS = 100;

function toPermission({ granted, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const locationService: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return toCoordinates(recentPosition ?? (await Location.getCurrentPositionAsync()));
  },
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Balanced, distanceInterval: WATCH_DISTANCE_METERS },
      (position) => listener(toCoordinates(position)),
    );
    return () => subscription.remove();
  },
};
