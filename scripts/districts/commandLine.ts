import { resolve } from 'node:path';

/** npm runs a script in the project root and keeps the caller's directory in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Runs `command` with the arguments of the process, and prints a failure without its stack. */
export function runCommand(command: (commandArguments: string[]) => void): void {
  try {
    command(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
