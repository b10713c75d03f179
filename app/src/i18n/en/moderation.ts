export const moderation = {} as const;

export const moderationErrors = {} as const;
