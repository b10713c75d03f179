import { OperationError } from '@kinroam/domain/callable';
import { MAX_PHOTO_COUNT, type PhotoAttachments } from '@kinroam/domain/photos';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { setFingerprintsHidden } from '../safety/fingerprints';
import { getPhotosCollection, type Photo, type PhotoParent } from './photoDocuments';
import { createPhotoStore, STORED_VARIANTS } from './photoStore';

export const NO_ATTACHMENTS: PhotoAttachments = { photoIds: [], hiddenPhotoIds: [] };

interface AttachmentRequest {
  ownerId: string;
  parent: PhotoParent;
  placeId: string | null;
  /** What the parent holds now. */
  current: PhotoAttachments;
  /** The photos that the author wants shown, in order. */
  photoIds: string[];
}

interface AttachmentChange {
  /** The fields to store on the parent. */
  attachments: PhotoAttachments;
  /** Publishes the added photos and deletes the removed ones. Call it with the transaction's other writes. */
  writePhotos(isParentVisible: boolean): void;
}

/** Deletes the photos and all their bytes. It only writes, and ignores an id that does not exist. */
export function deletePhotos(firestore: Firestore, transaction: Transaction, photoIds: string[]): void {
  const store = createPhotoStore(firestore);
  for (const photoId of photoIds) {
    transaction.delete(getPhotosCollection(firestore).doc(photoId));
    STORED_VARIANTS.forEach((variant) => store.deleteBytes(transaction, photoId, variant));
  }
}

/** Makes attached photos follow their parent when it is held, hidden or restored. It only writes. */
export function setParentVisibility(
  firestore: Firestore,
  transaction: Transaction,
  photoIds: string[],
  isParentVisible: boolean,
): void {
  for (const photoId of photoIds) {
    transaction.update(getPhotosCollection(firestore).doc(photoId), { isParentVisible });
  }
}

/** Hides or restores one photo, at its URL and in its parent. It only writes; read `photo` in `transaction`. */
export function setPhotoHidden(
  firestore: Firestore,
  transaction: Transaction,
  photo: Photo,
  isHidden: boolean,
): void {
  transaction.update(getPhotosCollection(firestore).doc(photo.id), { isHidden });
  setFingerprintsHidden(firestore, transaction, photo.ownerId, { photos: [photo] }, isHidden);
  if (photo.parent === null) return;
  const hiddenPhotoIds = isHidden ? FieldValue.arrayUnion(photo.id) : FieldValue.arrayRemove(photo.id);
  transaction.update(firestore.collection(photo.parent.collection).doc(photo.parent.id), { hiddenPhotoIds });
}

async function requireOwnDraft(
  firestore: Firestore,
  transaction: Transaction,
  photoId: string,
  ownerId: string,
): Promise<void> {
  const photo = (await transaction.get(getPhotosCollection(firestore).doc(photoId))).data();
  if (photo?.ownerId !== ownerId || photo.status !== 'draft') {
    throw new OperationError('photo_unavailable', `Photo ${photoId} is not a draft of user ${ownerId}.`);
  }
}

/**
 * Validates a parent's new photo list. It only reads. The author cannot see a hidden photo and so omits it;
 * it stays attached for the moderator, unless the new list needs its slot.
 */
export async function prepareAttachmentChange(
  firestore: Firestore,
  transaction: Transaction,
  { ownerId, parent, placeId, current, photoIds: requestedIds }: AttachmentRequest,
): Promise<AttachmentChange> {
  const photoIds = [...new Set([...requestedIds, ...current.hiddenPhotoIds])].slice(0, MAX_PHOTO_COUNT);
  const addedIds = photoIds.filter((photoId) => !current.photoIds.includes(photoId));
  const keptIds = current.photoIds.filter((photoId) => photoIds.includes(photoId));
  const removedIds = current.photoIds.filter((photoId) => !photoIds.includes(photoId));
  await Promise.all(addedIds.map((photoId) => requireOwnDraft(firestore, transaction, photoId, ownerId)));

  return {
    attachments: { photoIds, hiddenPhotoIds: current.hiddenPhotoIds.filter((id) => photoIds.includes(id)) },
    writePhotos(isParentVisible) {
      for (const photoId of addedIds) {
        const reference = getPhotosCollection(firestore).doc(photoId);
        transaction.update(reference, { status: 'published', parent, placeId, isParentVisible });
      }
      setParentVisibility(firestore, transaction, keptIds, isParentVisible);
      deletePhotos(firestore, transaction, removedIds);
    },
  };
}
