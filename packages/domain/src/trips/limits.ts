export const MAX_TRIPS = 200;
export const MAX_TRIP_TITLE_LENGTH = 60;
/** Counts the first and the last day. */
export const MAX_TRIP_DAYS = 30;
export const MAX_STOPS_PER_DAY = 15;
/** Thirty full days and 50 unscheduled stops. */
export const MAX_STOPS_PER_TRIP = 500;
export const MAX_STOP_NOTE_LENGTH = 300;
export const MAX_POSITION_LENGTH = 64;
/** The newest tombstones that a trip keeps. */
export const MAX_STOP_TOMBSTONES = 500;

export const MAX_EDITS_PER_CALL = 100;
/** Also the limit of one edit. It fits the replacement of every stop of a trip. */
export const MAX_CHANGES_PER_CALL = 2 * MAX_STOPS_PER_TRIP;
/** The trips that one request edits, and that one response holds. */
export const MAX_TRIPS_PER_CALL = 5;
