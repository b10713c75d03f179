import { OperationError, type ErrorReason } from '@kinroam/domain/callable';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { getCollection } from './collections';
import type { Dependencies } from './dependencies';

/** At most `maxCount` events in any window of `windowMs`. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Defaults to `rate_limited`. */
  errorReason?: ErrorReason;
}

interface RateCounter {
  /** A user id, or a hash of an e-mail address. */
  subjectId: string;
  eventTimes: number[];
  /** The TTL field. */
  expiresAt: Timestamp;
}

export function getRateCountersCollection(
  firestore: Firestore,
): CollectionReference<RateCounter, RateCounter> {
  return getCollection<RateCounter>(firestore, 'rateCounters');
}

function getCounterReference(
  firestore: Firestore,
  limit: RateLimit,
  subjectId: string,
): DocumentReference<RateCounter, RateCounter> {
  return getRateCountersCollection(firestore).doc(`${subjectId}_${limit.name}`);
}

/**
 * Throws when `subjectId` has reached `limit`. Otherwise returns a function that records the event: call it
 * with the other writes, because a transaction reads before it writes.
 */
export async function checkRateLimit(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  transaction: Transaction,
  limit: RateLimit,
  subjectId: string,
): Promise<() => void> {
  const now = clock.now();
  const reference = getCounterReference(firestore, limit, subjectId);
  const storedTimes = (await transaction.get(reference)).data()?.eventTimes ?? [];
  const eventTimes = storedTimes.filter((time) => time > now - limit.windowMs);

  const limitingTime = eventTimes.at(-limit.maxCount);
  if (limitingTime !== undefined) {
    const message = `Rate limit "${limit.name}" allows ${limit.maxCount} events in ${limit.windowMs} ms.`;
    throw new OperationError(limit.errorReason ?? 'rate_limited', message, limitingTime + limit.windowMs);
  }

  const expiresAt = Timestamp.fromMillis(now + limit.windowMs);
  return () => transaction.set(reference, { subjectId, eventTimes: [...eventTimes, now], expiresAt });
}

/** Removes the latest event of `subjectId`, for an action that failed after it was recorded. */
export async function refundRateLimit(
  firestore: Firestore,
  limit: RateLimit,
  subjectId: string,
): Promise<void> {
  const reference = getCounterReference(firestore, limit, subjectId);
  await firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data();
    if (counter) transaction.update(reference, { eventTimes: counter.eventTimes.slice(0, -1) });
  });
}
