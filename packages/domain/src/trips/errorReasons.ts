export const TRIP_ERROR_REASONS = [
  'trip_end_before_start',
  'trip_too_long',
  'trip_deleted',
  'trip_full',
  'trip_day_full',
  'trip_day_out_of_range',
  'trip_stop_removed',
  'too_many_trips',
] as const;
