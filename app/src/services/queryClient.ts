import { MINUTE_MS } from '@kinroam/domain/time';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and the screen says so; by default it would stay pending.
      queries: { staleTime: MINUTE_MS, retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
