import { Directory, File } from 'expo-file-system';

import type { DirectoryPicker, PickedDirectory } from '@/lib/dependencies';

import { deleteIfExists } from './fileOperations';

/** The picker rejects on cancellation, with the first code on iOS and the second on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/**
 * Uses no file handle, because Android's garbage collector can close the descriptor of one that
 * has a content URI. Such a URI cannot be built from a name, so a second listing finds the copy.
 */
async function saveVerifiedCopy(source: File, directory: Directory): Promise<void> {
  const earlierUris = new Set(directory.list().map(({ uri }) => uri));

  function listNewFiles(): File[] {
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .filter(({ uri }) => !earlierUris.has(uri));
  }

  try {
    await source.copy(directory);
    // `md5` is null for a file that cannot be read.
    const expectedMd5 = source.md5;
    if (expectedMd5 === null || !listNewFiles().some(({ md5 }) => md5 === expectedMd5)) {
      throw new Error(`directory has no new file with expectedMd5 ${expectedMd5}`);
    }
  } catch (error) {
    listNewFiles()
      .filter(({ uri }) => uri.endsWith(source.name))
      .forEach(deleteIfExists);
    throw error;
  }
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { saveVerifiedCopy: (uri) => saveVerifiedCopy(new File(uri), directory) };
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const directoryPicker: DirectoryPicker = { pickDirectory };
