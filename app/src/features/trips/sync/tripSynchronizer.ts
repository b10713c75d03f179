import { getErrorReason, isTransientError, type ErrorReason } from '@kinroam/domain/callable';
import { MINUTE_MS, SECOND_MS } from '@kinroam/domain/time';
import {
  selectEditBatch,
  type EditReceipt,
  type SyncCursor,
  type TripEdit,
  type TripUpdatePage,
} from '@kinroam/domain/trips';
import { backOff, type BackoffOptions } from 'exponential-backoff';
import { createTaskQueue } from './taskQueue';
import type { TripReplica } from './tripReplica';

export interface TripTransport {
  sendEdits(edits: TripEdit[], cursor: SyncCursor): Promise<TripUpdatePage & { receipts: EditReceipt[] }>;
  listUpdates(cursor: SyncCursor): Promise<TripUpdatePage>;
}

interface SynchronizerDependencies {
  replica: TripReplica;
  transport: TripTransport;
  /** False while offline and after sign-out. */
  canConnect(): boolean;
  /** Receives the failure of each attempt, or null after a success. */
  onAttempt(error: unknown): void;
}

export interface TripSynchronizer {
  /** Sends the pending edits and stores what is missing, retrying while it can connect. Never rejects. */
  syncTrips(): Promise<void>;
  /** Synchronises up to at least `revision`, which the server is known to have. */
  syncToRevision(revision: number): Promise<void>;
  /** Asks the server for updates in one attempt, and leaves any retries running. */
  pullUpdates(): Promise<void>;
}

const BACKOFF_OPTIONS: BackoffOptions = {
  startingDelay: SECOND_MS,
  maxDelay: MINUTE_MS,
  jitter: 'full',
  numOfAttempts: Infinity,
};

/** Failures of a whole call that refuse its edits. After any other failure the edits stay queued. */
const REFUSAL_REASONS: ErrorReason[] = ['member_suspended', 'invalid_request'];

function isRetryable(error: unknown): boolean {
  return isTransientError(error) || getErrorReason(error) === 'rate_limited';
}

export function createTripSynchronizer(dependencies: SynchronizerDependencies): TripSynchronizer {
  const { replica, transport, canConnect, onAttempt } = dependencies;
  const runExclusively = createTaskQueue();
  let serverRevision = 0;
  let isPullRequested = replica.revision === null;
  let latestRunId = 0;

  /** Settles `receipts` with the last page, so that an edit never leaves the queue before its effect arrives. */
  async function acceptPages(firstPage: TripUpdatePage, receipts: EditReceipt[]): Promise<void> {
    let page = firstPage;
    while (page.hasMore) {
      isPullRequested = true;
      await replica.acceptUpdates(page.updates, []);
      page = await transport.listUpdates(replica.getCursor());
    }
    await replica.acceptUpdates(page.updates, receipts);
    isPullRequested = false;
  }

  async function pushEdits(edits: TripEdit[]): Promise<void> {
    try {
      const { receipts, ...page } = await transport.sendEdits(edits, replica.getCursor());
      await acceptPages(page, receipts);
    } catch (error) {
      const refusalReason = getErrorReason(error);
      if (!REFUSAL_REASONS.includes(refusalReason)) throw error;
      if (refusalReason === 'invalid_request' && edits.length > 1) {
        // Sent singly, only the invalid edit is refused.
        for (const edit of edits) await pushEdits([edit]);
        return;
      }
      await replica.acceptUpdates(
        [],
        edits.map(({ id }) => ({ editId: id, refusalReason })),
      );
    }
  }

  async function attemptSync(): Promise<void> {
    if (!canConnect()) return;
    try {
      while (replica.listPendingEdits().length > 0)
        await pushEdits(selectEditBatch(replica.listPendingEdits()));
      if (isPullRequested || serverRevision > (replica.revision ?? 0)) {
        await acceptPages(await transport.listUpdates(replica.getCursor()), []);
      }
      onAttempt(null);
    } catch (error) {
      onAttempt(error);
      throw error;
    }
  }

  /** A new run supersedes one that is waiting, so that a reconnection does not wait out the delay. */
  async function syncTrips(): Promise<void> {
    const runId = ++latestRunId;
    const attemptIfLatest = async (): Promise<void> => (runId === latestRunId ? attemptSync() : undefined);
    await backOff(() => runExclusively(attemptIfLatest), {
      ...BACKOFF_OPTIONS,
      retry: (error) => isRetryable(error) && canConnect() && runId === latestRunId,
    }).catch(ignoreReportedError);
  }

  return {
    syncTrips,
    syncToRevision(revision) {
      serverRevision = Math.max(serverRevision, revision);
      return syncTrips();
    },
    pullUpdates: () =>
      runExclusively(() => {
        isPullRequested = true;
        return attemptSync();
      }).catch(ignoreReportedError),
  };
}

/** `onAttempt` has already received the error. */
function ignoreReportedError(): void {}
