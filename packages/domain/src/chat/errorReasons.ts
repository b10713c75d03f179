export const CHAT_ERROR_REASONS = ['member_unavailable', 'request_not_accepted'] as const;
