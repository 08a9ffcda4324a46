import { useQueryClient } from '@tanstack/react-query';

import type { RecoveryContext } from '@/lib/services/storedJournal';

import { useRecoveryContext } from './useRecoveryContext';
import { useTask, type Task } from './useTask';

/** Runs a write that needs no open database. Writes run one at a time, and each invalidates all queries. */
export function useRecoveryMutation<Input = void, Result = void>(
  writeData: (context: RecoveryContext, input: Input) => Promise<Result>,
): Task<Input, Result> {
  const context = useRecoveryContext();
  const queryClient = useQueryClient();
  return useTask((input: Input) => writeData(context, input), {
    scope: { id: 'journal' },
    onSettled: () => queryClient.invalidateQueries(),
  });
}
