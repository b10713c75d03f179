import { TripReplica } from '@kinroam/app/src/features/trips/sync/tripReplica';
import { createTripSynchronizer } from '@kinroam/app/src/features/trips/sync/tripSynchronizer';
import { OperationError } from '@kinroam/domain/callable';
import { applyTripEditsContract, listTripUpdatesContract } from '@kinroam/domain/trips';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { applyTripEdits } from '@kinroam/functions/trips/applyTripEdits';
import { listTripUpdates } from '@kinroam/functions/trips/listTripUpdates';
import { randomUUID } from 'node:crypto';

function createMemoryStorage(device) {
  const { entries } = device;
  return {
    listNames: async (prefix) => [...entries.keys()].filter((name) => name.startsWith(prefix)),
    read: async (name, schema) => schema.safeParse(JSON.parse(entries.get(name) ?? 'null')).data ?? null,
    async write(name, value) {
      if (device.remainingWriteCount-- <= 0)
        throw new OperationError('storage_full', `Cannot write ${name}.`);
      entries.set(name, JSON.stringify(value));
    },
    remove: async (names) => names.forEach((name) => entries.delete(name)),
  };
}

function createTransport(device, dependencies, userId) {
  async function callOperation(operation, contract, request) {
    device.calls.push({ operation, request });
    const response = contract.response.parse(await executeAs(dependencies, userId, operation, request));
    if (!device.losesNextReply) return response;
    Object.assign(device, { losesNextReply: false, isOnline: false });
    throw new OperationError('unreachable', 'The connection dropped before the reply.');
  }
  return {
    sendEdits: (edits, cursor) => callOperation(applyTripEdits, applyTripEditsContract, { edits, cursor }),
    listUpdates: (cursor) => callOperation(listTripUpdates, listTripUpdatesContract, { cursor }),
  };
}

/** Runs the app's replica and synchroniser against the real operations, with storage in memory. */
export async function createSimulatedDevice(dependencies, userId, clockOffsetMs = 0) {
  const device = {
    entries: new Map(),
    calls: [],
    isOnline: true,
    losesNextReply: false,
    remainingWriteCount: Infinity,
    /** Discards everything but storage. */
    async restart() {
      device.replica = await TripReplica.load({
        storage: createMemoryStorage(device),
        now: () => dependencies.clock.now() + clockOffsetMs,
        createId: randomUUID,
        onChange: (state) => (device.state = state),
      });
      device.synchronizer = createTripSynchronizer({
        replica: device.replica,
        transport: createTransport(device, dependencies, userId),
        canConnect: () => device.isOnline,
        onAttempt: (error) => (device.syncError = error),
      });
    },
    edit: (tripId, changes) => device.replica.submitEdit(tripId, () => changes),
    refresh: () => device.synchronizer.refresh(),
  };
  await device.restart();
  return device;
}
