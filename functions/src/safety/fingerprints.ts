import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { computeHash } from '../core/computeHash';
import { getUserReference } from '../core/users';
import type { Photo } from '../photos/photoDocuments';
import { normalizeText } from './textRules';

// The empty document `users/{authorId}/hiddenFingerprints/{fingerprint}` outlives the deletion of hidden content,
// so that screening holds its replacement.

interface FingerprintSources {
  text?: string;
  /** Of a review. Every later review of that place replaces it. */
  placeId?: string;
  photos?: Photo[];
}

function listFingerprints({ text = '', placeId, photos = [] }: FingerprintSources): string[] {
  return [
    ...(text === '' ? [] : [`text-${computeHash(normalizeText(text))}`]),
    ...(placeId === undefined ? [] : [`place-${placeId}`]),
    ...photos.flatMap(({ imageHash }) => (imageHash === undefined ? [] : [`photo-${imageHash}`])),
  ];
}

function getFingerprintsCollection(firestore: Firestore, authorId: string): CollectionReference {
  return getUserReference(firestore, authorId).collection('hiddenFingerprints');
}

/** Records or deletes the fingerprints of content of `authorId`. It only writes. */
export function setFingerprintsHidden(
  firestore: Firestore,
  transaction: Transaction,
  authorId: string,
  sources: FingerprintSources,
  isHidden: boolean,
): void {
  for (const fingerprint of listFingerprints(sources)) {
    const reference = getFingerprintsCollection(firestore, authorId).doc(fingerprint);
    if (isHidden) transaction.set(reference, {});
    else transaction.delete(reference);
  }
}

export async function hasHiddenFingerprint(
  firestore: Firestore,
  transaction: Transaction,
  authorId: string,
  sources: FingerprintSources,
): Promise<boolean> {
  const collection = getFingerprintsCollection(firestore, authorId);
  const documents = await Promise.all(
    listFingerprints(sources).map((id) => transaction.get(collection.doc(id))),
  );
  return documents.some(({ exists }) => exists);
}
