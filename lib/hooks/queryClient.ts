import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Dependencies } from '@/lib/dependencies';

/** A pending mutation without observers restarts its timer, so 0 would be a busy loop. */
const MUTATION_GC_TIME_MS = 1000;

/** All data is local: nothing waits for a network, and a result stays fresh until a write. */
export function createQueryClient(logError: Dependencies['logError']): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logError(`query ${String(queryKey[0])}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError('mutation', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
