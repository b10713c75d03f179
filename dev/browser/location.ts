import type { LocationPermission, LocationService } from '@kinroam/app/src/services/platform/location';
import type { Coordinates } from '@kinroam/domain/geo';

function toCoordinates({ coords }: GeolocationPosition): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition((position) => resolve(toCoordinates(position)), reject, {
      maximumAge: Infinity,
    });
  });
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const browserLocationService: LocationService = {
  getPermission,
  getPosition,
  // A browser asks for the permission when a position is first requested.
  requestPermission: () =>
    getPosition().then(getPermission, (error: GeolocationPositionError) =>
      error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    ),
  async watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition((position) => listener(toCoordinates(position)));
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
