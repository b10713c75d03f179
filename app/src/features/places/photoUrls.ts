export type PhotoSize = 'thumbnail' | 'full';

/** The redacted copy of a member's photo. Keep it out of the disk cache, because it can be hidden later. */
export function getPhotoUrl(functionsBaseUrl: string, photoId: string, size: PhotoSize): string {
  return `${functionsBaseUrl}/servePhoto/${encodeURIComponent(photoId)}/${size}`;
}
