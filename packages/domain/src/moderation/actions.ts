import { z } from 'zod';
import type { MemberStatus } from '../membership';
import type { ContentStatus, ReportTargetType } from '../safety';

/** Decisions against a member or their content. Each needs a reason, which the member is told. */
const SANCTIONS = ['hide', 'warn', 'decline', 'suspend', 'hide_all'] as const;
export type Sanction = (typeof SANCTIONS)[number];

export const caseActionSchema = z.enum(['dismiss', 'release', 'restore', 'reinstate', ...SANCTIONS]);
export type CaseAction = z.infer<typeof caseActionSchema>;

export const auditActionSchema = z.enum([
  ...caseActionSchema.options,
  'auto_hide',
  'auto_hide_photos',
  'approve_member',
  'correct_place',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export function isSanction(action: AuditAction): action is Sanction {
  return SANCTIONS.some((sanction) => sanction === action);
}

export interface CaseFacts {
  targetType: ReportTargetType;
  /** Null when the target has been deleted. */
  contentStatus: ContentStatus | null;
  hasOpenReports: boolean;
  /** Null when there is no author, or the author has left. */
  authorStatus: MemberStatus | null;
}

function getActionConditions(facts: CaseFacts): Record<CaseAction, boolean> {
  const { targetType, contentStatus, hasOpenReports, authorStatus } = facts;
  const isMember = targetType === 'user';
  const isHeld = contentStatus === 'pending_review';
  const isSettledAsHidden = contentStatus === 'hidden' && !hasOpenReports;
  const isSuspended = authorStatus === 'suspended';
  const canSanctionAuthor =
    authorStatus !== null && !isSuspended && targetType !== 'place' && !isSettledAsHidden;

  return {
    dismiss: hasOpenReports && !isHeld,
    release: isHeld,
    restore: isSettledAsHidden,
    reinstate: isMember && (isSuspended || authorStatus === 'declined'),
    hide: !isMember && contentStatus !== null && !isSettledAsHidden,
    warn: canSanctionAuthor && (!isMember || hasOpenReports || authorStatus === 'active'),
    decline: isMember && authorStatus === 'pending',
    suspend: canSanctionAuthor,
    hide_all: isMember && isSuspended,
  };
}

/** What a moderator can decide now, mildest first. */
export function listAvailableActions(facts: CaseFacts): CaseAction[] {
  const conditions = getActionConditions(facts);
  return caseActionSchema.options.filter((action) => conditions[action]);
}
