import type {
  BaseStatus,
  ContentSnapshot,
  ContentVersion,
  ContextMessage,
  ReportState,
  ReportView,
  Standing,
} from '@kinroam/domain/moderation';
import type { ReportReason, ReportTarget, ReportTargetType } from '@kinroam/domain/safety';
import type { CollectionReference, DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { computeHash } from '../core/computeHash';
import { getUserReference } from '../core/users';

/** The document `moderationCases/{id}`: the latest round of reports on one target. */
export interface ModerationCase {
  id: string;
  target: ReportTarget;
  authorId: string | null;
  state: ReportState;
  /** Has a `child_privacy` report. */
  isUrgent: boolean;
  reasons: ReportReason[];
  reporterCount: number;
  /** The target as it was when the round's first report was filed. */
  evidence: { snapshot: ContentSnapshot; contextMessages: ContextMessage[] };
  isAutoHidden: boolean;
  /** The photos of the target that a `child_privacy` report has hidden. */
  hiddenPhotoIds: string[];
  openedAt: number;
  /** The start of the retention period. `purgeEvidence` restarts it for a case that it keeps open. */
  lastReportedAt: number;
}

/** The document `reports/{id}`: one member's latest report on one target. */
export interface Report extends ReportView {
  caseId: string;
  targetType: ReportTargetType;
  /** Null once the reporter has deleted their account. */
  reporterId: string | null;
  state: ReportState;
  contentVersion: ContentVersion;
}

/** The document `clearances/{caseId}`. It holds no personal data, so it outlives the purge of its case. */
interface Clearance {
  contentVersion: ContentVersion;
}

/** The document `users/{id}/moderation/standing`. */
export interface StoredStanding extends Standing {
  baseStatus: BaseStatus;
}

export function hashValues(values: unknown[]): string {
  return computeHash(JSON.stringify(values));
}

export function getCaseId({ type, parentId, id }: ReportTarget): string {
  return hashValues([type, parentId, id]);
}

export function getCasesCollection(
  firestore: Firestore,
): CollectionReference<ModerationCase, ModerationCase> {
  return getCollection<ModerationCase>(firestore, 'moderationCases');
}

export function createOpenCasesQuery(firestore: Firestore): Query<ModerationCase, ModerationCase> {
  return getCasesCollection(firestore).where('state', '==', 'open');
}

export function getReportsCollection(firestore: Firestore): CollectionReference<Report, Report> {
  return getCollection<Report>(firestore, 'reports');
}

export function createOpenReportsQuery(firestore: Firestore, caseId: string): Query<Report, Report> {
  return getReportsCollection(firestore).where('caseId', '==', caseId).where('state', '==', 'open');
}

export function getClearanceReference(
  firestore: Firestore,
  caseId: string,
): DocumentReference<Clearance, Clearance> {
  return getCollection<Clearance>(firestore, 'clearances').doc(caseId);
}

export function getStandingReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<StoredStanding, StoredStanding> {
  return getCollection<StoredStanding>(getUserReference(firestore, userId), 'moderation').doc('standing');
}
