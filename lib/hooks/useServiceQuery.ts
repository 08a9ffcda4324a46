import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { ServiceContext } from '@/lib/services/serviceContext';

import { useServiceContext } from './useServiceContext';

export function useServiceQuery<Data>(
  queryKey: QueryKey,
  readData: (context: ServiceContext) => Data | Promise<Data>,
): UseQueryResult<Data> {
  const loadContext = useServiceContext();
  return useQuery({ queryKey, queryFn: async () => readData(await loadContext()) });
}

/** Reads once per mount. A form starts from a snapshot, so no later read can replace its input. */
export function useServiceSnapshot<Data>(
  queryKey: QueryKey,
  readData: (context: ServiceContext) => Data | Promise<Data>,
): UseQueryResult<Data> {
  const loadContext = useServiceContext();
  return useQuery({
    queryKey,
    queryFn: async () => readData(await loadContext()),
    staleTime: 'static',
  });
}
