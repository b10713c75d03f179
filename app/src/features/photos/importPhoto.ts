import { OperationError } from '@kinroam/domain/callable';
import { JPEG_QUALITY_STEPS, MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_EDGE_PIXELS } from '@kinroam/domain/photos';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';
import type { PhotoService } from '../../services/platform/photos';
import type { LocalPhoto } from './photoDraft';

const MAX_BASE64_LENGTH = (MAX_PHOTO_BYTE_COUNT / 3) * 4;

/** The manipulator applies the EXIF orientation when it loads the image. */
async function renderUpright(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= MAX_PHOTO_EDGE_PIXELS) return image;
    image.release();
    const size = width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS };
    return await context.resize(size).renderAsync();
  } catch (error) {
    throw new OperationError('photo_unreadable', `Could not decode the picked image: ${String(error)}`);
  } finally {
    context.release();
  }
}

async function saveWithinLimit(photoService: PhotoService, image: ImageRef): Promise<ImageResult> {
  for (const compress of JPEG_QUALITY_STEPS) {
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (jpeg.base64 !== undefined && jpeg.base64.length <= MAX_BASE64_LENGTH) return jpeg;
    photoService.deleteTemporaryFile(jpeg.uri);
  }
  throw new OperationError('photo_too_large', `No JPEG quality gives at most ${MAX_PHOTO_BYTE_COUNT} bytes.`);
}

/** Stores the image at `temporaryUri` as an upright JPEG without metadata, and deletes the temporary file. */
export async function importPhoto(photoService: PhotoService, temporaryUri: string): Promise<LocalPhoto> {
  const image = await renderUpright(temporaryUri).finally(() =>
    photoService.deleteTemporaryFile(temporaryUri),
  );
  const { uri, width, height } = await saveWithinLimit(photoService, image).finally(() => image.release());
  const fileId = randomUUID();
  await photoService.storeDraftFile(fileId, uri).catch((error: unknown) => {
    photoService.deleteTemporaryFile(uri);
    throw new OperationError('storage_full', `Could not store draft file ${fileId}: ${String(error)}`);
  });
  return { fileId, width, height, blurBoxes: [], confirmedPhotoId: null };
}
