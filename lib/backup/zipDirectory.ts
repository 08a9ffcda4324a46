// fflate reads a zip either wholly in memory or sequentially, where it has to guess the end of a
// streamed stored entry. The central directory has the exact ranges. Field offsets follow sections
// 4.3.12 and 4.3.16 of the zip specification (APPNOTE.TXT).
import { strFromU8 } from 'fflate';

import type { RandomAccessReader } from '@/lib/dependencies';

import { assertArchiveSize } from './archiveLimits';
import { BackupError } from './backupError';
import { readView } from './byteRanges';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_LENGTH = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTION_FLAG = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as the crc-32 package returns it. */
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

function getSizeField(view: DataView, offset: number): number {
  const value = view.getUint32(offset, true);
  if (value === ZIP64_PLACEHOLDER) {
    throw new BackupError('unsupportedZip', `The field at offset ${offset} requires Zip64`);
  }
  return value;
}

async function readCentralDirectory(reader: RandomAccessReader): Promise<DataView> {
  const tailLength = Math.min(reader.byteLength, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await readView(reader, reader.byteLength - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD_LENGTH; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      const directoryLength = getSizeField(tail, offset + 12);
      const directoryOffset = getSizeField(tail, offset + 16);
      return readView(reader, directoryOffset, directoryLength);
    }
  }
  const isZip = (await readView(reader, 0, 4)).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  throw new BackupError(isZip ? 'truncated' : 'foreignFile', 'The zip end record is missing');
}

function parseCentralHeader(view: DataView, offset: number): { entry: ZipEntry; length: number } {
  const nameOffset = offset + CENTRAL_HEADER_LENGTH;
  if (
    nameOffset > view.byteLength ||
    view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE ||
    nameOffset + view.getUint16(offset + 28, true) > view.byteLength
  ) {
    throw new BackupError('corrupted', `The central directory has no header at offset ${offset}`);
  }
  const nameLength = view.getUint16(offset + 28, true);
  const extraLength = view.getUint16(offset + 30, true);
  const commentLength = view.getUint16(offset + 32, true);
  const name = strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength));
  return {
    length: CENTRAL_HEADER_LENGTH + nameLength + extraLength + commentLength,
    entry: {
      // Some Windows tools write backslashes.
      name: name.replace(/\\/g, '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTION_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedSize: getSizeField(view, offset + 20),
      size: getSizeField(view, offset + 24),
      headerOffset: getSizeField(view, offset + 42),
    },
  };
}

export async function listZipEntries(reader: RandomAccessReader): Promise<ZipEntry[]> {
  assertArchiveSize(reader.byteLength);
  if (reader.byteLength < END_RECORD_LENGTH) {
    throw new BackupError('foreignFile', `byteLength ${reader.byteLength} is too small for a zip`);
  }
  const directory = await readCentralDirectory(reader);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    const { entry, length } = parseCentralHeader(directory, offset);
    entries.push(entry);
    offset += length;
  }
  return entries;
}
