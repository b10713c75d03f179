export const photos = {} as const;

export const photoErrors = {} as const;
