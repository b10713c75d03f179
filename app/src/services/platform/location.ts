import type { Coordinates } from '@kinroam/domain/geo';
import { MINUTE_MS } from '@kinroam/domain/time';
import * as Location from 'expo-location';
import { toPermission, type Permission } from './permission';

export type LocationPermission = Permission;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** The only call that shows a system prompt. On Android it also offers to turn location services on. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when location services are off or no fix is available. */
  getPosition(): Promise<Coordinates>;
  /** Calls `listener` as the device moves, in the foreground only. Resolves to the function that stops it. */
  watchPosition(listener: (position: Coordinates) => void): Promise<() => void>;
}

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const WATCH_DISTANCE_METERS = 100;

/** Closing Android's "turn on location" dialog resumes the app, which requests a position and would reopen it. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const locationService: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    // It rejects when the user declines, and GPS alone may still give a position.
    if (response.granted) await Location.enableNetworkProviderAsync().catch(() => {});
    return toPermission(response);
  },
  async getPosition() {
    const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return toCoordinates(recentPosition ?? (await Location.getCurrentPositionAsync(POSITION_OPTIONS)));
  },
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...POSITION_OPTIONS, distanceInterval: WATCH_DISTANCE_METERS },
      (position) => listener(toCoordinates(position)),
    );
    return () => subscription.remove();
  },
};
