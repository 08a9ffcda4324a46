import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/lib/dependencies';

import { deleteIfExists, moveFile } from './fileOperations';
import { PICKED_DOCUMENT_DIRECTORY } from './temporaryStorage';

// An Android provider reports the type that the sender declared. Windows and mail clients differ.
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function moveToCache(uri: string): Promise<string> {
  const destination = new File(Paths.cache, PICKED_DOCUMENT_DIRECTORY, `${randomUUID()}.zip`);
  try {
    await moveFile(new File(uri), destination);
  } catch (error) {
    deleteIfExists(new File(uri));
    throw error;
  }
  return destination.uri;
}

/**
 * Android needs a copy, since a provider's stream may not be seekable. iOS always makes one in the
 * app's tmp directory, which `copyToCacheDirectory` would duplicate and leave behind.
 */
async function pickDocument(): Promise<string | null> {
  const copyToCacheDirectory = Platform.OS === 'android';
  const result = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory });
  const uri = result.assets?.[0]?.uri;
  if (uri === undefined) {
    return null;
  }
  return copyToCacheDirectory ? uri : moveToCache(uri);
}

export const documentPicker: DocumentPicker = { pickDocument };
