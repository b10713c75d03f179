export const SAFETY_ERROR_REASONS = ['block_limit_reached', 'report_limit_reached', 'own_content'] as const;
