import { z } from 'zod';
import type { MemberStatus } from '../membership';
import { reportReasonSchema, reportTargetTypeSchema } from '../safety';
import { timestampSchema } from '../time';

/** Why a member is warned, suspended or declined, as that member reads it. */
export const standingSchema = z.object({
  status: z.enum(['warned', 'suspended', 'declined']),
  reason: reportReasonSchema.nullable(),
  /** The moderator's explanation. */
  note: z.string(),
  targetType: reportTargetTypeSchema,
  /** The member's own text that led to the decision; empty when there is none. */
  quotedText: z.string(),
  isAllContentHidden: z.boolean(),
  decidedAt: timestampSchema,
});
export type Standing = z.infer<typeof standingSchema>;

/** The status to which a member returns when a warning or suspension ends. */
export type BaseStatus = Exclude<MemberStatus, 'warned' | 'suspended'>;

/** Without a recorded status it is `pending`, so that the end of a sanction never approves anybody. */
export function getBaseStatus(
  status: MemberStatus | null,
  recordedStatus: BaseStatus | undefined,
): BaseStatus {
  if (status === 'warned' || status === 'suspended') return recordedStatus ?? 'pending';
  return status ?? 'pending';
}

/** A declined member goes back to the approval queue. */
export function getReinstatedStatus(baseStatus: BaseStatus): MemberStatus {
  return baseStatus === 'active' ? 'active' : 'pending';
}
