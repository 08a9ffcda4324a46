import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { assertArchiveLimits, assertArchiveSize } from './archiveLimits';

export interface ZipWriter {
  addStoredEntry: (name: string, bytes: Uint8Array) => void;
  addDeflatedEntry: (name: string, bytes: Uint8Array) => void;
  finishArchive: () => void;
}

/** Passes each entry to `appendBytes` at once and retains none of its content. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => void): ZipWriter {
  const entrySizes: number[] = [];
  let archiveSize = 0;

  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    archiveSize += chunk.length;
    assertArchiveSize(archiveSize);
    appendBytes(chunk);
  });

  function addEntry(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): void {
    entrySizes.push(bytes.length);
    zip.add(entry);
    entry.push(bytes, true);
  }

  return {
    addStoredEntry: (name, bytes) => addEntry(new ZipPassThrough(name), bytes),
    addDeflatedEntry: (name, bytes) => addEntry(new ZipDeflate(name), bytes),
    finishArchive: () => {
      zip.end();
      assertArchiveLimits(archiveSize, entrySizes);
    },
  };
}
