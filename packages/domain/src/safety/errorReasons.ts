export const SAFETY_ERROR_REASONS = [
  'block_limit_reached',
  'report_limit_reached',
  'own_content',
  'new_account_post_limit',
  'new_account_comment_limit',
  'new_account_conversation_limit',
] as const;
