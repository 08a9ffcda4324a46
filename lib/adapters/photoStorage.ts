import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '@/lib/dependencies';
import { PHOTO_DIRECTORY } from '@/lib/domain/storagePaths';

import { createParentDirectory, deleteIfExists, moveFile, runAsPromise } from './fileOperations';

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function writeFile(path: string, bytes: Uint8Array): void {
  const file = resolveFile(path);
  createParentDirectory(file);
  file.write(bytes);
}

function listPaths(): string[] {
  const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
  if (!directory.exists) {
    return [];
  }
  return directory.list().map((entry) => `${PHOTO_DIRECTORY}/${entry.name}`);
}

export const photoStorage: PhotoStorage = {
  importFile: async (temporaryUri, path) => moveFile(new File(temporaryUri), resolveFile(path)),
  writeFile: (path, bytes) => runAsPromise(() => writeFile(path, bytes)),
  readFile: async (path) => resolveFile(path).bytes(),
  deleteFile: (path) => runAsPromise(() => deleteIfExists(resolveFile(path))),
  listPaths: () => runAsPromise(listPaths),
  resolveUri: (path) => resolveFile(path).uri,
};
