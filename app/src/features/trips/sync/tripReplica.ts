import { OperationError } from '@kinroam/domain/callable';
import {
  assertStopsPlaced,
  assertTripCountBelowLimit,
  joinTripPlaces,
  tripEditSchema,
  type EditReceipt,
  type SyncCursor,
  type Trip,
  type TripChange,
  type TripEdit,
  type TripUpdate,
} from '@kinroam/domain/trips';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createTaskQueue } from './taskQueue';
import { applyEditToContent, mergePlaces, rebaseEdits } from './tripContent';
import {
  readStoredTrips,
  removeQueueEntries,
  removeSyncedTrip,
  writeQueueEntry,
  writeRevision,
  writeSyncedTrip,
  type KeyValueStorage,
  type QueueEntry,
  type StoredTrips,
  type TripContent,
} from './tripStorage';

export interface ReplicaState {
  /** The synced trips with the pending edits applied. An unchanged trip or stop keeps its identity. */
  trips: Record<string, Trip>;
  queue: QueueEntry[];
  unreadableEditCount: number;
  revision: number | null;
}

interface ReplicaDependencies {
  storage: KeyValueStorage;
  now(): number;
  createId(): string;
  onChange(state: ReplicaState): void;
}

/** The trip on each side of an edit. Null is a trip that does not exist. */
export interface EditOutcome {
  before: Trip | null;
  after: Trip | null;
}

/** A device's copy of the trips and its edit queue. Every change is persisted before it is published. */
export class TripReplica {
  private readonly runExclusively = createTaskQueue();
  private readonly contents = new Map<string, TripContent>();
  private trips: Record<string, Trip> = {};

  private constructor(
    private readonly dependencies: ReplicaDependencies,
    private readonly stored: StoredTrips,
  ) {}

  static async load(dependencies: ReplicaDependencies): Promise<TripReplica> {
    const stored = await readStoredTrips(dependencies.storage);
    const replica = new TripReplica(dependencies, stored);
    replica.rebaseTrips([...stored.syncedTrips.keys(), ...stored.queue.map(({ edit }) => edit.tripId)]);
    return replica;
  }

  get revision(): number | null {
    return this.stored.revision;
  }

  getCursor(): SyncCursor {
    const storedTrips = [...this.stored.syncedTrips].map(([tripId, { revision }]) => ({ tripId, revision }));
    return { revision: this.stored.revision ?? 0, storedTrips };
  }

  listPendingEdits(): TripEdit[] {
    return this.stored.queue.filter(({ refusalReason }) => refusalReason === null).map(({ edit }) => edit);
  }

  /** Queues the changes that `buildChanges` returns for the latest trip. Rejects with an `OperationError`. */
  submitEdit(tripId: string, buildChanges: (trip: Trip | null) => TripChange[]): Promise<EditOutcome> {
    return this.runExclusively(async () => {
      const before = this.trips[tripId] ?? null;
      const changes = buildChanges(before);
      if (changes.length === 0) return { before, after: before };

      const edit = this.createEdit(tripId, changes);
      const content = applyEditToContent(this.contents.get(tripId) ?? null, edit);
      if (content !== null) assertStopsPlaced(content.record, edit);
      if (content !== null && before === null) assertTripCountBelowLimit(this.contents.size);

      const entry = { sequence: (this.stored.queue.at(-1)?.sequence ?? 0) + 1, edit, refusalReason: null };
      await writeQueueEntry(this.dependencies.storage, entry);
      this.stored.queue = [...this.stored.queue, entry];
      this.setContent(tripId, content);
      this.publishState();
      return { before, after: this.trips[tripId] ?? null };
    });
  }

  /** Stores a page of updates, then settles the edits of `receipts`, whose effects must be stored by then. */
  acceptUpdates(updates: TripUpdate[], receipts: EditReceipt[]): Promise<void> {
    return this.runExclusively(async () => {
      const settledEntries = this.stored.queue.filter(({ edit }) =>
        receipts.some(({ editId }) => editId === edit.id),
      );
      try {
        for (const update of updates) await this.storeUpdate(update);
        await this.storeRevision(updates.at(-1)?.revision ?? this.stored.revision ?? 0);
        await this.settleEntries(settledEntries, receipts);
      } finally {
        this.rebaseTrips([...updates, ...settledEntries.map(({ edit }) => edit)].map(({ tripId }) => tripId));
      }
    });
  }

  dismissRefusedEdits(editIds: string[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.removeEntries(
        this.stored.queue.filter(
          ({ edit, refusalReason }) => refusalReason !== null && editIds.includes(edit.id),
        ),
      );
      this.publishState();
    });
  }

  dismissUnreadableEdits(): Promise<void> {
    return this.runExclusively(async () => {
      await this.dependencies.storage.removeValues(this.stored.unreadableEditNames);
      this.stored.unreadableEditNames = [];
      this.publishState();
    });
  }

  private createEdit(tripId: string, changes: TripChange[]): TripEdit {
    // An edit follows everything that the member has seen, even when this device's clock is behind.
    const editedAt = Math.max(this.dependencies.now(), (this.contents.get(tripId)?.record.editedAt ?? 0) + 1);
    const result = tripEditSchema.safeParse({ id: this.dependencies.createId(), tripId, editedAt, changes });
    if (!result.success) throw new OperationError('invalid_request', result.error.message);
    return result.data;
  }

  private async storeUpdate({ tripId, revision, record, places }: TripUpdate): Promise<void> {
    const { storage } = this.dependencies;
    if (record === null) {
      await removeSyncedTrip(storage, tripId);
      this.stored.syncedTrips.delete(tripId);
      return;
    }
    const previousTrip = this.stored.syncedTrips.get(tripId);
    const trip = { revision, record, places: mergePlaces(record, previousTrip?.places ?? {}, places) };
    await writeSyncedTrip(storage, trip, previousTrip);
    this.stored.syncedTrips.set(tripId, trip);
  }

  private async storeRevision(revision: number): Promise<void> {
    if (revision === this.stored.revision) return;
    await writeRevision(this.dependencies.storage, revision);
    this.stored.revision = revision;
  }

  private async settleEntries(entries: QueueEntry[], receipts: EditReceipt[]): Promise<void> {
    const reasonsByEditId = new Map(receipts.map(({ editId, refusalReason }) => [editId, refusalReason]));
    const acceptedEntries: QueueEntry[] = [];
    for (const entry of entries) {
      const refusalReason = reasonsByEditId.get(entry.edit.id);
      if (refusalReason) await this.replaceEntry(entry, { ...entry, refusalReason });
      else acceptedEntries.push(entry);
    }
    await this.removeEntries(acceptedEntries);
  }

  private async replaceEntry(oldEntry: QueueEntry, newEntry: QueueEntry): Promise<void> {
    await writeQueueEntry(this.dependencies.storage, newEntry);
    this.stored.queue = this.stored.queue.map((entry) => (entry === oldEntry ? newEntry : entry));
  }

  private async removeEntries(entries: QueueEntry[]): Promise<void> {
    await removeQueueEntries(this.dependencies.storage, entries);
    this.stored.queue = this.stored.queue.filter((entry) => !entries.includes(entry));
  }

  private rebaseTrips(tripIds: string[]): void {
    const pendingEdits = this.listPendingEdits();
    for (const tripId of new Set(tripIds)) {
      const edits = pendingEdits.filter((edit) => edit.tripId === tripId);
      this.setContent(tripId, rebaseEdits(this.stored.syncedTrips.get(tripId) ?? null, edits));
    }
    this.publishState();
  }

  private setContent(tripId: string, content: TripContent | null): void {
    const { [tripId]: previousTrip, ...otherTrips } = this.trips;
    if (content === null) {
      this.contents.delete(tripId);
      this.trips = otherTrips;
      return;
    }
    const trip = replaceEqualDeep(previousTrip, joinTripPlaces(content.record, content.places));
    this.contents.set(tripId, content);
    if (trip !== previousTrip) this.trips = { ...otherTrips, [tripId]: trip };
  }

  private publishState(): void {
    this.dependencies.onChange({
      trips: this.trips,
      queue: this.stored.queue,
      unreadableEditCount: this.stored.unreadableEditNames.length,
      revision: this.stored.revision,
    });
  }
}
