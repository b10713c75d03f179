export const savedPlaces = {} as const;
