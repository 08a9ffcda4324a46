/** Writes to the system log. It omits the message, because a database error quotes the bound values. */
export function logError(operationName: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  console.warn(`${operationName} failed with ${errorName}`);
}
