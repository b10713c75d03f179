import { OperationError } from '@kinroam/domain/callable';
import {
  hasJpegSignature,
  JPEG_QUALITY_STEPS,
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PHOTO_PIXEL_COUNT,
  THUMBNAIL_EDGE_PIXELS,
  type BlurBox,
  type PhotoVariant,
} from '@kinroam/domain/photos';
import sharp from 'sharp';
import { CHANNEL_COUNT, maskBoxes, type RawImage } from './maskBoxes';

export type RedactedImage = Record<PhotoVariant, Buffer>;

// Every input is new, so the operation cache would only hold memory.
sharp.cache(false);

function throwUnreadable(cause: unknown): never {
  throw new OperationError('photo_unreadable', `The image cannot be decoded: ${String(cause)}`);
}

/** Refuses anything but a JPEG within the limits. It reads only the header. */
export async function validateJpeg(bytes: Buffer): Promise<void> {
  if (bytes.length > MAX_PHOTO_BYTE_COUNT) {
    const message = `The image has ${bytes.length} bytes; the limit is ${MAX_PHOTO_BYTE_COUNT}.`;
    throw new OperationError('photo_too_large', message);
  }
  // Checked first, so that no other decoder ever parses an upload.
  if (!hasJpegSignature(bytes)) throwUnreadable('it has no JPEG signature');

  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwUnreadable);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    const message = `The image has ${width} x ${height} pixels; the limit is ${MAX_PHOTO_PIXEL_COUNT}.`;
    throw new OperationError('photo_too_large', message);
  }
}

async function decodeUpright(jpeg: Buffer): Promise<RawImage> {
  const { data, info } = await sharp(jpeg, { limitInputPixels: MAX_PHOTO_PIXEL_COUNT })
    .rotate()
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  return { pixels: data, width: info.width, height: info.height };
}

async function encodeJpeg({ pixels, width, height }: RawImage, maxEdgePixels: number): Promise<Buffer> {
  for (const quality of JPEG_QUALITY_STEPS) {
    const jpeg = await sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer();
    if (jpeg.length <= MAX_PHOTO_BYTE_COUNT) return jpeg;
  }
  throw new OperationError('photo_too_large', `No JPEG quality gives at most ${MAX_PHOTO_BYTE_COUNT} bytes.`);
}

/** Both results are encoded from bare pixels, so they carry no metadata. */
export async function redactImage(jpeg: Buffer, blurBoxes: BlurBox[]): Promise<RedactedImage> {
  const image = await decodeUpright(jpeg);
  await maskBoxes(image, blurBoxes);
  const [full, thumbnail] = await Promise.all([
    encodeJpeg(image, MAX_PHOTO_EDGE_PIXELS),
    encodeJpeg(image, THUMBNAIL_EDGE_PIXELS),
  ]);
  return { full, thumbnail };
}
