import { z } from 'zod';
import { defineContract, documentIdSchema, errorDetailsSchema } from '../callable';
import { MAX_CHANGES_PER_CALL, MAX_EDITS_PER_CALL, MAX_TRIPS, MAX_TRIPS_PER_CALL } from './limits';
import { tripPlaceSchema, tripRecordSchema } from './trip';
import { tripEditSchema, type TripEdit } from './tripEdit';

/** A member's revision counter. Each write of a trip takes the next value. */
export const revisionSchema = z.int().nonnegative();

/** What a device already has. */
const syncCursorSchema = z.object({
  revision: revisionSchema,
  // A device can learn of new trips before it learns of the deleted ones.
  storedTrips: z.array(z.object({ tripId: documentIdSchema, revision: revisionSchema })).max(2 * MAX_TRIPS),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

const tripUpdateSchema = z.object({
  tripId: documentIdSchema,
  revision: revisionSchema,
  /** Null for a deleted trip. */
  record: tripRecordSchema.nullable(),
  /** The places that changed after the device's revision of this trip. */
  places: z.array(tripPlaceSchema),
});
export type TripUpdate = z.infer<typeof tripUpdateSchema>;

/** Trips that changed after the cursor, by ascending revision. */
const tripUpdatePageSchema = z.object({ updates: z.array(tripUpdateSchema), hasMore: z.boolean() });
export type TripUpdatePage = z.infer<typeof tripUpdatePageSchema>;

const editReceiptSchema = z.object({
  editId: documentIdSchema,
  refusalReason: errorDetailsSchema.shape.reason.nullable(),
});
export type EditReceipt = z.infer<typeof editReceiptSchema>;

/** The longest prefix of `edits` that one call accepts. */
export function selectEditBatch(edits: TripEdit[]): TripEdit[] {
  const batch: TripEdit[] = [];
  const tripIds = new Set<string>();
  let changeCount = 0;
  for (const edit of edits.slice(0, MAX_EDITS_PER_CALL)) {
    tripIds.add(edit.tripId);
    changeCount += edit.changes.length;
    if (tripIds.size > MAX_TRIPS_PER_CALL || changeCount > MAX_CHANGES_PER_CALL) break;
    batch.push(edit);
  }
  return batch;
}

export const applyTripEditsContract = defineContract({
  name: 'applyTripEdits',
  access: 'writer',
  request: z.object({
    edits: z
      .array(tripEditSchema)
      .min(1)
      .max(MAX_EDITS_PER_CALL)
      .refine((edits) => selectEditBatch(edits).length === edits.length, 'too many trips or changes'),
    cursor: syncCursorSchema,
  }),
  response: tripUpdatePageSchema.extend({ receipts: z.array(editReceiptSchema) }),
});

export const listTripUpdatesContract = defineContract({
  name: 'listTripUpdates',
  access: 'reader',
  request: z.object({ cursor: syncCursorSchema }),
  response: tripUpdatePageSchema,
});
