export const MODERATION_ERROR_REASONS = ['case_changed', 'own_case'] as const;
