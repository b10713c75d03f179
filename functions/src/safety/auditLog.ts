import type { HistoryEntry } from '@kinroam/domain/moderation';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { Dependencies } from '../core/dependencies';

/** The document `auditLog/{id}`. It outlives accounts, so it holds ids and never a name, address or free text. */
export interface AuditEntry extends HistoryEntry {
  /** Null for automatic hiding. */
  moderatorId: string | null;
  /** The member whom the action concerns. */
  memberId: string | null;
}

export function getAuditLogCollection(firestore: Firestore): CollectionReference<AuditEntry, AuditEntry> {
  return getCollection<AuditEntry>(firestore, 'auditLog');
}

export function writeAuditEntry(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  transaction: Transaction,
  entry: Omit<AuditEntry, 'createdAt'>,
): void {
  transaction.create(getAuditLogCollection(firestore).doc(entry.id), { ...entry, createdAt: clock.now() });
}
