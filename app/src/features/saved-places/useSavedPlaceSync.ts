export function useSavedPlaceSync(): void {}
