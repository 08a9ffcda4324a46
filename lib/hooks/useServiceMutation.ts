import { useQueryClient } from '@tanstack/react-query';

import type { ServiceContext } from '@/lib/services/serviceContext';

import { useServiceContextLoader } from './useServiceContextLoader';
import { useTask, type Task } from './useTask';

/** Runs a service that writes. Writes run one at a time, and each invalidates all queries. */
export function useServiceMutation<Input = void, Result = void>(
  writeData: (context: ServiceContext, input: Input) => Result | Promise<Result>,
): Task<Input, Result> {
  const loadContext = useServiceContextLoader();
  const queryClient = useQueryClient();
  return useTask(async (input: Input) => writeData(await loadContext(), input), {
    scope: { id: 'journal' },
    onSettled: () => queryClient.invalidateQueries(),
  });
}
