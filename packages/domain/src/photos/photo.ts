import { z } from 'zod';
import { documentIdSchema } from '../callable';
import { DAY_MS } from '../time';

export const MAX_PHOTO_COUNT = 6;
/** A photo's bytes must fit in one Firestore document, which holds 1 MiB. */
export const MAX_PHOTO_BYTE_COUNT = 900_000;
export const MAX_PHOTO_PIXEL_COUNT = 13_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 1_600;
export const THUMBNAIL_EDGE_PIXELS = 480;
/** Tried in order, until the result is within `MAX_PHOTO_BYTE_COUNT`. */
export const JPEG_QUALITY_STEPS = [0.8, 0.65, 0.5, 0.35, 0.2] as const;
export const ORIGINAL_RETENTION_MS = 7 * DAY_MS;

export const photoVariantSchema = z.enum(['thumbnail', 'full']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

export const photoIdListSchema = z
  .array(documentIdSchema)
  .max(MAX_PHOTO_COUNT)
  .refine((photoIds) => new Set(photoIds).size === photoIds.length, 'photoIds must be distinct');

/** The fields that a review or post holds about its photos. */
export interface PhotoAttachments {
  photoIds: string[];
  /** The subset of `photoIds` that a report or a moderator has hidden. */
  hiddenPhotoIds: string[];
}

export function listVisiblePhotoIds({ photoIds, hiddenPhotoIds }: PhotoAttachments): string[] {
  return photoIds.filter((photoId) => !hiddenPhotoIds.includes(photoId));
}

export function getPhotoUrl(functionsBaseUrl: string, photoId: string, variant: PhotoVariant): string {
  return `${functionsBaseUrl}/servePhoto/${photoId}/${variant}`;
}
