import type { Coordinates } from '@kinroam/domain/geo';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LocationPermission } from './platform/location';
import { useServices } from './services';

const PERMISSION_KEY = ['device', 'locationPermission'];
const POSITION_KEY = ['device', 'position'];

export interface DevicePosition {
  /** Undefined until the system has answered. */
  permission: LocationPermission | undefined;
  position: Coordinates | null;
  /** The permission or the first position is still unknown. */
  isLocating: boolean;
  /** Shows the system prompt if needed, so explain it first. Resolves to null without permission or a fix. */
  requestPosition(): Promise<Coordinates | null>;
}

/** The device's position, without prompting. With `isWatching` it follows the device as it moves. */
export function useDevicePosition({ isWatching = false } = {}): DevicePosition {
  const { location } = useServices().platform;
  const queryClient = useQueryClient();

  // Always stale, so that a change in the system settings is noticed when the app resumes.
  const permissionQuery = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: location.getPermission,
    staleTime: 0,
  });
  const isGranted = permissionQuery.data === 'granted';
  const positionQuery = useQuery({
    queryKey: POSITION_KEY,
    queryFn: location.getPosition,
    enabled: isGranted,
  });

  useEffect(() => {
    if (!isWatching || !isGranted) return;
    const subscription = location
      .watchPosition((position) => queryClient.setQueryData(POSITION_KEY, position))
      // With location services off there is nothing to follow; `position` stays as it is.
      .catch(() => null);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [isWatching, isGranted, location, queryClient]);

  async function requestPosition(): Promise<Coordinates | null> {
    const permission = await location.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, permission);
    if (permission !== 'granted') return null;
    return (await positionQuery.refetch()).data ?? null;
  }

  return {
    permission: permissionQuery.data,
    position: isGranted ? (positionQuery.data ?? null) : null,
    isLocating: permissionQuery.isPending || (isGranted && positionQuery.isPending),
    requestPosition,
  };
}
