import { getErrorReason } from '@kinroam/domain/callable';
import { MINUTE_MS, SECOND_MS } from '@kinroam/domain/time';
import { onlineManager, QueryClient } from '@tanstack/react-query';

export const RECOVERY_INTERVAL_MS = 30 * SECOND_MS;

/** A server's recovery raises no event, so a mounted query that could not reach it polls until it does. */
export function getRecoveryInterval({ state: { error } }: { state: { error: unknown } }): number | false {
  const hasServerFailed = ['unreachable', 'timeout'].includes(getErrorReason(error));
  return hasServerFailed && onlineManager.isOnline() && RECOVERY_INTERVAL_MS;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and the screen says so; by default it would stay pending.
      queries: {
        staleTime: MINUTE_MS,
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchInterval: getRecoveryInterval,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
