import { OperationError } from '@kinroam/domain/callable';
import { getAccessErrorReason } from '@kinroam/domain/membership';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import {
  attachBaseStops,
  buildAppendChanges,
  buildUndoChanges,
  type Trip,
  type TripChange,
} from '@kinroam/domain/trips';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useSessionStore } from '../auth/sessionStore';
import type { EditOutcome } from './sync/tripReplica';
import { useTripStore, type TripEngine } from './tripStore';

// Each action resolves once its edit is stored on the device, and rejects with an `OperationError`.

export interface EditedTrip {
  before: Trip;
  after: Trip;
}

function getEngine(): TripEngine {
  const { engine } = useTripStore.getState();
  if (engine === null) throw new OperationError('unexpected', 'The trips have not been loaded from storage.');
  return engine;
}

async function submitEdit(
  tripId: string,
  buildChanges: (trip: Trip | null) => TripChange[],
): Promise<EditOutcome> {
  const { user } = useSessionStore.getState();
  const denialReason = user === null ? 'sign_in_required' : getAccessErrorReason(user, 'writer');
  if (denialReason !== null) throw new OperationError(denialReason, `Cannot edit trip ${tripId}.`);

  const { replica, synchronizer } = getEngine();
  const outcome = await replica.submitEdit(tripId, buildChanges);
  void synchronizer.syncTrips();
  return outcome;
}

function requireTrip(trip: Trip | null): Trip {
  if (trip === null) throw new OperationError('trip_deleted', 'The trip to edit does not exist.');
  return trip;
}

/** Resolves to the new trip's id. `changes` start with `createTrip`. */
export async function createTrip(changes: TripChange[]): Promise<string> {
  const tripId = randomUUID();
  await submitEdit(tripId, () => changes);
  return tripId;
}

export async function deleteTrip(tripId: string): Promise<void> {
  await submitEdit(tripId, () => [{ type: 'deleteTrip' }]);
}

/** Applies, as one action, the changes that `buildChanges` returns for the latest state of the trip. */
export async function editTrip(
  tripId: string,
  buildChanges: (trip: Trip) => TripChange[],
): Promise<EditedTrip> {
  const { before, after } = await submitEdit(tripId, (storedTrip) => {
    const trip = requireTrip(storedTrip);
    return attachBaseStops(trip, buildChanges(trip));
  });
  return { before: requireTrip(before), after: requireTrip(after) };
}

export function addStop(tripId: string, dayIndex: number | null, place: PlaceSnapshot): Promise<EditedTrip> {
  return editTrip(tripId, (trip) => buildAppendChanges(trip, dayIndex, [{ stopId: randomUUID(), place }]));
}

/** Shows `message` with an Undo that reverts the whole edit. */
export function showUndoNotice({ before, after }: EditedTrip, message: string): void {
  const undoEdit = (): void =>
    void editTrip(before.id, () => buildUndoChanges(before, after)).catch(showErrorNotice);
  showNotice({ message, action: { label: t('common.undo'), onPress: undoEdit } });
}

export async function dismissRefusedEdits(editIds: string[]): Promise<void> {
  await getEngine().replica.dismissRefusedEdits(editIds);
}

export async function dismissUnreadableEdits(): Promise<void> {
  await getEngine().replica.dismissUnreadableEdits();
}

/** Never rejects: a failure becomes the store's `syncError`. */
export async function refreshTrips(): Promise<void> {
  const { engine, loadAttemptCount } = useTripStore.getState();
  if (engine === null) useTripStore.setState({ loadAttemptCount: loadAttemptCount + 1 });
  else await engine.synchronizer.pullUpdates();
}
