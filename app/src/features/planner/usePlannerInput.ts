import type { Child } from '@kinroam/domain/family';
import { mergeExclusions, type PlannerInput } from '@kinroam/domain/planner';
import { getTripPlaceIds, type Trip } from '@kinroam/domain/trips';
import { useState } from 'react';
import { useFamily } from '../family/useFamily';
import { useRecentTripPlaceIds } from '../trips/useTrips';

/** A plan is not a cache of server state: it must not change while the parent reads it. */
export const PLANNER_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, refetchInterval: false } as const;

export function useChildren(): Child[] {
  return useFamily().family?.children ?? [];
}

/** The exclusions are fixed on mount, so that accepting a result does not request another. */
export function usePlannerInput(trip: Trip): PlannerInput {
  const recentTripPlaceIds = useRecentTripPlaceIds();
  const [excludedPlaceIds] = useState(() => mergeExclusions(getTripPlaceIds(trip), recentTripPlaceIds));
  return { settings: trip.settings, children: useChildren(), excludedPlaceIds };
}
