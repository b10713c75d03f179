import { create } from 'zustand';
import type { ReplicaState, TripReplica } from './sync/tripReplica';
import type { TripSynchronizer } from './sync/tripSynchronizer';

export interface TripEngine {
  replica: TripReplica;
  synchronizer: TripSynchronizer;
}

export interface TripState extends ReplicaState {
  /** Null for a guest, and until storage has been read. */
  engine: TripEngine | null;
  /** The failure of the last attempt to read storage or to synchronise, or null. */
  syncError: unknown;
  /** Incrementing it reads storage again. */
  loadAttemptCount: number;
}

export const EMPTY_TRIP_STATE = {
  trips: {},
  queue: [],
  unreadableEditCount: 0,
  revision: null,
  engine: null,
  syncError: null,
};

export const useTripStore = create<TripState>(() => ({ ...EMPTY_TRIP_STATE, loadAttemptCount: 0 }));
