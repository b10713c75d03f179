import { EVIDENCE_RETENTION_MS } from '@kinroam/domain/moderation';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { drainQueryInTransactions } from '../core/drainQuery';
import { getCasesCollection, getReportsCollection, type ModerationCase } from './caseDocuments';
import { loadTarget } from './targets/loadTarget';

/** Removes `userId` from the reports that they filed, which still count. Safe to repeat after an interruption. */
export function anonymizeReports(firestore: Firestore, userId: string): Promise<void> {
  const query = getReportsCollection(firestore).where('reporterId', '==', userId);
  return drainQueryInTransactions(query, (transaction, _report, reference) =>
    transaction.update(reference, { reporterId: null }),
  );
}

/** An open case that hides existing content stays in the queue, with the current content as its only evidence. */
async function expireCase(
  dependencies: Dependencies,
  transaction: Transaction,
  expiredCase: ModerationCase,
): Promise<void> {
  const { id, target, state, isAutoHidden, hiddenPhotoIds } = expiredCase;
  const reference = getCasesCollection(dependencies.firestore).doc(id);
  const isHidingContent = state === 'open' && (isAutoHidden || hiddenPhotoIds.length > 0);
  const content = isHidingContent ? await loadTarget(dependencies, transaction, target) : null;
  if (content === null) {
    transaction.delete(reference);
    return;
  }
  transaction.set(reference, {
    ...expiredCase,
    authorId: content.authorId,
    evidence: { snapshot: content.snapshot, contextMessages: [] },
    lastReportedAt: dependencies.clock.now(),
  });
}

/** Deletes expired reports, and the evidence of the cases whose last report has expired. */
export async function purgeEvidence(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const cutoff = clock.now() - EVIDENCE_RETENTION_MS;
  // Each time is compared again in the transaction, because a new report reuses these documents.
  await drainQueryInTransactions(
    getReportsCollection(firestore).where('createdAt', '<=', cutoff),
    (transaction, { createdAt }, reference) => createdAt <= cutoff && transaction.delete(reference),
  );
  await drainQueryInTransactions(
    getCasesCollection(firestore).where('lastReportedAt', '<=', cutoff),
    (transaction, storedCase) =>
      storedCase.lastReportedAt <= cutoff && expireCase(dependencies, transaction, storedCase),
  );
}
