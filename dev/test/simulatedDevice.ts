import { TripReplica, type ReplicaState } from '@kinroam/app/src/features/trips/sync/tripReplica';
import type { KeyValueStorage } from '@kinroam/app/src/features/trips/sync/tripStorage';
import {
  createTripSynchronizer,
  type TripSynchronizer,
} from '@kinroam/app/src/features/trips/sync/tripSynchronizer';
import { OperationError, type Contract, type RequestInput, type ResponseOf } from '@kinroam/domain/callable';
import type { TripChange } from '@kinroam/domain/trips';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import type { Operation } from '@kinroam/functions/core/operation';
import { applyTripEdits } from '@kinroam/functions/trips/applyTripEdits';
import { listTripUpdates } from '@kinroam/functions/trips/listTripUpdates';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

/** Runs the app's replica and synchroniser against the real operations, with storage in memory. */
export class SimulatedDevice {
  readonly entries = new Map<string, string>();
  calls: { operation: Operation; request: unknown }[] = [];
  isOnline = true;
  losesNextReply = false;
  remainingWriteCount = Infinity;
  syncError: unknown = null;
  state: ReplicaState = { trips: {}, queue: [], unreadableEditCount: 0, revision: null };
  // `restartApp` assigns both before `createSimulatedDevice` returns the device.
  declare replica: TripReplica;
  declare synchronizer: TripSynchronizer;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly userId: string,
    private readonly clockOffsetMs: number,
  ) {}

  /** Discards everything but storage. */
  async restartApp(): Promise<void> {
    this.replica = await TripReplica.load({
      storage: this.createStorage(),
      now: () => this.dependencies.clock.now() + this.clockOffsetMs,
      createId: randomUUID,
      onChange: (state) => (this.state = state),
    });
    this.synchronizer = createTripSynchronizer({
      replica: this.replica,
      transport: {
        sendEdits: (edits, cursor) => this.callOperation(applyTripEdits, { edits, cursor }),
        listUpdates: (cursor) => this.callOperation(listTripUpdates, { cursor }),
      },
      canConnect: () => this.isOnline,
      onAttempt: (error) => (this.syncError = error),
    });
  }

  async submitChanges(tripId: string, changes: TripChange[]): Promise<void> {
    await this.replica.submitEdit(tripId, () => changes);
  }

  pullUpdates(): Promise<void> {
    return this.synchronizer.pullUpdates();
  }

  private createStorage(): KeyValueStorage {
    const { entries } = this;
    return {
      listNames: async (prefix) => [...entries.keys()].filter((name) => name.startsWith(prefix)),
      readValue: async (name, schema) =>
        schema.safeParse(JSON.parse(entries.get(name) ?? 'null')).data ?? null,
      writeValue: async (name, value) => {
        if (this.remainingWriteCount-- <= 0)
          throw new OperationError('storage_full', `Cannot write ${name}.`);
        entries.set(name, JSON.stringify(value));
      },
      removeValues: async (names) => names.forEach((name) => entries.delete(name)),
    };
  }

  private async callOperation<C extends Contract>(
    operation: Operation<C>,
    request: RequestInput<C>,
  ): Promise<ResponseOf<C>> {
    this.calls.push({ operation, request });
    const response = await executeAs(this.dependencies, this.userId, operation, request);
    if (!this.losesNextReply) return z.parse<C['response']>(operation.contract.response, response);
    this.losesNextReply = false;
    this.isOnline = false;
    throw new OperationError('unreachable', 'The connection dropped before the reply.');
  }
}

export async function createSimulatedDevice(
  dependencies: Dependencies,
  userId: string,
  clockOffsetMs = 0,
): Promise<SimulatedDevice> {
  const device = new SimulatedDevice(dependencies, userId, clockOffsetMs);
  await device.restartApp();
  return device;
}
