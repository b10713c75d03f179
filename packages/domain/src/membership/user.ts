import { z } from 'zod';
import { timestampSchema } from '../time';

/** `warned` lasts until the member acknowledges the warning. */
export const MEMBER_STATUSES = ['pending', 'active', 'warned', 'suspended', 'declined'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** The document `users/{id}`. Only Functions write it. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Null until Family setup. */
  displayName: z.string().nullable(),
  role: z.enum(['member', 'moderator']),
  /** Null until the community rules are accepted. */
  memberStatus: z.enum(MEMBER_STATUSES).nullable(),
  rulesAcceptedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  /** Sessions that signed in before this instant are refused by callables and security rules. */
  sessionsValidAfter: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
