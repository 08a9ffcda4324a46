import type { Dependencies } from '@/lib/dependencies';

/** For work whose failure must not fail its caller: logs a rejection of `task` and returns null. */
export async function logFailure<Result>(
  { logError }: Pick<Dependencies, 'logError'>,
  operationName: string,
  task: Promise<Result>,
): Promise<Result | null> {
  try {
    return await task;
  } catch (error) {
    logError(operationName, error);
    return null;
  }
}
