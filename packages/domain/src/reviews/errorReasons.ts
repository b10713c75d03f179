export const REVIEW_ERROR_REASONS = [] as const;
