import { strFromU8, strToU8 } from 'fflate';

import type { RandomAccessReader } from '@/lib/dependencies';

import { assertArchiveLimits } from './archiveLimits';
import { BackupError } from './backupError';
import { parseManifest, serializeManifest, type Manifest } from './manifest';
import { readZipEntry } from './readZipEntry';
import { listZipEntries } from './zipDirectory';
import type { ZipWriter } from './zipWriter';

const MANIFEST_NAME = 'journal.json';
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export interface BackupArchive {
  manifest: Manifest;
  /** Rejects when the image is missing or corrupted. */
  readImage: (imageId: string) => Promise<Uint8Array>;
}

function getImageEntryName(imageId: string): string {
  return `photos/${imageId}.jpg`;
}

function isUnsafePath(path: string): boolean {
  return /^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..');
}

export function isJpeg(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export function addImageEntry(zipWriter: ZipWriter, imageId: string, bytes: Uint8Array): void {
  zipWriter.addStoredEntry(getImageEntryName(imageId), bytes);
}

export function addManifestEntry(zipWriter: ZipWriter, manifest: Manifest): void {
  zipWriter.addDeflatedEntry(MANIFEST_NAME, strToU8(serializeManifest(manifest)));
}

/** Entries that the manifest does not refer to, such as `__MACOSX`, are never read. */
export async function readBackupArchive(reader: RandomAccessReader): Promise<BackupArchive> {
  const entries = await listZipEntries(reader);
  const manifestEntry = entries.find(({ name }) => name.split('/').pop() === MANIFEST_NAME);
  if (!manifestEntry) {
    throw new BackupError('foreignFile', `Entry ${MANIFEST_NAME} is missing`);
  }
  const unsafeEntry = entries.find(({ name }) => isUnsafePath(name));
  if (unsafeEntry) {
    throw new BackupError('unsafePath', `Entry ${unsafeEntry.name} leaves its directory`);
  }
  assertArchiveLimits(
    reader.byteLength,
    entries.map(({ size }) => size),
  );

  // Zipping an extracted backup again usually adds an enclosing directory.
  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  async function readImage(imageId: string): Promise<Uint8Array> {
    const entry = entriesByName.get(rootDirectory + getImageEntryName(imageId));
    const bytes = entry && (await readZipEntry(reader, entry));
    if (!bytes || !isJpeg(bytes)) {
      throw new BackupError('corrupted', `The archive has no JPEG for imageId ${imageId}`);
    }
    return bytes;
  }

  const manifest = parseManifest(strFromU8(await readZipEntry(reader, manifestEntry)));
  return { manifest, readImage };
}
