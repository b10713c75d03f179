export const ACCOUNT_ERROR_REASONS = [] as const;
