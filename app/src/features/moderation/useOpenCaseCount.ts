import { useQueueCounts } from './moderationQueries';

/** Zero for anybody but a moderator. */
export function useOpenCaseCount(): number {
  return Object.values(useQueueCounts()).reduce((sum, count) => sum + count, 0);
}
