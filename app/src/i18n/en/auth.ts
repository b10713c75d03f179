export const auth = {} as const;

export const accountErrors = {} as const;
