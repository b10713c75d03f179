import { z } from 'zod';
import { defineContract, emptyPayloadSchema } from '../callable';
import { exportCursorSchema, exportPageSchema } from './accountExport';

/** Ends every session of the caller at once. The data is deleted afterwards, in the background. */
export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  access: 'account',
  request: z.object({ shouldDeleteReviews: z.boolean() }),
  response: emptyPayloadSchema,
});

export const exportAccountDataContract = defineContract({
  name: 'exportAccountData',
  access: 'account',
  request: z.object({ cursor: exportCursorSchema.nullable() }),
  response: exportPageSchema,
});

/** Twenty photos of 1 MiB are 28 MB in base64, and a response can have 32 MB. */
export const PHOTO_ARCHIVE_PART_SIZE = 20;

/** One ZIP archive of the caller's redacted photos, oldest first. */
export const exportPhotosContract = defineContract({
  name: 'exportPhotos',
  access: 'account',
  request: z.object({ partIndex: z.int().min(0) }),
  response: z.object({
    partCount: z.int(),
    /** Null when `partIndex` is not below `partCount`. */
    zipBase64: z.string().nullable(),
  }),
});
