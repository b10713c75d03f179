import { MAX_PHOTO_EDGE_PIXELS } from '@kinroam/domain/photos';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { uploadPhoto } from '@kinroam/functions/photos/uploadPhoto';
import path from 'node:path';
import sharp from 'sharp';

/** Uploads `filePath` as the app does, and resolves to the photo's id. Upload each file once. */
export async function uploadSeedPhoto(
  dependencies: Dependencies,
  authorId: string,
  filePath: string,
): Promise<string> {
  const photoId = `seed-${path.parse(filePath).name}`;
  const jpeg = await sharp(filePath)
    .rotate()
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  const request = {
    photoId,
    jpegBase64: jpeg.toString('base64'),
    blurBoxes: [],
    confirmedNoIdentifiableChild: true,
  };
  await executeAs(dependencies, authorId, uploadPhoto, request);
  return photoId;
}
