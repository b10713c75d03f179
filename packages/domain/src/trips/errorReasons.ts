export const TRIP_ERROR_REASONS = [] as const;
