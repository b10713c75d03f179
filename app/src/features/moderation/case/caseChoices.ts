import type { CaseAction, CaseDetail } from '@kinroam/domain/moderation';
import type { ReportReason } from '@kinroam/domain/safety';
import type { moderation } from '../../../i18n/en/moderation';

/** Approval has a callable of its own. */
export type CaseChoice = CaseAction | 'approve_member';

type WordingKey = keyof typeof moderation.actions;

const HOLD_REPORT_REASONS = {
  link: 'spam',
  repeated_text: 'spam',
  word_list: 'harassment',
  previously_hidden: 'other',
} as const;

export function listChoices({ target, author, actions }: CaseDetail): CaseChoice[] {
  const isApplicant = target.type === 'user' && author?.memberStatus === 'pending';
  return isApplicant ? ['approve_member', ...actions] : actions;
}

/** The key under `moderation.actions` that says what `choice` does in this case. */
export function getWordingKey(detail: CaseDetail, choice: CaseChoice): WordingKey {
  const { target, current, isAutoHidden, hasHiddenPhotos } = detail;
  const isProposedPlace = target.type === 'place' && current?.status === 'pending_review';
  if (choice === 'dismiss' && current !== null && (isAutoHidden || hasHiddenPhotos))
    return 'dismiss_and_restore';
  if (choice === 'release' && isProposedPlace) return 'approve_place';
  if (choice === 'hide' && isProposedPlace) return 'decline_place';
  if (choice === 'hide' && current?.status === 'hidden') return 'keep_hidden';
  return choice;
}

export function getSuggestedReason({ reasons, holdReason }: CaseDetail): ReportReason {
  return reasons[0] ?? (holdReason === null ? 'other' : HOLD_REPORT_REASONS[holdReason]);
}
