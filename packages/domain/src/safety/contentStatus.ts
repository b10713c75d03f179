import { z } from 'zod';

/** Only its author and moderators see content that is `pending_review` or `hidden`. */
export const contentStatusSchema = z.enum(['visible', 'pending_review', 'hidden']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** Why screening held content for a moderator. */
export const holdReasonSchema = z.enum(['link', 'word_list', 'repeated_text', 'previously_hidden']);
export type HoldReason = z.infer<typeof holdReasonSchema>;

export interface ScreenedStatus {
  status: ContentStatus;
  holdReason: HoldReason | null;
}

/** The status of content after it is saved. An edit releases held content that is now clean, but never hidden content. */
export function getScreenedStatus(
  previousStatus: ContentStatus | undefined,
  holdReason: HoldReason | null,
): ScreenedStatus {
  if (previousStatus === 'hidden') {
    // Hidden content matches its own fingerprint, although it replaces nothing.
    return { status: 'hidden', holdReason: holdReason === 'previously_hidden' ? null : holdReason };
  }
  return { status: holdReason === null ? 'visible' : 'pending_review', holdReason };
}
