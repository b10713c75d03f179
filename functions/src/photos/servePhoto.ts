import { documentIdSchema, OperationError } from '@kinroam/domain/callable';
import { getAccessErrorReason } from '@kinroam/domain/membership';
import { photoVariantSchema, type PhotoVariant } from '@kinroam/domain/photos';
import type { Firestore } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import { DEFAULT_RUNTIME_OPTIONS, toIdentity } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { authorizeUser, type Identity } from '../core/guard';
import { createRequestThrottle } from '../core/requestThrottle';
import { getPlaceReference } from '../places/placeDocuments';
import { getHiddenUserIds } from '../safety/blocks';
import { getPhotosCollection, isPhotoVisible, type Photo } from './photoDocuments';
import { createPhotoStore } from './photoStore';

const pathSegmentsSchema = z.tuple([documentIdSchema, photoVariantSchema]);

const RESPONSE_HEADERS = { 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' };

/** A place can be hidden for being somebody's home, and stored copies of it still name its photos. */
async function isPlaceHidden(firestore: Firestore, { placeId }: Photo): Promise<boolean> {
  return placeId !== null && (await getPlaceReference(firestore, placeId).get()).data()?.status !== 'visible';
}

async function canViewPhoto(
  { firestore }: Dependencies,
  identity: Identity | null,
  photo: Photo,
): Promise<boolean> {
  if (photo.status !== 'published') return false;
  const isVisible = isPhotoVisible(photo) && !(await isPlaceHidden(firestore, photo));
  const hiddenUserIds = identity === null ? [] : await getHiddenUserIds(firestore, identity.userId);
  const isShown = isVisible && !hiddenUserIds.includes(photo.ownerId);
  if (isShown && photo.parent?.collection === 'reviews') return true;
  if (identity === null) return false;

  const user = await authorizeUser(firestore, identity, 'reader');
  if (photo.ownerId === user.id) return !photo.isHidden;
  return isShown || getAccessErrorReason(user, 'moderator') === null;
}

/** Returns the redacted bytes, or null when the photo does not exist or `identity` may not see it. */
export async function readServedPhoto(
  dependencies: Dependencies,
  identity: Identity | null,
  photoId: string,
  variant: PhotoVariant,
): Promise<Buffer | null> {
  const photo = (await getPhotosCollection(dependencies.firestore).doc(photoId).get()).data();
  if (photo === undefined || !(await canViewPhoto(dependencies, identity, photo))) return null;
  return createPhotoStore(dependencies.firestore).readBytes(photoId, variant);
}

/** An invalid or expired token is refused: as a guest, its member would be served the photos that a block hides. */
async function readIdentity({ auth }: Dependencies, request: Request): Promise<Identity | null> {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  if (token === undefined) return null;
  return auth.verifyIdToken(token).then(toIdentity, () => {
    throw new OperationError('session_expired', 'The Bearer token is invalid or has expired.');
  });
}

/** `GET …/servePhoto/{photoId}/{thumbnail|full}`. A refusal looks the same as a photo that does not exist. */
export function createServePhoto(dependencies: Dependencies): HttpsFunction {
  const throttleRequest = createRequestThrottle(dependencies.clock);

  return onRequest({ ...DEFAULT_RUNTIME_OPTIONS, cors: true }, async (request, response) => {
    response.set(RESPONSE_HEADERS);
    const segments = pathSegmentsSchema.safeParse(request.path.split('/').slice(-2));
    if (!segments.success) return void response.sendStatus(404);

    try {
      const identity = await readIdentity(dependencies, request);
      await throttleRequest(identity, request);
      const bytes = await readServedPhoto(dependencies, identity, ...segments.data);
      if (bytes === null) response.sendStatus(404);
      else response.type('image/jpeg').send(bytes);
    } catch (error) {
      if (!(error instanceof OperationError)) throw error;
      response.sendStatus(error.reason === 'rate_limited' ? 429 : 404);
    }
  });
}
