export const reviews = {} as const;

export const reviewErrors = {} as const;
