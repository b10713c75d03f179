export function formatRetryTime(_retryAt: number | null): string {
  return '';
}
