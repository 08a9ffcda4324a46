import { File, Paths } from 'expo-file-system';

import type { DatabaseFiles } from '@/lib/dependencies';
import { JOURNAL_DIRECTORY } from '@/lib/domain/storagePaths';

import { deleteIfExists, runAsPromise } from './fileOperations';
import { closeDatabase } from './openDatabase';

function resolveFile(fileName: string): File {
  return new File(Paths.document, JOURNAL_DIRECTORY, fileName);
}

/** `deleteDatabaseAsync` leaves the rollback journal, which SQLite would apply to the next file. */
async function deleteFile(fileName: string): Promise<void> {
  await closeDatabase(fileName);
  deleteIfExists(resolveFile(fileName));
  deleteIfExists(resolveFile(`${fileName}-journal`));
}

/** `File.rename` copies on Android 7, whereas `move` renames. */
async function renameFile(fileName: string, newFileName: string): Promise<void> {
  await closeDatabase(fileName);
  await resolveFile(fileName).move(resolveFile(newFileName));
}

export const databaseFiles: DatabaseFiles = {
  hasFile: (fileName) => runAsPromise(() => resolveFile(fileName).exists),
  deleteFile,
  renameFile,
};
