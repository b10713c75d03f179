export const trips = {} as const;

export const tripErrors = {} as const;
