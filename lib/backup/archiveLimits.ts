import { BackupError } from './backupError';

// These limits also keep an archive within the zip format without Zip64.
const MAX_ARCHIVE_BYTES = 2e9;
const MAX_ENTRY_BYTES = 32e6;
const MAX_ENTRY_COUNT = 60_000;
/** JPEG data barely compresses, so only the manifest may expand further than this. */
const MAX_EXPANSION_RATIO = 2;

export const BACKUP_SIZE_LIMITS = {
  gigabytes: MAX_ARCHIVE_BYTES / 1e9,
  megabytes: MAX_ENTRY_BYTES / 1e6,
};

function assertAtMost(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new BackupError('oversized', `${name} is ${value}, expected at most ${limit}`);
  }
}

export function assertArchiveSize(archiveSize: number): void {
  assertAtMost('archiveSize', archiveSize, MAX_ARCHIVE_BYTES);
}

export function isAllowedEntrySize(entrySize: number): boolean {
  return entrySize <= MAX_ENTRY_BYTES;
}

/** Bounds every buffer that is allocated for a size that the archive declares. */
export function assertEntrySize(entrySize: number): void {
  assertAtMost('entrySize', entrySize, MAX_ENTRY_BYTES);
}

/** Saving and restoring both call this. `entrySizes` are uncompressed sizes in bytes. */
export function assertArchiveLimits(archiveSize: number, entrySizes: number[]): void {
  assertArchiveSize(archiveSize);
  assertAtMost('entrySizes.length', entrySizes.length, MAX_ENTRY_COUNT);
  entrySizes.forEach(assertEntrySize);
  assertAtMost(
    'The sum of entrySizes',
    entrySizes.reduce((sum, size) => sum + size, 0),
    MAX_ENTRY_BYTES + MAX_EXPANSION_RATIO * archiveSize,
  );
}
