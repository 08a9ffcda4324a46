import { QueryClient } from '@tanstack/react-query';

/** All data is local: nothing waits for a network, and a result stays fresh until a write. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
