import {
  getAccessErrorReason,
  type AccessErrorReason,
  type MemberAccessLevel,
} from '@kinroam/domain/membership';
import { useSession, type Session } from './useSession';

export interface Access {
  isAllowed: boolean;
  /** Null when allowed. Its text is `errors.<reason>`. */
  reason: AccessErrorReason | null;
  /** Signing in or finishing Family setup comes first. */
  needsOnboarding: boolean;
}

function getDenialReason({ userId, user }: Session, level: MemberAccessLevel): AccessErrorReason | null {
  if (userId === null) return 'sign_in_required';
  return user === null ? 'setup_incomplete' : getAccessErrorReason(user, level);
}

export function isOnboardingReason(reason: AccessErrorReason | null): boolean {
  return reason === 'sign_in_required' || reason === 'setup_incomplete';
}

/** Whether the server would grant `level` to the current user. */
export function useAccess(level: MemberAccessLevel): Access {
  const reason = getDenialReason(useSession(), level);
  return { isAllowed: reason === null, reason, needsOnboarding: isOnboardingReason(reason) };
}
