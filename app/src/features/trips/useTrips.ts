import { groupTripsByPhase, listRecentTripPlaceIds, type Trip, type TripPhase } from '@kinroam/domain/trips';
import { focusManager } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../../services/connectivity';
import { useAccess } from '../auth/useAccess';
import type { QueueEntry } from './sync/tripStorage';
import { useTripStore } from './tripStore';

/** The phone's calendar date. It is read again when the app resumes. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, () => dayjs().format('YYYY-MM-DD'));
}

export function useTrip(tripId: string | undefined): Trip | undefined {
  return useTripStore((state) => (tripId === undefined ? undefined : state.trips[tripId]));
}

export function useTripsByPhase(): Record<TripPhase, Trip[]> {
  const trips = useTripStore((state) => state.trips);
  const today = useToday();
  return useMemo(() => groupTripsByPhase(Object.values(trips), today), [trips, today]);
}

/** The current trips, then the upcoming ones, soonest first. */
export function useUpcomingTrips(): Trip[] {
  const { current, upcoming } = useTripsByPhase();
  return useMemo(() => [...current, ...upcoming], [current, upcoming]);
}

/** The places in trips that are upcoming, current, or ended within 90 days. Sorted, with a stable identity. */
export function useRecentTripPlaceIds(): string[] {
  const today = useToday();
  return useTripStore(useShallow((state) => listRecentTripPlaceIds(Object.values(state.trips), today)));
}

/** Whether storage is being read, or this device's first download is under way. */
export function useAreTripsLoading(): boolean {
  const isMember = useAccess('reader').isAllowed;
  const isOnline = useIsOnline();
  return useTripStore(
    ({ engine, revision, syncError }) =>
      isMember && syncError === null && (engine === null || (revision === null && isOnline)),
  );
}

function listEntries(queue: QueueEntry[], tripId: string | undefined): QueueEntry[] {
  return tripId === undefined ? queue : queue.filter(({ edit }) => edit.tripId === tripId);
}

/** Counts the edits of one trip, or of all. */
export function usePendingEditCount(tripId?: string): number {
  return useTripStore(
    ({ queue }) => listEntries(queue, tripId).filter(({ refusalReason }) => refusalReason === null).length,
  );
}

/** Lists the refused edits of one trip, or of all. */
export function useRefusedEdits(tripId?: string): QueueEntry[] {
  return useTripStore(
    useShallow(({ queue }) =>
      listEntries(queue, tripId).filter(({ refusalReason }) => refusalReason !== null),
    ),
  );
}
