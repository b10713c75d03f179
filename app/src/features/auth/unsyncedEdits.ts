import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useEditCounts = create<Record<string, number>>(() => ({}));

/** Adds `editCount` to the sign-out warning. Call it from a hook that stays mounted, in `BackgroundTasks`. */
export function useReportUnsyncedEdits(editCount: number): void {
  const reporterId = useId();
  useEffect(() => {
    useEditCounts.setState({ [reporterId]: editCount });
    return () => useEditCounts.setState({ [reporterId]: 0 });
  }, [reporterId, editCount]);
}

export function countUnsyncedEdits(): number {
  return Object.values(useEditCounts.getState()).reduce((sum, editCount) => sum + editCount, 0);
}
