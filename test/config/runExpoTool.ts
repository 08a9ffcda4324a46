import { execFileSync } from 'node:child_process';

/** Runs a command-line tool of the expo package offline and parses its JSON output. */
export function runExpoTool(toolName, toolArguments) {
  const output = execFileSync(
    process.execPath,
    [`node_modules/expo/bin/${toolName}`, ...toolArguments, '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output);
}
