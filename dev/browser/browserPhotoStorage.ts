import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { PhotoStorage } from '@/lib/dependencies';

import { createBlobUri, getBlob, revokeBlobUri } from './blobUrls';

const MISSING_FILE_URI = 'data:,';

const photoStore = createStore('photos', 'files');
const urisByPath = new Map<string, string>();

function resolveUri(path: string): string {
  return urisByPath.get(path) ?? MISSING_FILE_URI;
}

async function storeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, photoStore);
  urisByPath.set(path, createBlobUri(blob));
}

export async function loadStoredPhotos(): Promise<void> {
  for (const [path, blob] of await entries<string, Blob>(photoStore)) {
    urisByPath.set(path, createBlobUri(blob));
  }
}

export function clearStoredPhotos(): Promise<void> {
  return clear(photoStore);
}

export const browserPhotoStorage: PhotoStorage = {
  resolveUri,
  importFile: (temporaryUri, path) => storeBlob(path, getBlob(temporaryUri)),
  writeFile: (path, bytes) => storeBlob(path, new Blob([bytes.slice()], { type: 'image/jpeg' })),
  readFile: async (path) => getBlob(resolveUri(path)).bytes(),
  deleteFile: async (path) => {
    revokeBlobUri(resolveUri(path));
    urisByPath.delete(path);
    await del(path, photoStore);
  },
  listPaths: async () => [...urisByPath.keys()],
};
