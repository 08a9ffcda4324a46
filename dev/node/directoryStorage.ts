// Photo and cache storage on real directories. A URI is an absolute path.
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type {
  PhotoStorage,
  PickedDirectory,
  RandomAccessReader,
  TemporaryStorage,
} from '@/lib/dependencies';
import { PHOTO_DIRECTORY } from '@/lib/domain/storagePaths';

/** Creates the parent directory of `path` and returns `path`. */
export function preparePath(path: string): string {
  fs.mkdirSync(dirname(path), { recursive: true });
  return path;
}

export function createDirectoryPhotoStorage(documentDirectory: string): PhotoStorage {
  function resolveUri(path: string): string {
    return join(documentDirectory, path);
  }

  fs.mkdirSync(resolveUri(PHOTO_DIRECTORY), { recursive: true });
  return {
    resolveUri,
    importFile: async (temporaryUri, path) => fs.renameSync(temporaryUri, resolveUri(path)),
    writeFile: async (path, bytes) => fs.writeFileSync(resolveUri(path), bytes),
    readFile: async (path) => new Uint8Array(fs.readFileSync(resolveUri(path))),
    deleteFile: async (path) => fs.rmSync(resolveUri(path), { force: true }),
    listPaths: async () =>
      fs.readdirSync(resolveUri(PHOTO_DIRECTORY)).map((name) => `${PHOTO_DIRECTORY}/${name}`),
  };
}

function openReader(uri: string): RandomAccessReader {
  const descriptor = fs.openSync(uri, 'r');
  return {
    byteLength: fs.fstatSync(descriptor).size,
    readRange: async (offset, length) => {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    closeFile: () => fs.closeSync(descriptor),
  };
}

export function createDirectoryTemporaryStorage(cacheDirectory: string): TemporaryStorage {
  const exportDirectory = join(cacheDirectory, 'exports');
  return {
    openReader,
    readFile: async (uri) => new Uint8Array(fs.readFileSync(uri)),
    readBase64: async (uri) => fs.readFileSync(uri, 'base64'),
    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),
    createExportFile: (fileName) => {
      const uri = preparePath(join(exportDirectory, fileName));
      const descriptor = fs.openSync(uri, 'w');
      return {
        appendBytes: (bytes) => fs.appendFileSync(descriptor, bytes),
        closeFile: () => {
          fs.closeSync(descriptor);
          return uri;
        },
      };
    },
    moveToExports: async (uri, fileName) => {
      const exportUri = preparePath(join(exportDirectory, fileName));
      fs.renameSync(uri, exportUri);
      return exportUri;
    },
    deleteExports: async () => fs.rmSync(exportDirectory, { recursive: true, force: true }),
    deleteAllFiles: async () => fs.rmSync(cacheDirectory, { recursive: true, force: true }),
  };
}

export function createPickedDirectory(directory: string): PickedDirectory {
  return {
    saveVerifiedCopy: async (uri) =>
      fs.copyFileSync(uri, join(directory, basename(uri)), fs.constants.COPYFILE_EXCL),
  };
}
