import { OperationError } from '@kinroam/domain/callable';
import { ORIGINAL_RETENTION_MS, uploadPhotoContract, type BlurBox } from '@kinroam/domain/photos';
import { DAY_MS } from '@kinroam/domain/time';
import type { Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { computeHash } from '../core/computeHash';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';
import { getPhotosCollection } from './photoDocuments';
import { createPhotoStore } from './photoStore';
import type { RedactedImage } from './redactImage';

const PHOTO_UPLOAD_LIMIT: RateLimit = { name: 'photoUploads', maxCount: 120, windowMs: DAY_MS };

/** Stores the original with status `processing`. Returns false when an earlier attempt already completed. */
function startProcessing(
  context: MemberContext,
  photoId: string,
  original: Buffer,
  blurBoxes: BlurBox[],
): Promise<boolean> {
  const { firestore, clock, user } = context;
  const reference = getPhotosCollection(firestore).doc(photoId);
  return firestore.runTransaction(async (transaction) => {
    const storedPhoto = (await transaction.get(reference)).data();
    if (storedPhoto !== undefined) {
      if (storedPhoto.ownerId !== user.id) {
        throw new OperationError('not_owner', `Photo ${photoId} belongs to another user.`);
      }
      if (!isDeepStrictEqual(storedPhoto.blurBoxes, blurBoxes)) {
        throw new OperationError('invalid_request', `Photo ${photoId} was uploaded with other blurBoxes.`);
      }
      if (storedPhoto.redactedPath !== null) return false;
    }

    const recordUpload = await checkRateLimit(context, transaction, PHOTO_UPLOAD_LIMIT, user.id);
    recordUpload();
    transaction.set(reference, {
      id: photoId,
      ownerId: user.id,
      status: 'processing',
      originalPath: createPhotoStore(firestore).writeBytes(transaction, photoId, 'original', original),
      redactedPath: null,
      blurBoxes,
      exifStripped: false,
      confirmedNoIdentifiableChild: true,
      parent: null,
      placeId: null,
      isParentVisible: false,
      isHidden: false,
      createdAt: clock.now(),
      purgeAt: clock.now() + ORIGINAL_RETENTION_MS,
    });
    return true;
  });
}

/** Records the outcome, with a null `image` for a failure, unless a concurrent attempt has completed. */
function finishProcessing(firestore: Firestore, photoId: string, image: RedactedImage | null): Promise<void> {
  const reference = getPhotosCollection(firestore).doc(photoId);
  return firestore.runTransaction(async (transaction) => {
    const photo = (await transaction.get(reference)).data();
    if (photo === undefined || photo.redactedPath !== null) return;
    if (image === null) {
      transaction.update(reference, { status: 'failed' });
      return;
    }
    const store = createPhotoStore(firestore);
    const redactedPath = store.writeBytes(transaction, photoId, 'full', image.full);
    store.writeBytes(transaction, photoId, 'thumbnail', image.thumbnail);
    const imageHash = computeHash(image.full);
    transaction.update(reference, { status: 'draft', redactedPath, imageHash, exifStripped: true });
  });
}

export const uploadPhoto = defineMemberOperation(
  uploadPhotoContract,
  async (context, { photoId, jpegBase64, blurBoxes, confirmedNoIdentifiableChild }) => {
    if (!confirmedNoIdentifiableChild) {
      throw new OperationError('photo_unconfirmed', `confirmedNoIdentifiableChild is false for ${photoId}.`);
    }
    // sharp loads a large native library, which no other function needs.
    const { redactImage, validateJpeg } = await import('./redactImage');
    const original = Buffer.from(jpegBase64, 'base64');
    await validateJpeg(original);

    if (await startProcessing(context, photoId, original, blurBoxes)) {
      const image = await redactImage(original, blurBoxes).catch(async (error: unknown) => {
        await finishProcessing(context.firestore, photoId, null);
        throw error;
      });
      await finishProcessing(context.firestore, photoId, image);
    }
    return {};
  },
  { memory: '1GiB', concurrency: 2 },
);
