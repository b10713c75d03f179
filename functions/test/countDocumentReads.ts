import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { AsyncLocalStorage } from 'node:async_hooks';

const counters = new AsyncLocalStorage<{ readCount: number }>();

/** As Firestore bills: a missing document and an empty query cost one read each. */
function countBilledReads(result: unknown): number {
  if (Array.isArray(result)) return result.length;
  return result instanceof QuerySnapshot ? Math.max(result.size, 1) : 1;
}

function instrumentMethod(prototype: object, methodName: string): void {
  const method = Reflect.get(prototype, methodName);
  Reflect.set(prototype, methodName, async function (this: object, ...args: unknown[]) {
    const result = await method.apply(this, args);
    const counter = counters.getStore();
    if (counter) counter.readCount += countBilledReads(result);
    return result;
  });
}

// DocumentReference.get calls Firestore.getAll.
instrumentMethod(Firestore.prototype, 'getAll');
instrumentMethod(Query.prototype, 'get');
instrumentMethod(Transaction.prototype, 'get');
instrumentMethod(Transaction.prototype, 'getAll');

/** Counts the documents that `run` reads through `get` and `getAll`. Aggregations, streams and listeners are not counted. */
export async function countDocumentReads<Result>(
  run: () => Promise<Result>,
): Promise<{ result: Result; readCount: number }> {
  const counter = { readCount: 0 };
  const result = await counters.run(counter, run);
  return { result, readCount: counter.readCount };
}
