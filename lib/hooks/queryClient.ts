import { QueryClient } from '@tanstack/react-query';

/** A pending mutation without observers restarts its timer, so 0 would be a busy loop. */
const MUTATION_GC_TIME_MS = 1000;

/** All data is local: nothing waits for a network, and a result stays fresh until a write. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
