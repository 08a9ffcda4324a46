import { resolve } from 'node:path';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/**
 * Calls `command` with the command-line arguments as absolute paths, one for each of `argumentNames`.
 * A failure prints its message without a stack trace.
 */
export function runCommand(
  scriptName: string,
  argumentNames: string[],
  command: (...paths: string[]) => void | Promise<void>,
): void {
  // npm runs a script in the project root and passes the user's working directory as INIT_CWD.
  const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  if (paths.length !== argumentNames.length) {
    console.error(`Usage: npm run ${scriptName} -- ${argumentNames.join(' ')}`);
    process.exit(2);
  }
  Promise.resolve()
    .then(() => command(...paths))
    .catch((error: unknown) => {
      console.error(getErrorMessage(error));
      process.exit(1);
    });
}
