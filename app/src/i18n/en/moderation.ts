export const moderation = {} as const;

export const moderationErrors = {
  case_changed: 'This changed while you were looking at it, so nothing was done. Please check it again.',
  own_case: 'This is about you, so another moderator has to decide.',
} as const;
