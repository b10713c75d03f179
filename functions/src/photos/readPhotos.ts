import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getPhotosCollection, type Photo } from './photoDocuments';

/** Leaves out photos that have been deleted. */
export async function readPhotos(
  firestore: Firestore,
  transaction: Transaction,
  photoIds: string[],
): Promise<Photo[]> {
  const documents = await Promise.all(
    photoIds.map((photoId) => transaction.get(getPhotosCollection(firestore).doc(photoId))),
  );
  return documents.flatMap((document) => document.data() ?? []);
}
