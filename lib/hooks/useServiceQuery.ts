import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ServiceContext } from '@/lib/services/serviceContext';

import { useServiceContextLoader } from './useServiceContextLoader';

type DataReader<Data> = (context: ServiceContext) => Data | Promise<Data>;

export function useServiceQuery<Data>(
  queryKey: QueryKey,
  readData: DataReader<Data>,
  options?: Pick<UseQueryOptions<Data>, 'staleTime' | 'placeholderData'>,
): UseQueryResult<Data> {
  const loadContext = useServiceContextLoader();
  return useQuery({ queryKey, queryFn: async () => readData(await loadContext()), ...options });
}

/** Reads once per mount. A form starts from a snapshot, so no later read can replace its input. */
export function useServiceSnapshot<Data>(
  queryKey: QueryKey,
  readData: DataReader<Data>,
): UseQueryResult<Data> {
  return useServiceQuery(queryKey, readData, { staleTime: 'static' });
}
