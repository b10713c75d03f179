import { revisionSchema } from '@kinroam/domain/trips';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { collection, limit, onSnapshot, orderBy, query, type Firestore } from 'firebase/firestore';
import { useEffect } from 'react';
import { useUserId } from '../../services/currentUser';
import { useServices } from '../../services/services';
import { useReportUnsyncedEdits } from '../auth/unsyncedEdits';
import { useAccess } from '../auth/useAccess';
import { startTripEngine } from './startTripEngine';
import type { TripSynchronizer } from './sync/tripSynchronizer';
import { useTripStore } from './tripStore';
import { usePendingEditCount } from './useTrips';

/** The listener only signals that there is something to download, so an empty cached result changes nothing. */
function watchLatestRevision(
  firestore: Firestore,
  userId: string,
  synchronizer: TripSynchronizer,
): () => void {
  const latestTrip = query(
    collection(firestore, 'users', userId, 'trips'),
    orderBy('revision', 'desc'),
    limit(1),
  );
  return onSnapshot(
    latestTrip,
    ({ docs: [trip] }) => {
      if (trip) void synchronizer.syncToRevision(revisionSchema.parse(trip.get('revision')));
    },
    console.warn,
  );
}

/** Loads the signed-in member's trips, and synchronises at launch, on reconnection and on resume. */
export function useTripSync(): void {
  const { callFunction, firestore } = useServices();
  const userId = useUserId();
  const memberId = useAccess('reader').isAllowed ? userId : null;
  const synchronizer = useTripStore((state) => state.engine?.synchronizer);
  const loadAttemptCount = useTripStore((state) => state.loadAttemptCount);
  useReportUnsyncedEdits(usePendingEditCount());

  useEffect(() => {
    if (memberId !== null) return startTripEngine(memberId, callFunction);
  }, [memberId, callFunction, loadAttemptCount]);

  useEffect(() => {
    if (memberId === null || !synchronizer) return;
    const syncTrips = (): void => void synchronizer.syncTrips();
    const unsubscribers = [
      onlineManager.subscribe(syncTrips),
      focusManager.subscribe(syncTrips),
      watchLatestRevision(firestore, memberId, synchronizer),
    ];
    syncTrips();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [firestore, memberId, synchronizer]);
}
