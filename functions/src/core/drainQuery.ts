import type { DocumentData, Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

// Each function repeats its query until nothing matches, so it needs no cursor to resume after an interruption.

const CONCURRENT_DOCUMENT_COUNT = 20;
const DELETE_BATCH_SIZE = 400;

/** Calls `handleDocument` for every match. It must delete the document or make it stop matching `query`. */
export async function drainQuery<Data extends DocumentData>(
  query: Query<Data, Data>,
  handleDocument: (document: QueryDocumentSnapshot<Data, Data>) => Promise<unknown>,
): Promise<void> {
  const pageQuery = query.limit(CONCURRENT_DOCUMENT_COUNT);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    await Promise.all(page.docs.map(handleDocument));
  }
}

/** Like `drainQuery`, with each document read again in its own transaction, so that a counter changes once. */
export function drainQueryInTransactions<Data extends DocumentData>(
  query: Query<Data, Data>,
  writeChanges: (
    transaction: Transaction,
    data: Data,
    reference: QueryDocumentSnapshot<Data, Data>['ref'],
  ) => unknown,
): Promise<void> {
  return drainQuery(query, ({ ref }) =>
    query.firestore.runTransaction(async (transaction) => {
      const data = (await transaction.get(ref)).data();
      if (data !== undefined) await writeChanges(transaction, data, ref);
    }),
  );
}

/** For documents on which no other document depends. */
export async function deleteMatches(query: Query): Promise<void> {
  const pageQuery = query.select().limit(DELETE_BATCH_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = query.firestore.batch();
    page.docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
