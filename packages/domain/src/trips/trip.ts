import { z } from 'zod';
import { documentIdSchema } from '../callable';
import { coordinatesSchema } from '../geo';
import {
  MAX_PLACE_NAME_LENGTH,
  openingScheduleSchema,
  placeSnapshotSchema,
  type OpeningSchedule,
  type PlaceSnapshot,
} from '../places';
import { localTimeSchema, timestampSchema } from '../time';
import { MAX_STOP_NOTE_LENGTH, MAX_TRIP_DAYS, MAX_TRIP_TITLE_LENGTH } from './limits';
import { tripDateSchema } from './tripDates';

export const tripTitleSchema = z.string().trim().min(1).max(MAX_TRIP_TITLE_LENGTH);
export const stopNoteSchema = z.string().trim().max(MAX_STOP_NOTE_LENGTH);

/** Null is "Unscheduled". */
export const dayIndexSchema = z.int().nonnegative().lt(MAX_TRIP_DAYS).nullable();

export const tripLocationSchema = coordinatesSchema.extend({
  name: z.string().min(1).max(MAX_PLACE_NAME_LENGTH),
});
export type TripLocation = z.infer<typeof tripLocationSchema>;

export const tripSettingsSchema = z.object({
  pace: z.enum(['relaxed', 'balanced', 'full']),
  travelMode: z.enum(['walking', 'driving']),
  napWindow: z
    .object({ start: localTimeSchema, end: localTimeSchema })
    .refine(({ start, end }) => start < end, 'start must precede end')
    .nullable(),
  accommodation: tripLocationSchema.nullable(),
});
export type TripSettings = z.infer<typeof tripSettingsSchema>;

export const DEFAULT_TRIP_SETTINGS: TripSettings = {
  pace: 'balanced',
  travelMode: 'walking',
  napWindow: null,
  accommodation: null,
};

export const tripDetailsSchema = z.object({
  title: tripTitleSchema,
  destination: tripLocationSchema,
  startDate: tripDateSchema,
  endDate: tripDateSchema,
  settings: tripSettingsSchema,
});
export type TripDetails = z.infer<typeof tripDetailsSchema>;

const stopRecordSchema = z.object({
  id: documentIdSchema,
  placeId: documentIdSchema,
  dayIndex: dayIndexSchema,
  /** A fractional index. Stops sort by it, then by id. */
  position: z.string(),
  plannedTime: localTimeSchema.nullable(),
  note: z.string(),
  /** The `editedAt` of the last write to each field. `placement` covers `dayIndex` and `position`. */
  writeTimes: z.object({ placement: timestampSchema, plannedTime: timestampSchema, note: timestampSchema }),
});
export type StopRecord = z.infer<typeof stopRecordSchema>;

/** The state that edits change. It refers to places by id, so that it stays small. */
export const tripRecordSchema = tripDetailsSchema.extend({
  id: documentIdSchema,
  createdAt: timestampSchema,
  /** The greatest `editedAt` of the applied edits. */
  editedAt: timestampSchema,
  writeTimes: z.object({
    title: timestampSchema,
    destination: timestampSchema,
    dates: timestampSchema,
    settings: timestampSchema,
  }),
  stops: z.record(documentIdSchema, stopRecordSchema),
  /** When each removed stop was removed, by stop id. */
  stopTombstones: z.record(documentIdSchema, timestampSchema),
});
export type TripRecord = z.infer<typeof tripRecordSchema>;

export const tripPlaceSchema = z.object({
  snapshot: placeSnapshotSchema,
  schedule: openingScheduleSchema.nullable(),
});
export type TripPlace = z.infer<typeof tripPlaceSchema>;

/** By place id. */
export type TripPlaces = Record<string, TripPlace>;

export interface TripStop extends Omit<StopRecord, 'writeTimes'> {
  place: PlaceSnapshot;
  /** For the trip's dates. Null when the hours are unknown, or the stop has not reached the server yet. */
  schedule: OpeningSchedule | null;
}

/** A trip record joined with its places. */
export interface Trip extends TripDetails {
  id: string;
  createdAt: number;
  stops: Record<string, TripStop>;
}

/** Omits a stop whose place is not in `places`. */
export function joinTripPlaces(record: TripRecord, places: TripPlaces): Trip {
  const { editedAt, writeTimes, stopTombstones, ...details } = record;
  const stops: Trip['stops'] = {};
  for (const { writeTimes, ...stop } of Object.values(record.stops)) {
    const place = places[stop.placeId];
    if (place) stops[stop.id] = { ...stop, place: place.snapshot, schedule: place.schedule };
  }
  return { ...details, stops };
}

export function getTripPlaceIds(trip: TripRecord | Trip | null): Set<string> {
  return new Set(Object.values<{ placeId: string }>(trip?.stops ?? {}).map(({ placeId }) => placeId));
}
