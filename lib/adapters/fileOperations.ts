import type { Directory, File } from 'expo-file-system';

/** Much of expo-file-system is synchronous. This turns its exceptions into rejections. */
export function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export async function moveFile(source: File, destination: File): Promise<void> {
  createParentDirectory(destination);
  await source.move(destination, { overwrite: true });
}
