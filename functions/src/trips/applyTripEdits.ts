import {
  applyTripEditsContract,
  getAddedPlaces,
  MAX_EDITS_PER_CALL,
  type EditReceipt,
  type TripEdit,
} from '@kinroam/domain/trips';
import type { Transaction } from 'firebase-admin/firestore';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { readTripUpdates } from './listTripUpdates';
import { reduceEdits } from './reduceEdits';
import {
  getTripsCollection,
  getTripSyncReference,
  type TripDocument,
  type TripSyncState,
} from './tripDocuments';
import { writeTripPlaces } from './writeTripPlaces';

/** An edit that is replayed after its receipt has gone is too old to overwrite a later write. */
const MAX_RECEIPTS = 5 * MAX_EDITS_PER_CALL;

const INITIAL_SYNC_STATE: TripSyncState = { revision: 0, tripCount: 0, receipts: [] };

async function readTripDocuments(
  { firestore, user }: MemberContext,
  transaction: Transaction,
  edits: TripEdit[],
): Promise<Map<string, TripDocument>> {
  const tripIds = [...new Set(edits.map(({ tripId }) => tripId))];
  const references = tripIds.map((tripId) => getTripsCollection(firestore, user.id).doc(tripId));
  const documents = new Map<string, TripDocument>();
  for (const snapshot of await transaction.getAll(...references)) {
    const tripDocument = snapshot.data();
    if (tripDocument) documents.set(snapshot.id, tripDocument);
  }
  return documents;
}

async function commitEdits(
  context: MemberContext,
  transaction: Transaction,
  edits: TripEdit[],
): Promise<EditReceipt[]> {
  const { firestore, clock, user } = context;
  const syncReference = getTripSyncReference(firestore, user.id);
  const syncState = (await transaction.get(syncReference)).data() ?? INITIAL_SYNC_STATE;
  const documents = await readTripDocuments(context, transaction, edits);
  const storedRecords = new Map([...documents].map(([tripId, { record }]) => [tripId, record]));
  const { records, tripCount, receipts } = reduceEdits(
    { ...syncState, records: storedRecords },
    edits,
    clock.now(),
  );

  const addedPlaces = getAddedPlaces(edits);
  let { revision } = syncState;
  for (const [tripId, record] of records) {
    if (record === storedRecords.get(tripId)) continue;
    revision += 1;
    const tripReference = getTripsCollection(firestore, user.id).doc(tripId);
    const stored = documents.get(tripId);
    const tripWrite = { tripReference, revision, record, previousRecord: stored?.record ?? null };
    const hasWrittenPlaces = await writeTripPlaces(firestore, transaction, tripWrite, addedPlaces);
    const placesRevision = hasWrittenPlaces ? revision : (stored?.placesRevision ?? 0);
    transaction.set(tripReference, { revision, placesRevision, record });
  }
  transaction.set(syncReference, { revision, tripCount, receipts: receipts.slice(-MAX_RECEIPTS) });

  return receipts.filter(({ editId }) => edits.some(({ id }) => id === editId));
}

export const applyTripEdits = defineMemberOperation(
  applyTripEditsContract,
  async (context, { edits, cursor }) => {
    const { firestore, user } = context;
    const receipts = await firestore.runTransaction((transaction) =>
      commitEdits(context, transaction, edits),
    );
    return { receipts, ...(await readTripUpdates(firestore, user.id, cursor)) };
  },
  { memory: '512MiB' },
);
