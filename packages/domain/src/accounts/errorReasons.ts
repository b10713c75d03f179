export const ACCOUNT_ERROR_REASONS = [
  'wrong_credentials',
  'email_in_use',
  'password_too_weak',
  'too_many_attempts',
  'recent_sign_in_required',
  'mail_not_sent',
  'sign_in_link_expired',
  'sign_in_link_used',
  'sign_in_link_address_mismatch',
  'email_unverified',
  'member_not_pending',
  'saved_place_limit',
] as const;
