import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { deletePhotos } from './attachments';
import { getPhotosCollection, type Photo } from './photoDocuments';
import { createPhotoStore } from './photoStore';

const PURGE_BATCH_SIZE = 50;

/** Reads the photo again, because a review can publish a draft while the purge runs. */
function purgePhoto(firestore: Firestore, reference: DocumentReference<Photo, Photo>): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const photo = (await transaction.get(reference)).data();
    if (photo?.status === 'published') {
      createPhotoStore(firestore).deleteBytes(transaction, photo.id, 'original');
      transaction.update(reference, { originalPath: null, purgeAt: null });
    } else {
      deletePhotos(firestore, transaction, [reference.id]);
    }
  });
}

/** Deletes the expired originals of published photos, and expired unpublished photos entirely. */
export async function purgePhotos({ firestore, clock }: Dependencies): Promise<void> {
  const query = getPhotosCollection(firestore).where('purgeAt', '<=', clock.now()).limit(PURGE_BATCH_SIZE);
  for (let batch = await query.get(); !batch.empty; batch = await query.get()) {
    await Promise.all(batch.docs.map(({ ref }) => purgePhoto(firestore, ref)));
  }
}
