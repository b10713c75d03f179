import type { RequestOf } from '@kinroam/domain/callable';
import { listPlacePhotosContract, PLACE_PHOTO_PAGE_SIZE, type PlacePhotoPage } from '@kinroam/domain/reviews';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { definePublicOperation } from '../core/operation';
import { getPhotosCollection, type Photo } from '../photos/photoDocuments';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { readPage } from './pages';
import { findMemberReader, isHiddenFromReader, type MemberReader } from './readers';

export function createGalleryQuery(firestore: Firestore, placeId: string): Query<Photo> {
  return getPhotosCollection(firestore)
    .where('isHidden', '==', false)
    .where('isParentVisible', '==', true)
    .where('placeId', '==', placeId);
}

export async function readPlacePhotoPage(
  firestore: Firestore,
  reader: MemberReader | null,
  { placeId, cursor }: RequestOf<typeof listPlacePhotosContract>,
): Promise<PlacePhotoPage> {
  const { items, nextCursor } = await readPage(
    createGalleryQuery(firestore, placeId),
    cursor,
    PLACE_PHOTO_PAGE_SIZE,
  );
  const photos = items
    .filter(({ ownerId }) => !isHiddenFromReader(reader, ownerId))
    .map(({ id, ownerId }) => ({ id, ownerId: reader === null ? null : ownerId }));
  return { photos, nextCursor };
}

export const listPlacePhotos = definePublicOperation(listPlacePhotosContract, async (context, request) => {
  const [reader] = await Promise.all([
    findMemberReader(context),
    requireVisiblePlace(context.firestore, request.placeId),
  ]);
  return readPlacePhotoPage(context.firestore, reader, request);
});
