/** Creations allowed in a rolling 24 hours. */
export const DAILY_LIMITS = {
  post: { newAccount: 5, establishedAccount: 50 },
  comment: { newAccount: 20, establishedAccount: 300 },
  conversation: { newAccount: 3, establishedAccount: 30 },
} as const;
export type DailyLimitName = keyof typeof DAILY_LIMITS;
