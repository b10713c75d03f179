export const auth = {} as const;

export const accountErrors = {
  wrong_credentials: 'That e-mail and password don’t match. Try again, or sign in with an e-mail link.',
  email_in_use:
    'There’s already an account with this address. Sign in instead, with your password or a link.',
  password_too_weak: 'That password is too easy to guess. Try a longer one.',
  too_many_attempts: 'Too many tries. Wait a few minutes, or sign in with an e-mail link.',
  recent_sign_in_required: 'To keep your account safe, confirm that it’s you first.',
  mail_not_sent: 'We couldn’t send the e-mail. Check the address and try again.',
  sign_in_link_expired: 'This link has expired. Ask for a new one and open it straight away.',
  sign_in_link_used: 'This link has already been used. Each one works only once.',
  sign_in_link_address_mismatch: 'This link was sent to a different address.',
  email_unverified: 'This member hasn’t confirmed their e-mail address yet.',
  member_not_pending: 'A moderator has already decided on this membership.',
  saved_place_limit: 'Your saved places are full. Remove one to make room.',
} as const;
