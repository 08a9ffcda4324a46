/** Rejects when `task` has not settled after `timeoutMs`. The task itself continues. */
export function withTimeout<Result>(
  operationName: string,
  timeoutMs: number,
  task: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`${operationName} exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    void task.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
