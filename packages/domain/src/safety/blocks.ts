import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';
import { timestampSchema } from '../time';

export const MAX_BLOCK_COUNT = 500;

/** The document `users/{blockerId}/blocks/{blockedId}`. */
export const blockSchema = z.object({
  blockerId: z.string(),
  blockedId: z.string(),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

/** The document `users/{id}/visibility/hiddenUsers`: blocks in either direction, without saying which. */
export const hiddenUsersSchema = z.object({ hiddenUserIds: z.array(z.string()) });
export type HiddenUsers = z.infer<typeof hiddenUsersSchema>;

/** Open to every status, because a suspended member can still block. */
export const setBlockContract = defineContract({
  name: 'setBlock',
  access: 'account',
  request: z.object({ userId: documentIdSchema, isBlocked: z.boolean() }),
  response: emptyPayloadSchema,
});
