export function useFacilityCacheSync(): void {}
