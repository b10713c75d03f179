export const PHOTO_ERROR_REASONS = [] as const;
