import type { PhotoVariant } from '@kinroam/domain/photos';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';

type StoredVariant = PhotoVariant | 'original';

export const STORED_VARIANTS: StoredVariant[] = ['original', 'full', 'thumbnail'];

interface PhotoBytes {
  bytes: Buffer;
}

/** The only access to image bytes. Writes join a transaction, so bytes and status change together. */
interface PhotoStore {
  /** Takes no `original`: nothing reads an original back. */
  readBytes(photoId: string, variant: PhotoVariant): Promise<Buffer | null>;
  /** Returns the path of the stored bytes. */
  writeBytes(transaction: Transaction, photoId: string, variant: StoredVariant, bytes: Buffer): string;
  deleteBytes(transaction: Transaction, photoId: string, variant: StoredVariant): void;
}

export function createPhotoStore(firestore: Firestore): PhotoStore {
  function getReference(photoId: string, variant: StoredVariant): DocumentReference<PhotoBytes, PhotoBytes> {
    return getCollection<PhotoBytes>(firestore, 'photoBytes').doc(`${photoId}.${variant}`);
  }

  return {
    readBytes: async (photoId, variant) => (await getReference(photoId, variant).get()).data()?.bytes ?? null,
    writeBytes(transaction, photoId, variant, bytes) {
      const reference = getReference(photoId, variant);
      transaction.set(reference, { bytes });
      return reference.path;
    },
    deleteBytes: (transaction, photoId, variant) => void transaction.delete(getReference(photoId, variant)),
  };
}
