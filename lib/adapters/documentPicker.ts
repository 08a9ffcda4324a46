import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/lib/dependencies';

// An Android provider reports the type that the sender declared. Windows and mail clients differ.
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickDocument(): Promise<string | null> {
  // Random access needs a local copy, since a provider's stream may not be seekable.
  const result = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: true });
  return result.assets?.[0]?.uri ?? null;
}

export const documentPicker: DocumentPicker = { pickDocument };
