import type { ServiceContext } from '@/lib/services/serviceContext';

import { useRecoveryMutation } from './useRecoveryMutation';
import { useServiceContextLoader } from './useServiceContextLoader';
import type { Task } from './useTask';

/** Runs a service that writes. Writes run one at a time, and each invalidates all queries. */
export function useServiceMutation<Input = void, Result = void>(
  writeData: (context: ServiceContext, input: Input) => Result | Promise<Result>,
): Task<Input, Result> {
  const loadContext = useServiceContextLoader();
  return useRecoveryMutation(async (_, input: Input) => writeData(await loadContext(), input));
}
