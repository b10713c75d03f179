import { OperationError } from '@kinroam/domain/callable';
import {
  applyTripEdit,
  assertTripCountBelowLimit,
  type EditReceipt,
  type TripEdit,
  type TripRecord,
} from '@kinroam/domain/trips';

/** By trip id. Null is a deleted trip; a trip that never existed is absent. */
type TripRecords = Map<string, TripRecord | null>;

interface ReducedEdits {
  records: TripRecords;
  tripCount: number;
  receipts: EditReceipt[];
}

/** A future timestamp would win over every later edit. The trip's own time covers skew between instances. */
function clampEditTime(edit: TripEdit, record: TripRecord | null, now: number): TripEdit {
  return { ...edit, editedAt: Math.min(edit.editedAt, Math.max(now, record?.editedAt ?? 0)) };
}

function reduceEdit(state: ReducedEdits, edit: TripEdit, now: number): void {
  const storedRecord = state.records.get(edit.tripId);
  const record = storedRecord ?? null;
  const editedRecord = applyTripEdit(record, clampEditTime(edit, record, now));

  if (editedRecord === null) {
    if (record === null) return;
    state.tripCount -= 1;
  } else if (storedRecord === null) {
    throw new OperationError('trip_deleted', `Trip ${edit.tripId} has a tombstone.`);
  } else if (storedRecord === undefined) {
    assertTripCountBelowLimit(state.tripCount);
    state.tripCount += 1;
  }
  state.records.set(edit.tripId, editedRecord);
}

/** Applies, in order, each edit that has no receipt yet. A refused edit does not affect the others. */
export function reduceEdits(stored: ReducedEdits, edits: TripEdit[], now: number): ReducedEdits {
  const state = { ...stored, records: new Map(stored.records), receipts: [...stored.receipts] };
  for (const edit of edits) {
    if (state.receipts.some(({ editId }) => editId === edit.id)) continue;
    try {
      reduceEdit(state, edit, now);
      state.receipts.push({ editId: edit.id, refusalReason: null });
    } catch (error) {
      if (!(error instanceof OperationError)) throw error;
      state.receipts.push({ editId: edit.id, refusalReason: error.reason });
    }
  }
  return state;
}
