import { errorDetailsSchema } from '@kinroam/domain/callable';
import {
  getTripPlaceIds,
  revisionSchema,
  tripEditSchema,
  tripPlaceSchema,
  tripRecordSchema,
  type TripPlaces,
  type TripRecord,
} from '@kinroam/domain/trips';
import { z } from 'zod';

/** One user's persistent values, by name. */
export interface KeyValueStorage {
  listNames(prefix: string): Promise<string[]>;
  /** Resolves to null when the value is absent or does not match `schema`. */
  readValue<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  writeValue(name: string, value: unknown): Promise<void>;
  removeValues(names: string[]): Promise<void>;
}

export interface TripContent {
  record: TripRecord;
  places: TripPlaces;
}

/** A trip as the server last sent it. */
interface SyncedTrip extends TripContent {
  revision: number;
}

const queueEntrySchema = z.object({
  sequence: z.int(),
  edit: tripEditSchema,
  /** A refused edit is no longer applied or sent. It is kept until the member dismisses it. */
  refusalReason: errorDetailsSchema.shape.reason.nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export interface StoredTrips {
  /** The revision up to which every trip is stored. Null before the first complete download. */
  revision: number | null;
  syncedTrips: Map<string, SyncedTrip>;
  /** By ascending sequence. */
  queue: QueueEntry[];
  /** The queue entries that do not parse. They are kept until the member has been told. */
  unreadableEditNames: string[];
}

// Android reads at most about 2 MB per entry, so the record, the places and each edit are separate entries.
const RECORD_PREFIX = 'trips:record:';
const PLACES_PREFIX = 'trips:places:';
const EDIT_PREFIX = 'trips:edit:';
const REVISION_NAME = 'trips:revision';

/** Marks a trip that lacks a stop's place. It opens without that stop, and the server sends all its places again. */
const INCOMPLETE_REVISION = 0;

const recordEntrySchema = z.object({ revision: revisionSchema, record: tripRecordSchema });
const placesEntrySchema = z.record(z.string(), tripPlaceSchema);

async function readSyncedTrip(storage: KeyValueStorage, recordName: string): Promise<SyncedTrip | null> {
  const entry = await storage.readValue(recordName, recordEntrySchema);
  const places = entry && (await storage.readValue(PLACES_PREFIX + entry.record.id, placesEntrySchema));
  if (entry === null || places === null) return null;
  const hasEveryPlace = [...getTripPlaceIds(entry.record)].every((placeId) => placeId in places);
  return { ...entry, places, revision: hasEveryPlace ? entry.revision : INCOMPLETE_REVISION };
}

async function readQueue(
  storage: KeyValueStorage,
): Promise<Pick<StoredTrips, 'queue' | 'unreadableEditNames'>> {
  const names = await storage.listNames(EDIT_PREFIX);
  const entries = await Promise.all(names.map((name) => storage.readValue(name, queueEntrySchema)));
  return {
    queue: entries
      .filter((entry) => entry !== null)
      .sort((first, second) => first.sequence - second.sequence),
    unreadableEditNames: names.filter((_, index) => entries[index] === null),
  };
}

export async function readStoredTrips(storage: KeyValueStorage): Promise<StoredTrips> {
  const recordNames = await storage.listNames(RECORD_PREFIX);
  const entries = await Promise.all(recordNames.map((name) => readSyncedTrip(storage, name)));
  const trips = entries.filter((trip) => trip !== null);
  // Without a revision, the next sync downloads an unreadable or incomplete trip again.
  const isComplete = entries.every((trip) => trip !== null && trip.revision !== INCOMPLETE_REVISION);
  const revision = isComplete ? await storage.readValue(REVISION_NAME, revisionSchema) : null;
  const syncedTrips = new Map(trips.map((trip) => [trip.record.id, trip]));
  return { revision, syncedTrips, ...(await readQueue(storage)) };
}

/** Writes the places first, so that the stored revision never claims places that were not written. */
export async function writeSyncedTrip(
  storage: KeyValueStorage,
  { revision, record, places }: SyncedTrip,
  previousTrip: SyncedTrip | undefined,
): Promise<void> {
  if (places !== previousTrip?.places) await storage.writeValue(PLACES_PREFIX + record.id, places);
  await storage.writeValue(RECORD_PREFIX + record.id, { revision, record });
}

export function removeSyncedTrip(storage: KeyValueStorage, tripId: string): Promise<void> {
  return storage.removeValues([RECORD_PREFIX + tripId, PLACES_PREFIX + tripId]);
}

export function writeRevision(storage: KeyValueStorage, revision: number): Promise<void> {
  return storage.writeValue(REVISION_NAME, revision);
}

export function writeQueueEntry(storage: KeyValueStorage, entry: QueueEntry): Promise<void> {
  return storage.writeValue(EDIT_PREFIX + entry.edit.id, entry);
}

export function removeQueueEntries(storage: KeyValueStorage, entries: QueueEntry[]): Promise<void> {
  return storage.removeValues(entries.map(({ edit }) => EDIT_PREFIX + edit.id));
}
