export const REVIEW_ERROR_REASONS = [
  'review_exists',
  'review_of_own_place',
  'place_exists',
  'place_at_sea',
] as const;
