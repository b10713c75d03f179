import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';
import { blurBoxListSchema } from './blurBoxes';

/** Far above `MAX_PHOTO_BYTE_COUNT`, so that an oversized photo gets `photo_too_large` from the handler. */
const MAX_UPLOAD_BASE64_LENGTH = 32_000_000;

/** Stores and redacts a photo. It stays a private draft until a review or post attaches it. */
export const uploadPhotoContract = defineContract({
  name: 'uploadPhoto',
  access: 'poster',
  request: z.object({
    /** Identifies the image together with its boxes: other boxes need another id. */
    photoId: documentIdSchema,
    jpegBase64: z.string().max(MAX_UPLOAD_BASE64_LENGTH),
    blurBoxes: blurBoxListSchema,
    confirmedNoIdentifiableChild: z.boolean(),
  }),
  response: emptyPayloadSchema,
});
