import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import {
  FACILITY_AREA_RADIUS_METERS,
  FACILITY_RADIUS_METERS,
  findNearestFacilitiesContract,
  type FacilityArea,
} from '@kinroam/domain/suggestions';
import { useQuery } from '@tanstack/react-query';
import { DIRECTORY_TIMEOUT_MS } from '../../../services/callFunction';
import { useIsOnline } from '../../../services/connectivity';
import { useUserId } from '../../../services/currentUser';
import { useServices } from '../../../services/services';
import { useAnchoredPosition } from '../useAnchoredPosition';
import { readStoredAreas, storeSearchedArea } from './facilityCache';

interface FacilityAreas {
  /** Undefined while loading. Empty when the server is unreachable and nothing is stored nearby. */
  areas: FacilityArea[] | undefined;
  /** From `origin` to the origin of the nearest area. */
  offsetMeters: number;
  isShowingSavedData: boolean;
  error: Error | null;
  retry(): void;
}

/** The facilities around `origin`. A stored area of the same spot is shown without waiting for the server. */
export function useFacilityAreas(origin: Coordinates): FacilityAreas {
  const { callFunction } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const anchor = useAnchoredPosition(origin, FACILITY_AREA_RADIUS_METERS / 2).anchor ?? origin;

  const serverQuery = useQuery({
    queryKey: ['facilities', anchor, userId],
    async queryFn() {
      const target = { origin: anchor, startDate: null };
      const area = await callFunction(findNearestFacilitiesContract, target, {
        timeoutMs: DIRECTORY_TIMEOUT_MS,
      });
      storeSearchedArea(userId, area).catch(console.warn);
      return area;
    },
  });
  const storedQuery = useQuery({
    queryKey: ['storedFacilities', anchor, userId],
    queryFn: () => readStoredAreas(userId),
    placeholderData: (previousAreas) => previousAreas,
    gcTime: 0,
  });

  const getOffsetMeters = (area: FacilityArea): number => getDistanceMeters(origin, area.origin);
  const areas = serverQuery.data
    ? [serverQuery.data]
    : (storedQuery.data ?? []).filter((area) => getOffsetMeters(area) <= FACILITY_RADIUS_METERS);
  const offsetMeters = Math.min(...areas.map(getOffsetMeters));
  // Unlike `isError`, this holds during a retry, so that the stored facilities stay.
  const isUnreachable = !isOnline || serverQuery.errorUpdatedAt > serverQuery.dataUpdatedAt;
  const isFallbackReady =
    isUnreachable && !storedQuery.isPending && (areas.length > 0 || !serverQuery.isFetching);
  const isReady = offsetMeters <= FACILITY_AREA_RADIUS_METERS || isFallbackReady;
  return {
    areas: isReady ? areas : undefined,
    offsetMeters,
    isShowingSavedData: isUnreachable,
    error: isOnline ? serverQuery.error : null,
    retry: () => void serverQuery.refetch(),
  };
}
