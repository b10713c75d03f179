import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type WithFieldValue,
} from 'firebase-admin/firestore';
import { getUpdatesCollection, type QueueDocument } from './indexDocuments';

/** A transaction, write batch or bulk writer. */
interface QueueWriter {
  set(
    reference: DocumentReference<QueueDocument, QueueDocument>,
    data: WithFieldValue<QueueDocument>,
  ): unknown;
}

/** Call it in the commit that changes the place. To remove a row, hide the place: a deleted one has no position. */
export function queuePlaceIndexUpdate(writer: QueueWriter, firestore: Firestore, placeId: string): void {
  writer.set(getUpdatesCollection(firestore).doc(placeId), { queuedAt: FieldValue.serverTimestamp() });
}
