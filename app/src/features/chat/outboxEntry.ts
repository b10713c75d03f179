import { errorDetailsSchema } from '@kinroam/domain/callable';
import { timestampSchema } from '@kinroam/domain/time';
import { z } from 'zod';

export const outboxEntrySchema = z.object({
  /** Also the id of the message, which makes sending it again idempotent. */
  id: z.string(),
  conversationId: z.string(),
  text: z.string(),
  queuedAt: timestampSchema,
  status: z.enum(['sending', 'sent', 'failed']),
  /** Set when `status` is `failed`. */
  error: errorDetailsSchema.nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
