/** For follow-up work that must not fail a committed write, and that the next launch repeats. */
export async function ignoreFailure(task: Promise<unknown>): Promise<void> {
  await Promise.allSettled([task]);
}
