import { decode } from 'jpeg-js';

import type { ImageProcessor, TemporaryStorage } from '@/lib/dependencies';
import { INPUT_SIZE } from '@/lib/domain/classifier/modelShape';
import { INPUT_JPEG_QUALITY, planInputEdits } from '@/lib/domain/classifier/preprocessing';

export interface ImageDependencies {
  imageProcessor: ImageProcessor;
  temporaryStorage: Pick<TemporaryStorage, 'readFile' | 'deleteFile'>;
}

function decodePixels(jpeg: Uint8Array): Uint8Array {
  // Without useTArray, jpeg-js needs the global Buffer, which Hermes lacks.
  const { width, height, data } = decode(jpeg, { useTArray: true, formatAsRGBA: false });
  if (width !== INPUT_SIZE || height !== INPUT_SIZE) {
    throw new Error(
      `The resized image is ${width} × ${height}, expected ${INPUT_SIZE} × ${INPUT_SIZE}`,
    );
  }
  return data;
}

/** Returns the central square of the image as packed RGB. JavaScript decodes only the resized copy. */
export async function readInputPixels(
  { imageProcessor, temporaryStorage }: ImageDependencies,
  uri: string,
): Promise<Uint8Array> {
  const resizedImage = await imageProcessor.renderJpeg(uri, {
    planEdits: planInputEdits,
    quality: INPUT_JPEG_QUALITY,
  });
  try {
    return decodePixels(await temporaryStorage.readFile(resizedImage.uri));
  } finally {
    await temporaryStorage.deleteFile(resizedImage.uri);
  }
}
