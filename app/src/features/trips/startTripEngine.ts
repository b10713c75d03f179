import { OperationError } from '@kinroam/domain/callable';
import { applyTripEditsContract, listTripUpdatesContract } from '@kinroam/domain/trips';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { FunctionCaller } from '../../services/callFunction';
import { useCurrentUserStore } from '../../services/currentUser';
import {
  getUserStorageKey,
  listStorageKeys,
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
} from '../../services/storage';
import { TripReplica } from './sync/tripReplica';
import type { KeyValueStorage } from './sync/tripStorage';
import { createTripSynchronizer, type TripTransport } from './sync/tripSynchronizer';
import { EMPTY_TRIP_STATE, useTripStore, type TripState } from './tripStore';

function createStorage(userId: string, assertActive: () => void): KeyValueStorage {
  const toKey = (name: string): string => getUserStorageKey(userId, name);
  return {
    listNames: async (prefix) =>
      (await listStorageKeys(toKey(prefix))).map((key) => key.slice(toKey('').length)),
    readValue: (name, schema) => readStoredValue(toKey(name), schema),
    async writeValue(name, value) {
      assertActive();
      await writeStoredValue(toKey(name), value);
    },
    removeValues: (names) => removeStoredValues(names.map(toKey)),
  };
}

function createTransport(callFunction: FunctionCaller, assertActive: () => void): TripTransport {
  return {
    async sendEdits(edits, cursor) {
      assertActive();
      return callFunction(applyTripEditsContract, { edits, cursor });
    },
    async listUpdates(cursor) {
      assertActive();
      return callFunction(listTripUpdatesContract, { cursor });
    },
  };
}

/** Loads the trips of `userId` into the store. Returns a function that stops the engine and empties the store. */
export function startTripEngine(userId: string, callFunction: FunctionCaller): () => void {
  let isStopped = false;
  const isActive = (): boolean => !isStopped && useCurrentUserStore.getState().userId === userId;

  /** Work that outlives a session must not write to its cleared storage, or call as the next user. */
  function assertActive(): void {
    if (!isActive()) throw new OperationError('session_expired', `User ${userId} is no longer signed in.`);
  }

  function setState(state: Partial<TripState>): void {
    if (isActive()) useTripStore.setState(state);
  }

  async function loadEngine(): Promise<void> {
    const storage = createStorage(userId, assertActive);
    const replica = await TripReplica.load({
      storage,
      now: Date.now,
      createId: randomUUID,
      onChange: setState,
    });
    const synchronizer = createTripSynchronizer({
      replica,
      transport: createTransport(callFunction, assertActive),
      canConnect: () => isActive() && onlineManager.isOnline(),
      onAttempt: (syncError) => setState({ syncError }),
    });
    setState({ engine: { replica, synchronizer } });
  }

  loadEngine().catch((syncError: unknown) => setState({ syncError }));
  return () => {
    isStopped = true;
    useTripStore.setState(EMPTY_TRIP_STATE);
  };
}
