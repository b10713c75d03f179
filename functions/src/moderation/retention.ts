import { EVIDENCE_RETENTION_MS } from '@kinroam/domain/moderation';
import type { Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { drainQueryInTransactions } from '../core/drainQuery';
import { getCasesCollection, getReportsCollection } from './caseDocuments';

/** Removes `userId` from the reports that they filed, which still count. Safe to repeat after an interruption. */
export function anonymizeReports(firestore: Firestore, userId: string): Promise<void> {
  const query = getReportsCollection(firestore).where('reporterId', '==', userId);
  return drainQueryInTransactions(query, (transaction, _report, reference) =>
    transaction.update(reference, { reporterId: null }),
  );
}

/** Deletes expired reports, and the cases whose last report has expired, whether decided or not. */
export async function purgeEvidence({ firestore, clock }: Dependencies): Promise<void> {
  const cutoff = clock.now() - EVIDENCE_RETENTION_MS;
  // Each time is compared again in the transaction, because a new report reuses these documents.
  await drainQueryInTransactions(
    getReportsCollection(firestore).where('createdAt', '<=', cutoff),
    (transaction, { createdAt }, reference) => createdAt <= cutoff && transaction.delete(reference),
  );
  await drainQueryInTransactions(
    getCasesCollection(firestore).where('lastReportedAt', '<=', cutoff),
    (transaction, { lastReportedAt }, reference) => lastReportedAt <= cutoff && transaction.delete(reference),
  );
}
