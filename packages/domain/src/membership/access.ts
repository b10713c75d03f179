import type { User } from './user';

/**
 * Each level includes the requirements of the one before it.
 * - `account`: has a user document, in any status.
 * - `reader`: has accepted the community rules.
 * - `writer`: is not suspended. Writes that no other member sees.
 * - `poster`: is approved, with no unacknowledged warning. Writes that other members see.
 * - `moderator`: has the moderator role.
 */
export type MemberAccessLevel = 'account' | 'reader' | 'writer' | 'poster' | 'moderator';

export const ACCESS_ERROR_REASONS = [
  'sign_in_required',
  'session_expired',
  'setup_incomplete',
  'member_suspended',
  'awaiting_approval',
  'membership_declined',
  'warning_unacknowledged',
  'moderator_required',
] as const;
export type AccessErrorReason = (typeof ACCESS_ERROR_REASONS)[number];

/** Returns why `user` lacks `level`, or null when access is granted. */
export function getAccessErrorReason(
  user: Pick<User, 'role' | 'memberStatus'>,
  level: MemberAccessLevel,
): AccessErrorReason | null {
  if (level === 'account') return null;

  if (user.memberStatus === null) return 'setup_incomplete';
  if (level === 'reader') return null;

  if (user.memberStatus === 'suspended') return 'member_suspended';
  if (level === 'writer') return null;

  if (user.memberStatus === 'pending') return 'awaiting_approval';
  if (user.memberStatus === 'declined') return 'membership_declined';
  if (user.memberStatus === 'warned') return 'warning_unacknowledged';
  if (level === 'poster') return null;

  return user.role === 'moderator' ? null : 'moderator_required';
}
