import { EVIDENCE_RETENTION_MS } from '@kinroam/domain/moderation';
import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { getCasesCollection, getReportsCollection } from './caseDocuments';

const BATCH_SIZE = 200;

/** Applies `writeChange` until `query` is empty, so the change must take the document out of the query. */
async function drainQuery(
  query: Query,
  writeChange: (transaction: Transaction, reference: DocumentReference) => void,
): Promise<void> {
  let documentCount;
  do {
    documentCount = await query.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(BATCH_SIZE));
      docs.forEach(({ ref }) => writeChange(transaction, ref));
      return docs.length;
    });
  } while (documentCount === BATCH_SIZE);
}

/** Removes `userId` from the reports that they filed, which still count. Safe to repeat after an interruption. */
export function anonymizeReports(firestore: Firestore, userId: string): Promise<void> {
  return drainQuery(getReportsCollection(firestore).where('reporterId', '==', userId), (transaction, reference) =>
    transaction.update(reference, { reporterId: null }),
  );
}

/** Deletes expired reports, and the cases whose last report has expired, whether decided or not. */
export async function purgeEvidence({ firestore, clock }: Dependencies): Promise<void> {
  const cutoff = clock.now() - EVIDENCE_RETENTION_MS;
  const queries = [
    getReportsCollection(firestore).where('createdAt', '<=', cutoff),
    getCasesCollection(firestore).where('lastReportedAt', '<=', cutoff),
  ];
  for (const query of queries) await drainQuery(query, (transaction, reference) => transaction.delete(reference));
}
