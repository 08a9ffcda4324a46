import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = '.cache/bundles';

const PLATFORMS = ['ios', 'android'] as const;

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  bytecode: Buffer;
  /** The paths in the source map, which start at the project root. */
  sources: string[];
}

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readOutputFile(relativePath).toString());
}

/** Exports the release bundle of each platform. */
export function exportBundles(): Bundle[] {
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
  const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));

  return PLATFORMS.map((platform) => {
    const bundlePath = fileMetadata[platform].bundle;
    const { sources } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`));
    return { platform, bytecode: readOutputFile(bundlePath), sources };
  });
}
