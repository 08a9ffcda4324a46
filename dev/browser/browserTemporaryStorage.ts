import type { TemporaryStorage } from '@/lib/dependencies';

import { createBlobUri, getBlob, revokeBlobUri } from './blobUrls';

const temporaryUris: string[] = [];
const exportUris: string[] = [];

export function createTemporaryFile(blob: Blob): string {
  const uri = createBlobUri(blob);
  temporaryUris.push(uri);
  return uri;
}

function createExport(blob: Blob, fileName: string): string {
  const uri = createTemporaryFile(new File([blob], fileName, { type: blob.type }));
  exportUris.push(uri);
  return uri;
}

export const browserTemporaryStorage: TemporaryStorage = {
  readFile: async (uri) => getBlob(uri).bytes(),
  readBase64: async (uri) => (await getBlob(uri).bytes()).toBase64(),
  openReader: (uri) => ({
    byteLength: getBlob(uri).size,
    readRange: (offset, length) =>
      getBlob(uri)
        .slice(offset, offset + length)
        .bytes(),
    closeFile: () => undefined,
  }),
  deleteFile: async (uri) => revokeBlobUri(uri),
  createExportFile: (fileName) => {
    const chunks: BlobPart[] = [];
    return {
      appendBytes: (bytes) => {
        chunks.push(bytes.slice());
      },
      closeFile: () => createExport(new Blob(chunks), fileName),
    };
  },
  moveToExports: async (uri, fileName) => createExport(getBlob(uri), fileName),
  deleteExports: async () => exportUris.splice(0).forEach(revokeBlobUri),
  deleteAllFiles: async () => temporaryUris.splice(0).forEach(revokeBlobUri),
};
