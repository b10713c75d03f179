export const MODERATION_ERROR_REASONS = [] as const;
