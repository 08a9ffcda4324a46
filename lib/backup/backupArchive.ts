import { strFromU8, strToU8 } from 'fflate';

import type { RandomAccessReader } from '@/lib/dependencies';

import { assertArchiveLimits, isAllowedEntrySize } from './archiveLimits';
import { BackupError } from './backupError';
import { listImageIds, parseManifest, serializeManifest, type Manifest } from './manifest';
import { readZipEntry } from './readZipEntry';
import { listZipEntries, type ZipEntry } from './zipDirectory';
import type { ZipWriter } from './zipWriter';

export const BACKUP_NAME_PREFIX = 'tickmark-backup';

const MANIFEST_NAME = 'journal.json';
/** Also matches the names that file managers give a second file: `journal 2.json`, `journal (1).json`. */
const MANIFEST_NAME_PATTERN = /^journal( \d+| ?\(\d+\))?\.json$/;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export interface BackupArchive {
  manifest: Manifest;
  /** Returns null when the image is missing or damaged. */
  readImage: (imageId: string) => Promise<Uint8Array | null>;
}

function getImageEntryName(imageId: string): string {
  return `photos/${imageId}.jpg`;
}

function getFileName({ name }: ZipEntry): string {
  return name.slice(name.lastIndexOf('/') + 1);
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

function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, secondEntry] = entries.filter((candidate) =>
    MANIFEST_NAME_PATTERN.test(getFileName(candidate)),
  );
  if (secondEntry) {
    throw new BackupError('multipleBackups', `Entry ${MANIFEST_NAME} occurs more than once`);
  }
  if (!entry) {
    const hasNestedBackup = entries
      .map(getFileName)
      .some((fileName) => fileName.startsWith(BACKUP_NAME_PREFIX) && fileName.endsWith('.zip'));
    throw new BackupError(
      hasNestedBackup ? 'nestedBackup' : 'foreignFile',
      `Entry ${MANIFEST_NAME} is missing`,
    );
  }
  return entry;
}

/** An error of `reader` is not damage, so it still rejects. */
async function readImageEntry(
  reader: RandomAccessReader,
  entry: ZipEntry,
): Promise<Uint8Array | null> {
  try {
    const bytes = await readZipEntry(reader, entry);
    return isJpeg(bytes) ? bytes : null;
  } catch (error) {
    if (error instanceof BackupError) {
      return null;
    }
    throw error;
  }
}

/** Entries that the manifest does not refer to, such as `__MACOSX`, are neither read nor limited. */
async function readBackupArchive(reader: RandomAccessReader): Promise<BackupArchive> {
  const entries = await listZipEntries(reader);
  const manifestEntry = findManifestEntry(entries);
  const unsafeEntry = entries.find(({ name }) => isUnsafePath(name));
  if (unsafeEntry) {
    throw new BackupError('unsafePath', `Entry ${unsafeEntry.name} leaves its directory`);
  }
  const manifest = parseManifest(strFromU8(await readZipEntry(reader, manifestEntry)));

  // Zipping an extracted backup again usually adds an enclosing directory.
  const rootDirectory = manifestEntry.name.slice(0, -getFileName(manifestEntry).length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const entriesByImageId = new Map<string, ZipEntry>();
  for (const imageId of listImageIds(manifest.bites)) {
    const entry = entriesByName.get(rootDirectory + getImageEntryName(imageId));
    if (entry && isAllowedEntrySize(entry.size)) {
      entriesByImageId.set(imageId, entry);
    }
  }
  assertArchiveLimits(
    reader.byteLength,
    [manifestEntry, ...entriesByImageId.values()].map(({ size }) => size),
  );

  async function readImage(imageId: string): Promise<Uint8Array | null> {
    const entry = entriesByImageId.get(imageId);
    return entry ? readImageEntry(reader, entry) : null;
  }

  return { manifest, readImage };
}

/** Validates the zip directory and the manifest, runs `processArchive`, and closes `reader`. */
export async function readBackupFile<Result>(
  reader: RandomAccessReader,
  processArchive: (archive: BackupArchive) => Promise<Result>,
): Promise<Result> {
  try {
    return await processArchive(await readBackupArchive(reader));
  } finally {
    reader.closeFile();
  }
}
