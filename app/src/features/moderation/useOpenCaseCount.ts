export function useOpenCaseCount(): number {
  return 0;
}
