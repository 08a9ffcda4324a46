import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

export const CACHE_DIRECTORY = '.cache/districts';

/** Reads a file of an npm package without installing it. The first call downloads the archive. */
export function readPackageFile(
  { name, version }: { name: string; version: string },
  path: string,
): string {
  const archiveName = `${name}-${version}.tgz`;
  const options = { cwd: CACHE_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity } as const;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  if (!existsSync(join(CACHE_DIRECTORY, archiveName))) {
    execFileSync('npm', ['pack', '--quiet', `${name}@${version}`], options);
  }
  return execFileSync('tar', ['-xzOf', archiveName, `package/${path}`], options);
}
