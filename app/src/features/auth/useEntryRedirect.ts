export function useEntryRedirect(): void {}
