import { OperationError } from '../callable';
import { fitStops } from './fitStops';
import { MAX_STOP_TOMBSTONES, MAX_STOPS_PER_DAY, MAX_STOPS_PER_TRIP, MAX_TRIPS } from './limits';
import type { StopRecord, TripDetails, TripRecord } from './trip';
import { countTripDays, getTripDatesErrorReason } from './tripDates';
import type { StopValues, StopWrite, TripChange, TripEdit } from './tripEdit';

function createTripRecord(id: string, details: TripDetails, time: number): TripRecord {
  const writeTimes = { title: time, destination: time, dates: time, settings: time };
  return { ...details, id, createdAt: time, editedAt: time, writeTimes, stops: {}, stopTombstones: {} };
}

function writeTripField(
  trip: TripRecord,
  field: keyof TripRecord['writeTimes'],
  values: Partial<TripDetails>,
  time: number,
): TripRecord {
  if (time < trip.writeTimes[field]) return trip;
  return { ...trip, ...values, writeTimes: { ...trip.writeTimes, [field]: time } };
}

function getLastWriteTime(stop: StopRecord): number {
  return Math.max(...Object.values(stop.writeTimes));
}

/** Writes every field of a stop, unless the stop has a later write or removal. */
function writeStop(trip: TripRecord, stopId: string, values: StopValues, time: number): TripRecord {
  const { [stopId]: removedAt = 0, ...stopTombstones } = trip.stopTombstones;
  const storedStop = trip.stops[stopId];
  if (storedStop ? time <= getLastWriteTime(storedStop) : time < removedAt) return trip;
  const { place, dayIndex, position, plannedTime, note } = values;
  const writeTimes = { placement: time, plannedTime: time, note: time };
  const stop = { id: stopId, placeId: place.id, dayIndex, position, plannedTime, note, writeTimes };
  return { ...trip, stops: { ...trip.stops, [stopId]: stop }, stopTombstones };
}

function writeStopField(
  trip: TripRecord,
  field: keyof StopRecord['writeTimes'],
  { type, stopId, baseStop, ...values }: StopWrite,
  time: number,
): TripRecord {
  const restoredTrip = baseStop && !(stopId in trip.stops) ? writeStop(trip, stopId, baseStop, time) : trip;
  const stop = restoredTrip.stops[stopId];
  if (!stop) throw new OperationError('trip_stop_removed', `${type}: trip ${trip.id} has no stop ${stopId}.`);
  if (time < stop.writeTimes[field]) return trip;
  const writeTimes = { ...stop.writeTimes, [field]: time };
  return { ...restoredTrip, stops: { ...trip.stops, [stopId]: { ...stop, ...values, writeTimes } } };
}

function removeStop(trip: TripRecord, stopId: string, time: number): TripRecord {
  const { [stopId]: stop, ...stops } = trip.stops;
  if (time < (stop ? getLastWriteTime(stop) : (trip.stopTombstones[stopId] ?? 0))) return trip;
  const tombstones = Object.entries({ ...trip.stopTombstones, [stopId]: time })
    .sort(([, firstTime], [, secondTime]) => secondTime - firstTime)
    .slice(0, MAX_STOP_TOMBSTONES);
  return { ...trip, stops, stopTombstones: Object.fromEntries(tombstones) };
}

function applyChange(trip: TripRecord | null, change: TripChange, edit: TripEdit): TripRecord | null {
  const time = edit.editedAt;
  if (change.type === 'createTrip') return trip ?? createTripRecord(edit.tripId, change.details, time);
  if (change.type === 'deleteTrip') return null;
  if (!trip) throw new OperationError('trip_deleted', `${change.type}: trip ${edit.tripId} does not exist.`);

  switch (change.type) {
    case 'setTitle':
      return writeTripField(trip, 'title', { title: change.title }, time);
    case 'setDestination':
      return writeTripField(trip, 'destination', { destination: change.destination }, time);
    case 'setDates':
      return writeTripField(trip, 'dates', { startDate: change.startDate, endDate: change.endDate }, time);
    case 'setSettings':
      return writeTripField(trip, 'settings', { settings: change.settings }, time);
    case 'addStop':
      return writeStop(trip, change.stopId, change, time);
    case 'moveStop':
      return writeStopField(trip, 'placement', change, time);
    case 'setStopTime':
      return writeStopField(trip, 'plannedTime', change, time);
    case 'setStopNote':
      return writeStopField(trip, 'note', change, time);
    case 'removeStop':
      return removeStop(trip, change.stopId, time);
  }
}

function assertTripLimits(trip: TripRecord): void {
  const datesErrorReason = getTripDatesErrorReason(trip);
  if (datesErrorReason !== null) {
    throw new OperationError(datesErrorReason, `Invalid dates ${trip.startDate} to ${trip.endDate}.`);
  }
  if (Object.keys(trip.stops).length > MAX_STOPS_PER_TRIP) {
    throw new OperationError('trip_full', `Trip ${trip.id} would exceed ${MAX_STOPS_PER_TRIP} stops.`);
  }
}

/**
 * The reducer of both the app and the server. Null is a trip that does not exist. The write with the latest
 * `editedAt` decides whether a stop exists, and wins for each field that it writes. Throws an `OperationError`
 * to refuse the whole edit.
 */
export function applyTripEdit(trip: TripRecord | null, edit: TripEdit): TripRecord | null {
  const editedTrip = edit.changes.reduce((state, change) => applyChange(state, change, edit), trip);
  if (editedTrip === null) return null;
  assertTripLimits(editedTrip);
  return { ...fitStops(editedTrip, trip), editedAt: Math.max(editedTrip.editedAt, edit.editedAt) };
}

/**
 * Throws when `edit`, which produced `editedTrip`, asked for a day that a stop did not get. The device
 * refuses such an edit, whereas the server, which merges devices, keeps the stop wherever it fits.
 */
export function assertStopsPlaced(editedTrip: TripRecord, edit: TripEdit): void {
  const requestedDays = new Map<string, number | null>();
  for (const change of edit.changes) {
    if ('dayIndex' in change) requestedDays.set(change.stopId, change.dayIndex);
  }
  for (const [stopId, dayIndex] of requestedDays) {
    const stop = editedTrip.stops[stopId];
    if (!stop || dayIndex === null || stop.dayIndex === dayIndex) continue;
    if (dayIndex >= countTripDays(editedTrip)) {
      throw new OperationError('trip_day_out_of_range', `dayIndex ${dayIndex} is after endDate.`);
    }
    throw new OperationError('trip_day_full', `dayIndex ${dayIndex} has ${MAX_STOPS_PER_DAY} stops.`);
  }
}

/** Call it before a trip is created. */
export function assertTripCountBelowLimit(tripCount: number): void {
  if (tripCount >= MAX_TRIPS) throw new OperationError('too_many_trips', `tripCount is at ${MAX_TRIPS}.`);
}
