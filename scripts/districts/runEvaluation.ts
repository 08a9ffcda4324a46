import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { runCommand } from '@/scripts/command';

/** Runs a command that writes OUTPUT.csv. `evaluateFile` returns its header and rows. */
export function runEvaluation(
  scriptName: string,
  inputName: string,
  evaluateFile: (inputPath: string) => string[][],
): void {
  runCommand(scriptName, [inputName, 'OUTPUT.csv'], (inputPath, outputPath) => {
    if (inputPath === outputPath) {
      throw new Error(`OUTPUT.csv would overwrite ${inputName}: ${inputPath}`);
    }
    const records = evaluateFile(inputPath);
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, stringify(records));
    console.log(`Wrote ${records.length - 1} rows to ${outputPath}`);
  });
}
