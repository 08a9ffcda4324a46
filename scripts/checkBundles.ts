// Exports the iOS and Android release bundles and fails unless both are Hermes bytecode that is
// free of development code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleErrors } from './findBundleErrors';

const OUTPUT_DIRECTORY = '.cache/bundles';
const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export',
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      `--output-dir=${OUTPUT_DIRECTORY}`,
      '--source-maps',
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readOutputFile(relativePath).toString());
}

exportBundles();
const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));
  const errors = findBundleErrors(readOutputFile(bundlePath), sources);
  if (errors.length > 0) {
    console.error(errors.map((error) => `${platform}: ${error}`).join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`${platform}: Hermes bytecode, ${sources.length} sources, no development code`);
  }
}
