import type { ErrorReason } from '@kinroam/domain/callable';
import { accountErrors } from './auth';
import { chatErrors } from './chat';
import { moderationErrors } from './moderation';
import { photoErrors } from './photos';
import { reviewErrors } from './reviews';
import { safetyErrors } from './safety';
import { tripErrors } from './trips';

/** `{{retryTime}}` is the time at which a limit resets. */
export const errors = {
  unreachable: 'We can’t reach Kinroam. Check your connection and try again.',
  timeout: 'Kinroam is taking too long to answer. Please try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  invalid_request: 'Something in that doesn’t look right. Check it and try again.',
  not_found: 'This isn’t available any more.',
  not_owner: 'Only the person who made this can change it.',
  rate_limited: 'That’s a lot in a short time. You can try again {{retryTime}}.',
  storage_full: 'Your phone is out of space, so this wasn’t saved. Free some space and try again.',
  sign_in_required: 'Sign in to do this.',
  session_expired: 'You’ve been signed out. Please sign in again.',
  setup_incomplete: 'Finish setting up your family first.',
  member_suspended: 'Your account is suspended, so you can read but not make changes.',
  awaiting_approval: 'You can do this once a moderator has approved your membership.',
  membership_declined: 'Your membership wasn’t approved, so you can’t post.',
  warning_unacknowledged: 'Read the message from the moderators before you post again.',
  moderator_required: 'Only moderators can do this.',
  ...accountErrors,
  ...chatErrors,
  ...moderationErrors,
  ...photoErrors,
  ...reviewErrors,
  ...safetyErrors,
  ...tripErrors,
} as const satisfies Record<ErrorReason, string>;
