import {
  listTripUpdatesContract,
  MAX_TRIPS_PER_CALL,
  type SyncCursor,
  type TripUpdate,
  type TripUpdatePage,
} from '@kinroam/domain/trips';
import type { Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
import { getTripPlacesCollection, getTripsCollection, type TripDocument } from './tripDocuments';

async function readTripUpdate(
  transaction: Transaction,
  tripSnapshot: QueryDocumentSnapshot<TripDocument>,
  cursor: SyncCursor,
): Promise<TripUpdate> {
  const { revision, placesRevision, record } = tripSnapshot.data();
  const update = { tripId: tripSnapshot.id, revision, record, places: [] };
  const storedRevision = cursor.storedTrips.find(({ tripId }) => tripId === tripSnapshot.id)?.revision ?? 0;
  if (record === null || placesRevision <= storedRevision) return update;

  const query = getTripPlacesCollection(tripSnapshot.ref).where('revision', '>', storedRevision);
  const placeDocuments = (await transaction.get(query)).docs.map((place) => place.data());
  return { ...update, places: placeDocuments.map(({ snapshot, schedule }) => ({ snapshot, schedule })) };
}

/** Reads in one transaction, so that every stop in the page has its place. */
export function readTripUpdates(
  firestore: Firestore,
  userId: string,
  cursor: SyncCursor,
): Promise<TripUpdatePage> {
  const query = getTripsCollection(firestore, userId)
    .where('revision', '>', cursor.revision)
    .orderBy('revision')
    .limit(MAX_TRIPS_PER_CALL + 1);

  return firestore.runTransaction(
    async (transaction) => {
      const { docs } = await transaction.get(query);
      const updates = docs
        .slice(0, MAX_TRIPS_PER_CALL)
        .map((trip) => readTripUpdate(transaction, trip, cursor));
      return { updates: await Promise.all(updates), hasMore: docs.length > MAX_TRIPS_PER_CALL };
    },
    { readOnly: true },
  );
}

export const listTripUpdates = defineMemberOperation(
  listTripUpdatesContract,
  ({ firestore, user }, { cursor }) => readTripUpdates(firestore, user.id, cursor),
);
