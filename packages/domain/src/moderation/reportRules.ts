import type { ReportReason, ReportTargetType } from '../safety';
import { DAY_MS } from '../time';

const AUTO_HIDE_REPORTER_COUNT = 3;
export const EVIDENCE_RETENTION_MS = 90 * DAY_MS;
/** Reports allowed in a rolling 24 hours. */
export const DAILY_REPORT_LIMITS = { unapprovedMember: 5, approvedMember: 50 } as const;

export type ReportState = 'open' | 'actioned' | 'dismissed';

/** Changes with every edit. Null for a member or place, which can give new cause without an edit. */
export type ContentVersion = number | null;

/** Whether a member's further report on one target adds nothing to their `earlierReport`. */
export function isDuplicateReport(
  earlierReport: { state: ReportState; reason: ReportReason; contentVersion: ContentVersion },
  reason: ReportReason,
  contentVersion: ContentVersion,
): boolean {
  const isEdited = contentVersion !== earlierReport.contentVersion;
  // An edit can attach another copy of the photo that `earlierReport` hid.
  if (reason === 'child_privacy' && (isEdited || earlierReport.reason !== 'child_privacy')) return false;
  if (earlierReport.state === 'open') return true;
  return contentVersion !== null && !isEdited;
}

interface AutoHideFacts {
  targetType: ReportTargetType;
  /** The reason of the report being filed. */
  reason: ReportReason;
  /** Distinct members with an open report, including this one. */
  reporterCount: number;
  /** A moderator has found this version of the content acceptable. */
  isCleared: boolean;
}

export function shouldAutoHide({ targetType, reason, reporterCount, isCleared }: AutoHideFacts): boolean {
  if (targetType === 'user' || targetType === 'place') return false;
  if (targetType === 'photo' && reason === 'child_privacy') return true;
  return !isCleared && reporterCount >= AUTO_HIDE_REPORTER_COUNT;
}
