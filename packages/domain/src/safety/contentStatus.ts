import { z } from 'zod';

/** Only its author and moderators see content that is `pending_review` or `hidden`. */
export const contentStatusSchema = z.enum(['visible', 'pending_review', 'hidden']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** Why screening held content for a moderator. */
export const holdReasonSchema = z.enum(['link', 'word_list', 'repeated_text']);
export type HoldReason = z.infer<typeof holdReasonSchema>;
