import type { ImageFile, ImageSize } from '@/lib/domain/image';

import { createTemporaryFile } from './browserTemporaryStorage';

export function createCanvasContext({
  width,
  height,
}: ImageSize): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`getContext returned null for a canvas of ${width} × ${height}`);
  }
  return context;
}

export async function saveCanvasAsJpeg(
  canvas: OffscreenCanvas,
  quality: number,
): Promise<ImageFile> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: createTemporaryFile(blob), width: canvas.width, height: canvas.height };
}
