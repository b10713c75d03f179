import { onDocumentWritten } from 'firebase-functions/firestore';
import { DEFAULT_RUNTIME_OPTIONS } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { isPhotoVisible, type Photo } from '../photos/photoDocuments';
import { getPlaceReference } from '../places/placeDocuments';
import { createGalleryQuery } from './listPlacePhotos';
import { updatePlaceFields, type WriteContext } from './placeCounters';

/** Makes the newest photo of the gallery the place's cover. Idempotent, and independent of event order. */
export function refreshPlaceCover(context: WriteContext, placeId: string): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const newestPhotos = await transaction.get(
      createGalleryQuery(firestore, placeId).orderBy('createdAt', 'desc').limit(1),
    );
    const place = (await transaction.get(getPlaceReference(firestore, placeId))).data();
    const coverPhotoId = newestPhotos.docs[0]?.id ?? null;
    if (place !== undefined && place.coverPhotoId !== coverPhotoId) {
      updatePlaceFields(context, transaction, placeId, { coverPhotoId });
    }
  });
}

function getGalleryPlaceId(photo: Photo | undefined): string | null {
  return photo !== undefined && isPhotoVisible(photo) ? photo.placeId : null;
}

/** A trigger, because choosing the cover reads the place, which a review's transaction must not do. */
export function createPlaceCoverTrigger(dependencies: Dependencies): object {
  return onDocumentWritten(
    { ...DEFAULT_RUNTIME_OPTIONS, document: 'photos/{photoId}', retry: true },
    async ({ data }) => {
      const placeIdBefore = getGalleryPlaceId(data?.before.data() as Photo | undefined);
      const placeIdAfter = getGalleryPlaceId(data?.after.data() as Photo | undefined);
      const placeId = placeIdAfter ?? placeIdBefore;
      if (placeId !== null && placeIdBefore !== placeIdAfter) await refreshPlaceCover(dependencies, placeId);
    },
  );
}
