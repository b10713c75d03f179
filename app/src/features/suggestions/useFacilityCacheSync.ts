import {
  FACILITY_AREA_RADIUS_METERS,
  findNearestFacilitiesContract,
  listStopTargets,
} from '@kinroam/domain/suggestions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsOnline } from '../../services/connectivity';
import { useUserId } from '../../services/currentUser';
import { useServices } from '../../services/services';
import { useDevicePosition } from '../../services/useDevicePosition';
import { useAccess } from '../auth/useAccess';
import { useFamily } from '../family/useFamily';
import { useAreTripsLoading, useToday, useUpcomingTrips } from '../trips/useTrips';
import { syncPositionArea, syncStopAreas, type AreaFetcher } from './need-it-now/facilityCache';
import { useAnchoredPosition } from './useAnchoredPosition';

// Each sync is a query for its triggers: a new key, a reconnection and a resumed app.
const SYNC_OPTIONS = { gcTime: 0, retry: 2, refetchInterval: false } as const;

/** Without a position, the map starts at the home area, so that is stored instead. */
function usePositionAreaSync(fetchArea: AreaFetcher): void {
  const userId = useUserId();
  const { position, isLocating, permission } = useDevicePosition();
  const home = useFamily().family?.home ?? null;
  const fallback = isLocating || permission === 'granted' ? null : home;
  const { anchor } = useAnchoredPosition(position ?? fallback, FACILITY_AREA_RADIUS_METERS);
  useQuery({
    ...SYNC_OPTIONS,
    queryKey: ['facilityCache', 'position', anchor, userId],
    queryFn: anchor
      ? () => syncPositionArea(userId, { origin: anchor, startDate: null }, fetchArea).then(() => null)
      : skipToken,
    enabled: useIsOnline(),
  });
}

function useStopAreaSync(fetchArea: AreaFetcher): void {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isMember = useAccess('reader').isAllowed;
  const areTripsLoading = useAreTripsLoading();
  const trips = useUpcomingTrips();
  const today = useToday();
  const targets = useMemo(() => listStopTargets(trips, today), [trips, today]);
  useQuery({
    ...SYNC_OPTIONS,
    queryKey: ['facilityCache', 'stops', targets, userId],
    queryFn: ({ signal }) => syncStopAreas(userId, targets, fetchArea, signal).then(() => null),
    // Before the trips are loaded, every stored area would count as unused.
    enabled: isOnline && isMember && !areTripsLoading,
  });
}

/** Keeps the facilities around the last position and the upcoming stops on the device. */
export function useFacilityCacheSync(): void {
  const { callFunction } = useServices();
  const fetchArea: AreaFetcher = (target) => callFunction(findNearestFacilitiesContract, target);
  usePositionAreaSync(fetchArea);
  useStopAreaSync(fetchArea);
}
