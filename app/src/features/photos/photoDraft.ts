import { blurBoxListSchema, type BlurBox } from '@kinroam/domain/photos';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

const localPhotoSchema = z.object({
  fileId: z.string(),
  width: z.number(),
  height: z.number(),
  blurBoxes: blurBoxListSchema,
  /** The id to upload under, given when the member confirms these boxes. Null until then. */
  confirmedPhotoId: z.string().nullable(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** The unposted changes to the photos of one review or post. */
export const photoDraftSchema = z.object({
  localPhotos: z.array(localPhotoSchema),
  /** Published photos to remove. Withdrawn confirmations count too: a post whose reply was lost has published them. */
  removedPhotoIds: z.array(z.string()),
});
export type PhotoDraft = z.infer<typeof photoDraftSchema>;

export const EMPTY_PHOTO_DRAFT: PhotoDraft = { localPhotos: [], removedPhotoIds: [] };

export function removePublishedPhoto(draft: PhotoDraft, photoId: string): PhotoDraft {
  return { ...draft, removedPhotoIds: [...draft.removedPhotoIds, photoId] };
}

/** Replaces the photo with what `getReplacements` returns, and withdraws its earlier confirmation. */
function replaceLocalPhoto(
  draft: PhotoDraft,
  fileId: string,
  getReplacements: (photo: LocalPhoto) => LocalPhoto[],
): PhotoDraft {
  const localPhotos = draft.localPhotos.flatMap((photo) =>
    photo.fileId === fileId ? getReplacements(photo) : [photo],
  );
  const withdrawnId = draft.localPhotos.find((photo) => photo.fileId === fileId)?.confirmedPhotoId;
  return { ...(withdrawnId ? removePublishedPhoto(draft, withdrawnId) : draft), localPhotos };
}

export function removeLocalPhoto(draft: PhotoDraft, fileId: string): PhotoDraft {
  return replaceLocalPhoto(draft, fileId, () => []);
}

/** Changing the boxes clears the confirmation. */
export function setBlurBoxes(draft: PhotoDraft, fileId: string, blurBoxes: BlurBox[]): PhotoDraft {
  return replaceLocalPhoto(draft, fileId, (photo) => [{ ...photo, blurBoxes, confirmedPhotoId: null }]);
}

export function setConfirmation(draft: PhotoDraft, fileId: string, isConfirmed: boolean): PhotoDraft {
  return replaceLocalPhoto(draft, fileId, (photo) => [
    { ...photo, confirmedPhotoId: isConfirmed ? randomUUID() : null },
  ]);
}

export function listKeptPhotoIds(
  { localPhotos, removedPhotoIds }: PhotoDraft,
  publishedPhotoIds: string[],
): string[] {
  const excludedIds = [...removedPhotoIds, ...localPhotos.map((photo) => photo.confirmedPhotoId)];
  return publishedPhotoIds.filter((photoId) => !excludedIds.includes(photoId));
}
