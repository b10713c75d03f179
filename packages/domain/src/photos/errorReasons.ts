export const PHOTO_ERROR_REASONS = [
  'photo_unreadable',
  'photo_too_large',
  'photo_unconfirmed',
  'photo_unavailable',
] as const;
