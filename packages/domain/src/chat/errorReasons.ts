export const CHAT_ERROR_REASONS = [
  'member_unavailable',
  'request_not_accepted',
  'invitee_request_pending',
  'group_title_not_allowed',
  'group_full',
] as const;
