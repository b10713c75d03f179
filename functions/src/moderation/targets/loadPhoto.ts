import { setPhotoHidden } from '../../photos/attachments';
import { getPhotosCollection } from '../../photos/photoDocuments';
import { createSnapshot, type TargetLoader } from './loadedTarget';

export const loadPhoto: TargetLoader = async ({ firestore }, transaction, { id }) => {
  const photo = (await transaction.get(getPhotosCollection(firestore).doc(id))).data();
  if (photo?.status !== 'published') return null;

  return {
    authorId: photo.ownerId,
    status: photo.isHidden ? 'hidden' : 'visible',
    version: photo.createdAt,
    snapshot: createSnapshot({ photoIds: [id] }),
    postId: photo.parent?.collection === 'posts' ? photo.parent.id : undefined,
    placeId: photo.placeId ?? undefined,
    isAccessibleTo: () => photo.isParentVisible,
    setStatus: (status) => setPhotoHidden(firestore, transaction, photo, status === 'hidden'),
  };
};
