import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';

/** The props of a list whose pull reloads the queries under `queryKey`. A background reload shows no spinner. */
export function usePullToRefresh(queryKey: QueryKey): { refreshing: boolean; onRefresh(): void } {
  const queryClient = useQueryClient();
  const { isPending, mutate } = useMutation({
    mutationFn: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
