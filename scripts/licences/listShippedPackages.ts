import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { dependencies } from '@/package.json';
import type { Bundle } from '@/scripts/exportBundles';

const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));
const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});
const manifestSchema = z.object({ name: z.string(), version: z.string() });

/** Returns the directory of the innermost package that contains `source`, a source map path. */
export function findPackageDirectory(source: string): string | undefined {
  return /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
}

function runAutolinking(command: string, platform: string): unknown {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/autolinking', command, `--platform=${platform}`, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function listAutolinkedDirectories(platform: string): string[] {
  const expoModules = expoModulesSchema.parse(runAutolinking('search', platform));
  const config = reactNativeConfigSchema.parse(runAutolinking('react-native-config', platform));
  return [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(config.dependencies).map(({ root }) => root),
  ];
}

function readPackageId(directory: string): string {
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const { name, version } = manifestSchema.parse(JSON.parse(manifestText));
  return `${name}@${version}`;
}

/**
 * Returns `name@version` of each direct, bundled or autolinked package. The production dependency
 * tree would also include Expo's build tools, some of which depend on the CPU architecture.
 */
export function listShippedPackages(bundles: Bundle[]): string[] {
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...bundles.flatMap(({ sources }) =>
      sources.flatMap((source) => findPackageDirectory(source) ?? []),
    ),
    ...bundles.flatMap(({ platform }) => listAutolinkedDirectories(platform)),
  ]);
  return [...new Set([...directories].map(readPackageId))].sort();
}
