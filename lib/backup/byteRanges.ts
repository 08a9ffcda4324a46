import type { RandomAccessReader } from '@/lib/dependencies';

import { assertEntrySize } from './archiveLimits';
import { BackupError } from './backupError';

/** Validates `offset` and `length`, which come from the archive, before it allocates a buffer. */
export async function readBytes(
  reader: RandomAccessReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > reader.byteLength) {
    throw new BackupError(
      'corrupted',
      `offset ${offset} and length ${length} exceed byteLength ${reader.byteLength}`,
    );
  }
  assertEntrySize(length);
  return reader.readRange(offset, length);
}

export async function readView(
  reader: RandomAccessReader,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = await readBytes(reader, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
