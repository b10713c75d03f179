const MIN_REPORT_INTERVAL_MS = 2_000;

/** Receives one line of status text. Commands pass `console.error`, which keeps stdout for data. */
export type Logger = (message: string) => void;

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** Returns a function that logs "`label`: 500 of 2,000", at most once per `MIN_REPORT_INTERVAL_MS`. */
export function createProgressReporter(
  log: Logger,
  label: string,
  totalCount?: number,
): (completedCount: number) => void {
  const suffix = totalCount === undefined ? '' : ` of ${formatCount(totalCount)}`;
  let lastReportTime = Date.now();
  return (completedCount) => {
    if (Date.now() - lastReportTime < MIN_REPORT_INTERVAL_MS) return;
    lastReportTime = Date.now();
    log(`${label}: ${formatCount(completedCount)}${suffix}`);
  };
}
