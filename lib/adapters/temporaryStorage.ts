import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ExportFileWriter, RandomAccessReader, TemporaryStorage } from '@/lib/dependencies';

import { deleteIfExists, moveFile, runAsPromise } from './fileOperations';

const EXPORT_DIRECTORY = 'Exports';
export const PICKED_DOCUMENT_DIRECTORY = 'DocumentPicker';

// The cache root is not cleared: expo-asset keeps the fonts and the model there while the app runs.
const USER_DATA_DIRECTORIES = [
  'Camera',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  EXPORT_DIRECTORY,
  PICKED_DOCUMENT_DIRECTORY,
];

function resolveExportFile(fileName: string): File {
  return new File(Paths.cache, EXPORT_DIRECTORY, fileName);
}

function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}

/** Ignores a `uri` outside the cache directory, such as a saved photo or a library original. */
function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri)) {
    deleteIfExists(file);
  }
}

function openReader(uri: string): RandomAccessReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteLength: file.size,
    readRange: (offset, length) =>
      runAsPromise(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    closeFile: () => handle.close(),
  };
}

function createExportFile(fileName: string): ExportFileWriter {
  const file = resolveExportFile(fileName);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    closeFile: () => {
      handle.close();
      return file.uri;
    },
  };
}

async function moveToExports(uri: string, fileName: string): Promise<string> {
  const destination = resolveExportFile(fileName);
  await moveFile(new File(uri), destination);
  return destination.uri;
}

async function deleteAllFiles(): Promise<void> {
  USER_DATA_DIRECTORIES.forEach(deleteCacheDirectory);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const temporaryStorage: TemporaryStorage = {
  readFile: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  openReader,
  deleteFile: (uri) => runAsPromise(() => deleteCachedFile(uri)),
  createExportFile,
  moveToExports,
  deleteExports: () => runAsPromise(() => deleteCacheDirectory(EXPORT_DIRECTORY)),
  deleteAllFiles,
};
