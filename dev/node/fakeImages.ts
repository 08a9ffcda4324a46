// A fake image file is a JSON description between the JPEG start and end markers.
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getEditedSize } from '@/dev/fakes/editedSize';
import type { ImageProcessor } from '@/lib/dependencies';
import type { ImageEdit, ImageFile, ImageSize } from '@/lib/domain/image';

import { preparePath } from './directoryStorage';

const START_MARKER = '\xff\xd8\xff';
const END_MARKER = '\xff\xd9';

interface FakeImage extends ImageSize {
  /** Represents the pixels. Re-encoding preserves it. */
  content: string;
  /** Set by the fake image processor. */
  encoding?: { quality: number; edits: ImageEdit[] };
}

export function writeFakeImage(directory: string, image: FakeImage): ImageFile {
  const uri = preparePath(join(directory, `${randomUUID()}.jpg`));
  writeFileSync(uri, START_MARKER + JSON.stringify(image) + END_MARKER, 'latin1');
  return { uri, width: image.width, height: image.height };
}

export function parseFakeImage(bytes: Buffer): FakeImage {
  return JSON.parse(
    bytes.toString('latin1').slice(START_MARKER.length, -END_MARKER.length),
  ) as FakeImage;
}

export function readFakeImage(uri: string): FakeImage {
  return parseFakeImage(readFileSync(uri));
}

export function createFakeImageProcessor(cacheDirectory: string): ImageProcessor {
  return {
    renderJpeg: async (uri, { planEdits, quality }) => {
      const { width, height, content } = readFakeImage(uri);
      const edits = planEdits({ width, height });
      const size = edits.reduce(getEditedSize, { width, height });
      return writeFakeImage(cacheDirectory, { ...size, content, encoding: { quality, edits } });
    },
  };
}
