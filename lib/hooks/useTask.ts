import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

export interface Task<Input, Result> {
  /** Does nothing while a run is pending. `onSuccess` is dropped if the component has unmounted. */
  runTask: (input: Input, onSuccess?: (result: Result) => void) => void;
  resetTask: () => void;
  result: Result | undefined;
  error: Error | null;
  isPending: boolean;
  isSuccess: boolean;
}

/** Tracks an asynchronous user action, and makes a double tap run it once. */
export function useTask<Input = void, Result = void>(
  mutationFn: (input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'scope' | 'onSettled'>,
): Task<Input, Result> {
  const { mutate, reset, data, error, isPending, isSuccess } = useMutation({
    mutationFn,
    ...options,
  });
  // `isPending` changes only with the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  const runTask = useCallback<Task<Input, Result>['runTask']>(
    (input, onSuccess) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      mutate(input, {
        onSuccess: (result) => onSuccess?.(result),
        onSettled: () => {
          isRunningRef.current = false;
        },
      });
    },
    [mutate],
  );

  const resetTask = useCallback(() => {
    isRunningRef.current = false;
    reset();
  }, [reset]);

  return { runTask, resetTask, result: data, error, isPending, isSuccess };
}

/** Calls `onResult` after the render that shows the success, in which a discard guard is lifted. */
export function useTaskResult<Result>(
  { result }: Pick<Task<never, Result>, 'result'>,
  onResult: (result: Result) => void,
): void {
  const handleResult = useEffectEvent(onResult);
  useEffect(() => {
    if (result !== undefined) {
      handleResult(result);
    }
  }, [result]);
}
