import { buf as computeCrc } from 'crc-32';
import { Inflate } from 'fflate';

import type { RandomAccessReader } from '@/lib/dependencies';

import { assertEntrySize } from './archiveLimits';
import { BackupError } from './backupError';
import { readBytes, readView } from './byteRanges';
import type { ZipEntry } from './zipDirectory';

const LOCAL_HEADER_LENGTH = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_LENGTH = 16_384;

function inflateEntry(entry: ZipEntry, input: Uint8Array): Uint8Array {
  const output = new Uint8Array(entry.size);
  let outputLength = 0;
  const stream = new Inflate((chunk) => {
    // Throws a RangeError as soon as the data exceeds the declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let offset = 0; offset < input.length; offset += INFLATE_CHUNK_LENGTH) {
      const endOffset = offset + INFLATE_CHUNK_LENGTH;
      stream.push(input.subarray(offset, endOffset), endOffset >= input.length);
    }
  } catch (error) {
    throw new BackupError('corrupted', `Inflating entry ${entry.name} failed`, error);
  }
  return output;
}

/** The local header's extra field can differ in length from the one in the central directory. */
async function findDataOffset(reader: RandomAccessReader, entry: ZipEntry): Promise<number> {
  const header = await readView(reader, entry.headerOffset, LOCAL_HEADER_LENGTH);
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER_LENGTH + nameLength + extraLength;
}

/** Returns the uncompressed content of `entry` after verifying its checksum, which fflate skips. */
export async function readZipEntry(
  reader: RandomAccessReader,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const { name, isEncrypted, compressionMethod } = entry;
  if (isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new BackupError(
      'unsupportedZip',
      `Entry ${name} is encrypted or has the unsupported compressionMethod ${compressionMethod}`,
    );
  }
  assertEntrySize(entry.size);
  const data = await readBytes(reader, await findDataOffset(reader, entry), entry.compressedSize);
  const bytes = compressionMethod === DEFLATE_METHOD ? inflateEntry(entry, data) : data;
  if (bytes.length !== entry.size || computeCrc(bytes) !== entry.crc) {
    throw new BackupError('corrupted', `Entry ${name} does not match its size or crc`);
  }
  return bytes;
}
